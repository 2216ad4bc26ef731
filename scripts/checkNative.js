// Checks what can be checked of the phone builds without Xcode or the Android SDK.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { name: appName } = require('../app.json');
const { dependencies } = require('../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const MAX_BYTECODE_BYTES = 7_000_000;
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const ENTRY_SOURCES = {
  android: 'android/app/src/main/java/com/fernwell/app/MainActivity.kt',
  ios: 'ios/Fernwell/SceneDelegate.swift',
};

function runReactNative(command, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync('react-native', [command, ...flags], {
    cwd: ROOT_DIRECTORY,
    env: { FERNWELL_API_URL: 'https://api.fernwell.example', ...process.env },
    encoding: 'utf8',
  });
}

function checkComponentName(platform) {
  const source = fs.readFileSync(
    path.join(ROOT_DIRECTORY, ENTRY_SOURCES[platform]),
    'utf8',
  );
  assert.ok(
    source.includes(`"${appName}"`),
    `${ENTRY_SOURCES[platform]} does not start "${appName}".`,
  );
}

function checkAutolinking(platform) {
  const libraries = Object.values(
    JSON.parse(runReactNative('config')).dependencies,
  );
  const unlinkedNames = libraries
    .filter(library => !library.platforms[platform])
    .map(library => library.name);
  const undeclaredNames = libraries
    .map(library => library.name)
    .filter(name => !(name in dependencies));
  assert.deepEqual(
    unlinkedNames,
    [],
    `Not linked on ${platform}: ${unlinkedNames}`,
  );
  assert.deepEqual(
    undeclaredNames,
    [],
    `Linked but not in dependencies: ${undeclaredNames}`,
  );
  console.log(`${platform}: ${libraries.length} libraries autolinked`);
}

function buildReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  return bundlePath;
}

function checkBundleSources(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source =>
      /^(dev|e2e|test|node_modules\/react-(native-web|dom))\//.test(source),
    );
  assert.deepEqual(
    forbiddenSources,
    [],
    `${bundlePath} contains ${forbiddenSources}`,
  );
}

function checkBytecode(platform, bundlePath) {
  const packageDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json'),
  );
  const hermesc = path.join(
    packageDirectory,
    'hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of React Native's Gradle plugin.
  execFileSync(hermesc, [
    '-O',
    '-output-source-map',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = fs.statSync(bytecodePath);
  console.log(`${platform}: ${size} bytes of Hermes bytecode`);
  assert.ok(
    size <= MAX_BYTECODE_BYTES,
    `${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes.`,
  );
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  checkComponentName(platform);
  checkAutolinking(platform);
  runReactNative('codegen', {
    platform,
    outputPath: path.join(OUTPUT_DIRECTORY, 'codegen'),
  });
  const bundlePath = buildReleaseBundle(platform);
  checkBundleSources(bundlePath);
  checkBytecode(platform, bundlePath);
}
