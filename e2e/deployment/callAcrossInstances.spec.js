const { test } = require('@playwright/test');

const {
  expectAudioAndVideo,
  joinCall,
  openVisitRoom,
} = require('../support/calls');
const { PREVIEW_URL } = require('../support/environment');

async function openDeployedApp(browser, { apiUrl, session }) {
  const localStorage = [
    { name: 'apiBaseUrl', value: apiUrl },
    { name: 'keychain:credentials', value: JSON.stringify(session) },
  ];
  const page = await browser.newPage({
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage }],
    },
  });
  await page.goto('/app');
  return page;
}

test('a relayed call connects participants on different server instances', async ({
  browser,
}) => {
  const visit = JSON.parse(process.env.DEPLOYED_VISIT);
  const pages = [];
  for (const participant of visit.participants) {
    pages.push(
      await openVisitRoom(await openDeployedApp(browser, participant), visit, {
        configuration: { iceTransportPolicy: 'relay' },
      }),
    );
  }

  await Promise.all(pages.map(joinCall));

  await expectAudioAndVideo(pages);
});
