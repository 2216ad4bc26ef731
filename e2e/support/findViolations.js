const fs = require('node:fs');

const AXE_PATH = require.resolve('axe-core/axe.min.js');

/** Runs axe with `rules` as its rule options, and resolves to `[{ impact, description }]`. */
async function findViolations(page, rules = {}) {
  // Loading axe costs more than running it, so each document loads it once.
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(fs.readFileSync(AXE_PATH, 'utf8'));
  }
  return page.evaluate(
    async options => {
      const { violations } = await window.axe.run(options);
      return violations.flatMap(({ id, impact, nodes }) =>
        nodes.map(node => ({
          impact,
          description: `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
        })),
      );
    },
    { rules, iframes: false, resultTypes: ['violations'] },
  );
}

module.exports = { findViolations };
