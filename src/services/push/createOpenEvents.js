import { Linking } from 'react-native';

const LINK_PATTERN = /^fernwell:\/\/([a-z-]+)\/([\w-]+)\/?(?:[?#].*)?$/i;

/**
 * Returns `onOpen(listener)`, which reports the `{ type, id }` of each tapped notification and
 * fernwell:// link once, including the one that launched the app.
 */
export function createOpenEvents(notifier) {
  // One tap can be both an event and the initial notification, and the system repeats
  // the initial notification and URL every time it is asked.
  const reportedKeys = new Set();
  let listener = null;
  let unreportedTarget = null;

  function reportTarget(target) {
    unreportedTarget = listener ? null : target;
    if (target) {
      listener?.(target);
    }
  }

  function reportTargetOnce(key, target) {
    if (target && !reportedKeys.has(key)) {
      reportedKeys.add(key);
      reportTarget(target);
    }
  }

  const reportPress = press => reportTargetOnce(press?.id, press?.target);
  notifier.onPress(reportPress);

  return function onOpen(newListener) {
    listener = newListener;
    reportTarget(unreportedTarget);
    notifier.getInitialPress().then(reportPress);
    Linking.getInitialURL().then(url => reportTargetOnce(url, parseLink(url)));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      reportTarget(parseLink(url)),
    );

    return () => {
      listener = null;
      subscription.remove();
    };
  };
}

function parseLink(url) {
  const match = url?.match(LINK_PATTERN);
  return match
    ? { type: match[1].toLowerCase(), id: match[2].toLowerCase() }
    : null;
}
