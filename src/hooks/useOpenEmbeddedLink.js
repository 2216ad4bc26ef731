import { useOpenUrl } from './useOpenUrl';

const SAFE_LINK_PATTERN = /^(https?|mailto|tel|sms):/i;

/** Returns `openLink(url)` for a link inside a PDF or the portal. Other schemes are ignored. */
export function useOpenEmbeddedLink() {
  const openUrl = useOpenUrl();

  return function openLink(url) {
    if (SAFE_LINK_PATTERN.test(url)) {
      openUrl(url);
    }
  };
}
