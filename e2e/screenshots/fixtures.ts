import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { getSwitchKey } from '../../dev/switches';
import { ROOT_DIRECTORY } from '../support/environment';
import { Phone } from '../support/phone';

export { expect };

const TRANSITION_DURATION_MS = 400;
/** Chromium paints content and video that a scroll reveals a few frames late. */
const PAINT_DELAY_MS = 200;

/**
 * Scrolls the topmost scroll view to the zero-based page `pageIndex`; pages overlap a little.
 * Returns false when the previous page already showed the end.
 */
function scrollToPage(pageIndex) {
  const root = document.querySelector('[aria-modal="true"]') ?? document;
  const view = [...root.querySelectorAll('div')].findLast(
    (element) =>
      element.clientHeight > 0 && getComputedStyle(element).overflowY === 'auto'
  );
  if (!view) {
    return false;
  }
  const pageHeight = view.clientHeight - 24;
  view.scrollTop = pageIndex * pageHeight;
  return view.scrollTop > (pageIndex - 1) * pageHeight + 24;
}

function saveScreenshot(page, basePath) {
  return page.screenshot({ path: `${basePath}.png`, animations: 'disabled' });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).exclude('#status-bar').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes.map((node) => node.html.slice(0, 160)).join(' | ')}`
    );
}

/** The preview on the fake API, and `capture(name)`, which saves the state and runs axe on it. */
export const test = base.extend<{ phone: Phone; capture(name: string): Promise<void> }>({
  async phone({ page }, provide, { project }) {
    if (project.name === 'large-text') {
      await page.addInitScript(
        (key) => localStorage.setItem(key, '200%'),
        getSwitchKey('textScale')
      );
    }
    await provide(new Phone(page, 'fake'));
  },

  async capture({ page }, provide, { project }) {
    await provide(async (name) => {
      const basePath = `${ROOT_DIRECTORY}/artifacts/screenshots/${project.name}/${name}`;
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await saveScreenshot(page, basePath);
      for (let index = 1; await page.evaluate(scrollToPage, index); index++) {
        await page.waitForTimeout(PAINT_DELAY_MS);
        await saveScreenshot(page, `${basePath}-page-${index + 1}`);
      }
      await page.evaluate(scrollToPage, 0);
      expect
        .soft(await listSeriousViolations(page), `axe violations in ${name}`)
        .toEqual([]);
    });
  },
});
