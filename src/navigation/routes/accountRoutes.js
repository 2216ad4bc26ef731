import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';

export const accountRoutes = {
  signedOut: [{ name: 'Welcome', component: WelcomeScreen }],
  patient: [],
  clinician: [],
};
