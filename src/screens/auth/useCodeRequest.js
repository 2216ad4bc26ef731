import { useNavigation } from '@react-navigation/native';

import { useRequestSignInCodeMutation } from '../../api/authApi';
import { useAction } from '../../hooks/useAction';
import { showApiError } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../i18n/errorMessages';

/** Returns `[requestCode, isRequesting]`. Of the fields in `form`, only `email` must be valid. */
export function useCodeRequest(form, { isPasswordReset }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [requestSignInCode] = useRequestSignInCodeMutation();

  async function requestCode() {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = form.getValues('email').trim();
    const { error } = await requestSignInCode({ email });
    if (error?.code === 'too_many_codes') {
      // The newest code may still be valid, so the user must be able to enter it.
      showToast(getErrorMessage(error), { isError: true });
    } else if (error) {
      throw error;
    }
    navigation.navigate('SignInCode', { email, isPasswordReset });
  }

  return useAction(requestCode, error => showApiError(form, error));
}
