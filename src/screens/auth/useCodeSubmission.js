import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import {
  useCheckSignInCodeMutation,
  useSignInWithCodeMutation,
} from '../../api/authApi';
import { startSession } from '../../store/sessionThunks';

/** Returns `submitCode({ email, code, dob? })`, which signs in or continues a password reset. */
export function useCodeSubmission({ isPasswordReset }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [checkSignInCode] = useCheckSignInCodeMutation();
  const [signInWithCode] = useSignInWithCodeMutation();

  return async function submitCode(credentials) {
    if (isPasswordReset) {
      await checkSignInCode(credentials).unwrap();
      navigation.navigate('NewPassword', credentials);
    } else {
      const session = await signInWithCode(credentials).unwrap();
      await dispatch(startSession(session));
    }
  };
}
