import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../i18n/errorMessages';
import { AuthScreen } from './AuthScreen';
import { CodeInput } from './CodeInput';
import { CODE_LENGTH } from './parseCode';
import { ResendCodeButton } from './ResendCodeButton';

/** Asks for the code sent to `email`, and calls `onSubmit(code)` as soon as it is complete. */
export function CodeStep({
  email,
  submitLabel,
  onSubmit,
  onResend,
  ...screenProps
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [submitCode, isSubmitting] = useAction(onSubmit, setError);

  function changeCode(newCode) {
    setCode(newCode);
    setError(null);
    if (newCode.length === CODE_LENGTH && !isOffline) {
      submitCode(newCode);
    }
  }

  async function resendCode() {
    await onResend();
    changeCode('');
  }

  return (
    <AuthScreen
      icon="email-fast-outline"
      title={t('auth:code.title')}
      subtitle={
        <Trans
          i18nKey="auth:code.subtitle"
          components={{ email: <Text variant="label">{email}</Text> }}
        />
      }
      {...screenProps}
    >
      <FieldFrame error={error && getErrorMessage(error)}>
        <CodeInput
          code={code}
          isInvalid={error?.status === 400}
          onChange={changeCode}
        />
      </FieldFrame>
      <Stack gap="xs">
        <Button
          label={submitLabel}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isSubmitting}
          requiresConnection
          onPress={() => submitCode(code)}
        />
        <ResendCodeButton onResend={resendCode} onError={setError} />
      </Stack>
    </AuthScreen>
  );
}
