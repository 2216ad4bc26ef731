import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { PortalView } from './PortalView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderPortal() {
  const handlers = { onError: jest.fn(), onPressLink: jest.fn() };
  render(<PortalView url="https://portal.example/home" {...handlers} />);
  return { ...handlers, webViewProps: WebView.mock.lastCall[0] };
}

test.each([
  { url: 'https://PORTAL.example/billing' },
  { url: 'https://payments.example/frame', isTopFrame: false },
])('$url loads in the web view', request => {
  expect(
    renderPortal().webViewProps.onShouldStartLoadWithRequest(request),
  ).toBe(true);
});

test.each([
  'https://portal.example.other.example/',
  'http://portal.example/',
  'tel:5185550142',
])('%s leaves the web view', url => {
  const { webViewProps, onPressLink } = renderPortal();

  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(onPressLink).toHaveBeenCalledWith(url);
});

test.each([
  [503, 1],
  [404, 1],
  [401, 0],
])('HTTP status %d reports %d errors', (statusCode, errorCount) => {
  const { webViewProps, onError } = renderPortal();

  webViewProps.onHttpError({ nativeEvent: { statusCode } });

  expect(onError).toHaveBeenCalledTimes(errorCount);
});
