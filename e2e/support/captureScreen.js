const fs = require('node:fs/promises');
const path = require('node:path');

const { expect } = require('@playwright/test');

const { ROOT_DIRECTORY } = require('./environment');
const { findViolations } = require('./findViolations');
const { getVisibleText } = require('./phone');

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
const DEFAULT_VARIANT = { ...LARGE_PHONE, colorScheme: 'light', fontScale: 1 };
// Each change renders the app again, so neighbors differ in as few settings as possible.
const PAGE_VARIANTS = {
  '390-light': {},
  '390-dark': { colorScheme: 'dark' },
  '320-dark': { ...SMALL_PHONE, colorScheme: 'dark' },
  '320-light': SMALL_PHONE,
};
const APP_VARIANTS = {
  ...PAGE_VARIANTS,
  // Text that the server wrote, and an error already on screen, stay in the user's language.
  '320-spanish': { ...SMALL_PHONE, language: 'es' },
  // dev/preview/fontScale.js describes the emulation.
  '390-large-text': { fontScale: 2 },
};
const ANIMATION_DURATION_MS = 250;
// A resize, the onLayout that follows it and the render of that measurement.
const LAYOUT_FRAME_COUNT = 3;

const devToolsSessions = new WeakMap();

/**
 * Saves screenshots/VARIANT/NAME.png for each variant, and checks accessibility.
 * It waits for skeletons to disappear, unless `name` ends in "-loading".
 */
async function captureScreen(page, name) {
  if (!name.endsWith('-loading')) {
    await expect
      .soft(page.getByRole('progressbar', { name: 'Loading', exact: true }))
      .toHaveCount(0);
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);

  // A web page of the server has no `preview`.
  const language = await page.evaluate(() => window.preview?.i18n.language);
  const initialVariant = { ...DEFAULT_VARIANT, language };
  const variants = language ? APP_VARIANTS : PAGE_VARIANTS;
  for (const [directory, variant] of Object.entries(variants)) {
    await applyVariant(page, { ...initialVariant, ...variant });
    await saveScreenshot(page, path.join(directory, `${name}.png`));
  }
  await applyVariant(page, initialVariant);

  expect
    .soft(await findSeriousViolations(page), `Accessibility of ${name}`)
    .toEqual([]);
}

/** Captures the screen as `name` once `text` is visible. */
async function captureWithText(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, name);
}

async function applyVariant(page, variant) {
  const { colorScheme, viewport, insets } = variant;
  await Promise.all([
    page.emulateMedia({ colorScheme }),
    page.setViewportSize(viewport),
    sendCommand(page, 'Emulation.setSafeAreaInsetsOverride', { insets }),
  ]);
  await page.evaluate(
    async ({ language, fontScale, frameCount }) => {
      window.preview?.setFontScale(fontScale);
      if (language !== window.preview?.i18n.language) {
        await window.preview.i18n.changeLanguage(language);
      }
      // The safe area provider reads new insets when a CSS transition ends.
      await Promise.allSettled(
        document
          .getAnimations()
          .filter(animation => animation instanceof CSSTransition)
          .map(transition => transition.finished),
      );
      for (let frame = 0; frame < frameCount; frame++) {
        await new Promise(requestAnimationFrame);
      }
    },
    { ...variant, frameCount: LAYOUT_FRAME_COUNT },
  );
}

// page.screenshot() takes several more round trips and compresses harder.
async function saveScreenshot(page, relativePath) {
  const filePath = path.join(ROOT_DIRECTORY, 'screenshots', relativePath);
  const { data } = await sendCommand(page, 'Page.captureScreenshot', {
    optimizeForSpeed: true,
  });
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, data, 'base64');
}

async function sendCommand(page, method, params) {
  if (!devToolsSessions.has(page)) {
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  }
  return devToolsSessions.get(page).send(method, params);
}

async function findSeriousViolations(page) {
  const violations = await findViolations(page, {
    // React Native's autofill hints, such as birthdate-full, are not HTML's.
    'autocomplete-valid': { enabled: false },
  });
  return violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
}

module.exports = { captureScreen, captureWithText };
