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

/** Browsers have no system text size, so a style sheet scales each variant as a phone would. */
export function applyTextScale(switches: Switches): void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  function updateRules(): void {
    const systemScale = parseInt(switches.get(textScaleSwitch), 10) / 100;
    styleElement.textContent = createScaledTextRules(systemScale);
  }
  updateRules();
  switches.subscribe(updateRules);
}
