import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { findWorkletDefects } from './findWorkletDefects';

const directory = mkdtempSync(`${tmpdir()}/worklets-`);
afterAll(() => rmSync(directory, { recursive: true }));

test('every worklet in src/ can run on its own thread', () => {
  const filePaths = readdirSync('src', { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => `src/${name}`);

  expect(findWorkletDefects(filePaths)).toEqual([]);
});

test.each([
  [
    'scale is not a worklet',
    "import { scale } from './scale'; function run() { 'worklet'; scale(); }",
  ],
  [
    'getStyle is not a worklet',
    'const getStyle = () => ({}); useAnimatedStyle(() => getStyle());',
  ],
  ['save is not a worklet', 'function save() {} Gesture.Pan().onEnd(() => save());'],
  [
    'LIMIT is captured before its definition',
    "function run() { 'worklet'; return { LIMIT }; } const LIMIT = 1;",
  ],
  [
    'LIMIT is read in a default argument',
    "const LIMIT = 1; function run(limit = LIMIT) { 'worklet'; }",
  ],
  [
    'Platform is imported from a package without worklets',
    "import { Platform } from 'react-native'; function run() { 'worklet'; Platform.OS; }",
  ],
])('the check reports that %s', (expected, source) => {
  const filePaths = [`${directory}/main.ts`, `${directory}/scale.ts`];
  writeFileSync(filePaths[0], source);
  writeFileSync(filePaths[1], 'export function scale() {}');

  expect(findWorkletDefects(filePaths)).toEqual([expect.stringContaining(expected)]);
});
