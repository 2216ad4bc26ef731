const VISIBLE_DURATION_MS = 6000;
const BANNER_ID = 'notification-banner';
const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: calc(env(safe-area-inset-top) + 6px); left: 8px;
  width: calc(100% - 16px); display: grid; gap: 2px; min-height: 64px; align-content: center;
  padding: 12px 14px 12px 62px; border: 0; border-radius: 20px; cursor: pointer; text-align: left;
  background: #2b2f33 url(/logo.svg) 13px center / 38px no-repeat; color: #fff;
  font: 14px Manrope-Medium; box-shadow: 0 8px 24px rgb(0 0 0 / 25%);`;

/** Draws a banner like the phone's own, replacing the previous one. */
export function showNotificationBanner({ title, body }, onPress) {
  const heading = document.createElement('span');
  heading.textContent = title;
  heading.style.fontFamily = 'Manrope-Bold';

  const banner = document.createElement('button');
  banner.id = BANNER_ID;
  banner.ariaLabel = `Notification: ${title}`;
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });

  hideNotificationBanner();
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}

export function hideNotificationBanner() {
  document.getElementById(BANNER_ID)?.remove();
}
