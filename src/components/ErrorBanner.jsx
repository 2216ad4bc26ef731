import { Banner } from './Banner';

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorBanner({ message }) {
  if (!message) {
    return null;
  }
  return (
    <Banner
      role="alert"
      tone="danger"
      icon="alert-circle-outline"
      message={message}
    />
  );
}
