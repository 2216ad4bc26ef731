import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './useToast';

/** Returns `openUrl(url)` for tel:, sms:, mailto: and https: links. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const showToast = useToast();

  return async function openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch {
      const address = url.replace(/^\w+:(\/\/)?/, '');
      showToast(t('linkFailed', { address }), { isError: true });
    }
  };
}
