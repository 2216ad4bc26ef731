import { transformSync } from '@babel/core';

function buildRelease(apiUrl) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    FERNWELL_API_URL: apiUrl,
  });
  return transformSync('connect(process.env.FERNWELL_API_URL);', {
    configFile: false,
    envName: 'production',
    plugins: ['./scripts/inlineApiUrl.js'],
  }).code;
}

test('a release bundle contains the configured address', () => {
  expect(buildRelease('https://api.fernwell.example/')).toBe(
    'connect("https://api.fernwell.example");',
  );
});

test.each([undefined, '', 'http://api.fernwell.example'])(
  'a release bundle fails with the address %p',
  apiUrl => {
    expect(() => buildRelease(apiUrl)).toThrow(
      'needs an https:// address in FERNWELL_API_URL',
    );
  },
);
