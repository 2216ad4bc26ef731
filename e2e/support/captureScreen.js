const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const { ROOT_DIRECTORY } = require('./environment');

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
// The last variant is the default, which the test continues in.
const VARIANTS = [
  { directory: '320-light', colorScheme: 'light', ...SMALL_PHONE },
  { directory: '320-dark', colorScheme: 'dark', ...SMALL_PHONE },
  { directory: '390-dark', colorScheme: 'dark', ...LARGE_PHONE },
  { directory: '390-light', colorScheme: 'light', ...LARGE_PHONE },
];
const ANIMATION_DURATION_MS = 300;

const devToolsSessions = new WeakMap();

/** Saves screenshots/VARIANT/NAME.png for each size and appearance, and checks accessibility. */
async function captureScreen(page, name) {
  if (!devToolsSessions.has(page)) {
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  }
  for (const { directory, colorScheme, viewport, insets } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await devToolsSessions
      .get(page)
      .send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', directory, `${name}.png`),
    });
  }
  expect
    .soft(await findSeriousViolations(page), `Accessibility of ${name}`)
    .toEqual([]);
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // React Native's autofill hints, such as birthdate-full, are not HTML's.
    .disableRules(['autocomplete-valid'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
}

module.exports = { captureScreen };
