// Builds both release bundles as Gradle and Xcode do, and checks what they contain.
const assert = require('node:assert');
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, statSync } = require('node:fs');
const cannedOrders = require('../orders.json');

const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const BUILD_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.spalla.invalid',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@spalla.invalid',
};

function runBuildTool(command, args) {
  execFileSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...BUILD_SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function checkContents(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  assert(
    projectSources.some((source) => source.endsWith('/src/App.tsx')),
    `${bundlePath} lacks src/App.tsx`
  );
  assert.deepEqual(
    projectSources.filter((source) => /\/(dev|e2e)\/|\.test\./.test(source)),
    [],
    `${bundlePath} contains development files`
  );

  const bundle = readFileSync(bundlePath, 'utf8');
  for (const [name, value] of Object.entries(BUILD_SETTINGS)) {
    assert(bundle.includes(value), `${bundlePath} lacks ${name}=${value}`);
  }
  for (const { code } of cannedOrders) {
    assert(!bundle.includes(code), `${bundlePath} contains the test code ${code}`);
  }
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = `artifacts/bundle/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  runBuildTool('npx', [
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  checkContents(bundlePath);
  runBuildTool(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`
  );
}
