import { Dimensions } from 'react-native';
import { typography } from '../../src/theme/typography';
import { defineSwitch, type Switches } from '../switches';

export const textScaleSwitch = defineSwitch('textScale', 'Text size', ['100%', '200%']);

function createScaledTextRules(systemScale: number): string {
  return Object.values(typography)
    .map(({ style: { fontSize, lineHeight }, maxScale }) => {
      const scale = Math.min(systemScale, maxScale);
      return `[style*="font-size: ${fontSize}px"] {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight * scale}px !important;
      }`;
    })
    .join('\n');
}

/**
 * Browsers have no system text size, so a style sheet scales each variant as a phone would,
 * and `fontScale`, which react-native-web resets to 1 on each resize, is overwritten.
 */
export function applyTextScale(switches: Switches): void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  let systemScale = 1;
  function updateScale(): void {
    const selectedScale = parseInt(switches.get(textScaleSwitch), 10) / 100;
    if (selectedScale !== systemScale) {
      systemScale = selectedScale;
      styleElement.textContent = createScaledTextRules(systemScale);
      (visualViewport ?? window).dispatchEvent(new Event('resize'));
    }
  }
  Dimensions.addEventListener('change', () => {
    Dimensions.get('window').fontScale = systemScale;
  });
  updateScale();
  switches.subscribe(updateScale);
}
