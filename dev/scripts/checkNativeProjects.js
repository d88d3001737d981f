// Runs the native build steps that need no SDK: autolinking, codegen, a permission audit and
// a check of the Xcode project's file references.
const assert = require('node:assert');
const { execFileSync } = require('node:child_process');
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const { IOSConfig } = require('expo/config-plugins');
const { dependencies } = require('../../package.json');

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  'WAKE_LOCK',
];

function runAutolinking(command, platform) {
  const args = ['expo-modules-autolinking', command, '--json', '--platform', platform];
  return JSON.parse(execFileSync('npx', args, { encoding: 'utf8' }));
}

function listLinkedPackages(platform) {
  return [
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ...runAutolinking('resolve', platform).modules.map((module) => module.packageName),
  ];
}

function readPermissionTags(directory) {
  if (!existsSync(directory)) {
    return [];
  }
  return readdirSync(directory)
    .filter((name) => name.startsWith('AndroidManifest'))
    .flatMap(
      (name) =>
        readFileSync(`${directory}/${name}`, 'utf8').match(/<uses-permission[^>]+>/g) ??
        []
    );
}

function listMergedPermissions(packageNames) {
  const tags = [
    'android/app',
    ...packageNames.map((name) => `node_modules/${name}/android`),
  ].flatMap((directory) => readPermissionTags(`${directory}/src/main`));
  const getName = (tag) => /name="[\w.]*?(\w+)"/.exec(tag)[1];
  const removedNames = tags.filter((tag) => tag.includes('node="remove"')).map(getName);
  return [...new Set(tags.map(getName))]
    .filter((name) => !removedNames.includes(name))
    .sort();
}

/** Throws when project.pbxproj does not parse. */
function listMissingXcodeFiles() {
  const project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());
  return Object.values(project.pbxFileReferenceSection())
    .map(({ path }) => path?.replaceAll('"', ''))
    .filter((path) => path?.startsWith('Spalla/') && !existsSync(`ios/${path}`));
}

assert.deepEqual(
  listMissingXcodeFiles(),
  [],
  'The Xcode project references missing files'
);

const linkedPackages = {
  ios: listLinkedPackages('ios'),
  android: listLinkedPackages('android'),
};
const nativePackages = Object.keys(dependencies).filter((name) =>
  existsSync(`node_modules/${name}/android`)
);
for (const [platform, packageNames] of Object.entries(linkedPackages)) {
  const unlinkedNames = nativePackages.filter((name) => !packageNames.includes(name));
  assert.deepEqual(
    unlinkedNames,
    [],
    `Autolinking misses packages on platform=${platform}`
  );
}
assert.deepEqual(listMergedPermissions(linkedPackages.android), EXPECTED_PERMISSIONS);

execFileSync('npx', [
  'react-native',
  'codegen',
  '--platform',
  'all',
  '--outputPath',
  'artifacts/codegen',
]);
console.log(
  `Linked ${nativePackages.length} native packages and ran codegen for iOS and Android.`
);
