import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { getSwitchKey } from '../../dev/switches';
import { ROOT_DIRECTORY } from '../support/environment';
import { Phone } from '../support/phone';

export { expect };

const TRANSITION_DURATION_MS = 400;

/** Scrolls the visible scroll views. Returns true when one of them overflows. */
function scrollViews(position) {
  const overflowing = [...document.querySelectorAll('div')].filter(
    (view) =>
      view.scrollHeight > view.clientHeight + 24 &&
      getComputedStyle(view).overflowY === 'auto'
  );
  overflowing.forEach(
    (view) => (view.scrollTop = position === 'end' ? view.scrollHeight : 0)
  );
  return overflowing.length > 0;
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
      await page.screenshot({ path: `${basePath}.png` });
      if (await page.evaluate(scrollViews, 'end')) {
        await page.screenshot({ path: `${basePath}-end.png` });
        await page.evaluate(scrollViews, 'start');
      }
      expect
        .soft(await listSeriousViolations(page), `axe violations in ${name}`)
        .toEqual([]);
    });
  },
});
