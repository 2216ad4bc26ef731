import { ConfirmDobScreen } from '../../screens/auth/ConfirmDobScreen';
import { NewPasswordScreen } from '../../screens/auth/NewPasswordScreen';
import { SignInCodeScreen } from '../../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { VerifyEmailScreen } from '../../screens/auth/VerifyEmailScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { DevicesScreen } from '../../screens/settings/DevicesScreen';
import { HelpScreen } from '../../screens/settings/HelpScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TimeZoneScreen } from '../../screens/settings/TimeZoneScreen';

const SIGNED_IN_ROUTES = [
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'Devices', component: DevicesScreen },
  { name: 'Help', component: HelpScreen },
  { name: 'TimeZone', component: TimeZoneScreen },
  { name: 'VerifyEmail', component: VerifyEmailScreen },
];

export const accountRoutes = {
  signedOut: [
    { name: 'Welcome', component: WelcomeScreen },
    { name: 'SignUp', component: SignUpScreen },
    { name: 'SignIn', component: SignInScreen },
    { name: 'SignInCode', component: SignInCodeScreen },
    { name: 'ConfirmDob', component: ConfirmDobScreen },
    { name: 'NewPassword', component: NewPasswordScreen },
  ],
  patient: [
    ...SIGNED_IN_ROUTES,
    { name: 'DeleteAccount', component: DeleteAccountScreen },
    { name: 'Settings', component: SettingsScreen },
  ],
  clinician: SIGNED_IN_ROUTES,
};
