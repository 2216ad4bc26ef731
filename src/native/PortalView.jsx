import { useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';

// The library matches this list by prefix, so origins are compared exactly below instead.
const ALL_ORIGINS = ['*'];

function getOrigin(url) {
  return url.match(/^https?:\/\/[^/?#]+/i)?.[0].toLowerCase();
}

/**
 * Shows the site at `url`, and any HTTPS origin that it redirects to before its first page loads,
 * such as a sign-in provider. A link to any other origin goes to `onPressLink`.
 */
export function PortalView({ url, onLoad, onError, onPressLink }) {
  const webViewRef = useRef(null);
  const allowedOriginsRef = useRef(new Set([getOrigin(url)]));
  const hasLoadedRef = useRef(false);
  const [canGoBack, setCanGoBack] = useState(false);

  useEffect(() => {
    if (!canGoBack) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        webViewRef.current.goBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [canGoBack]);

  function shouldLoadRequest(request) {
    if (request.isTopFrame === false) {
      return true;
    }
    const origin = getOrigin(request.url);
    if (!hasLoadedRef.current && origin?.startsWith('https:')) {
      allowedOriginsRef.current.add(origin);
    }
    const isAllowed = allowedOriginsRef.current.has(origin);
    if (!isAllowed) {
      onPressLink(request.url);
    }
    return isAllowed;
  }

  function handleLoad() {
    hasLoadedRef.current = true;
    onLoad();
  }

  function handleHttpError({ nativeEvent: { statusCode } }) {
    // Other 4xx responses, such as a refused sign-in, are pages that the user can act on.
    if (statusCode === 404 || statusCode >= 500) {
      onError();
    }
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      incognito
      originWhitelist={ALL_ORIGINS}
      thirdPartyCookiesEnabled={false}
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onNavigationStateChange={state => setCanGoBack(state.canGoBack)}
      onLoad={handleLoad}
      onError={onError}
      onHttpError={handleHttpError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
