import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { PortalView } from './PortalView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderPortal() {
  const handlers = {
    onLoad: jest.fn(),
    onError: jest.fn(),
    onPressLink: jest.fn(),
  };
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
  webViewProps.onLoad();

  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(onPressLink).toHaveBeenCalledWith(url);
});

test.each([
  ['https://sign-in.example/', true],
  ['http://sign-in.example/', false],
])('a first redirect to %s loads in the web view: %s', (url, expected) => {
  const { webViewProps } = renderPortal();

  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('the origin of a first redirect stays in the web view', () => {
  const { webViewProps } = renderPortal();
  const request = { url: 'https://sign-in.example/' };
  webViewProps.onShouldStartLoadWithRequest(request);

  webViewProps.onLoad();

  expect(webViewProps.onShouldStartLoadWithRequest(request)).toBe(true);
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
