import { defineSwitch, type SwitchDefinition } from '../../switches';

export const permissionSwitch = defineSwitch('cameraPermission', 'Camera permission', [
  'undetermined',
  'granted',
  'denied',
  'restricted',
]);
export const promptSwitch = defineSwitch('cameraPrompt', 'Camera prompt', [
  'allow',
  'deny',
]);
export const faultSwitch = defineSwitch('cameraFault', 'Camera fault', [
  'none',
  'no camera',
  'unsupported',
  'slow start',
  'model failure',
  'phone call',
  'recorder error',
  'camera error',
]);
export const sourceSwitch = defineSwitch('cameraSource', 'Camera video', [
  'sample',
  'your own',
]);
/** Changes the picture that is shown and analysed, but not the recorded file. */
export const sceneSwitch = defineSwitch('cameraScene', 'Camera scene', [
  'normal',
  'no board',
  'no player',
  'too far',
  'too dark',
  'covered',
  'side-on',
  'blurred',
]);
export const rotationSwitch = defineSwitch('rotation', 'Rotation sensor', [
  'normal',
  'too fast',
  'wrong way',
  'missing',
]);
export const speedSwitch = defineSwitch('cameraSpeed', 'Playback rate', ['1', '4']);

export const CAMERA_SWITCHES: SwitchDefinition[] = [
  permissionSwitch,
  promptSwitch,
  faultSwitch,
  sourceSwitch,
  sceneSwitch,
  rotationSwitch,
  speedSwitch,
];
