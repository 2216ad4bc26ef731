import { useNavigation } from '@react-navigation/native';

import { useRequestSignInCodeMutation } from '../../api/authApi';
import { useAction } from '../../hooks/useAction';
import { showApiError } from '../../hooks/useSubmit';

/** Returns `[requestCode, isRequesting]`. Of the fields in `form`, only `email` must be valid. */
export function useCodeRequest(form, { isPasswordReset }) {
  const navigation = useNavigation();
  const [requestSignInCode] = useRequestSignInCodeMutation();

  async function requestCode() {
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true })) {
      const email = form.getValues('email').trim();
      await requestSignInCode({ email }).unwrap();
      navigation.navigate('SignInCode', { email, isPasswordReset });
    }
  }

  return useAction(requestCode, error => showApiError(form, error));
}
