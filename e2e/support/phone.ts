import { expect } from '@playwright/test';
import { getSwitchKey } from '../../dev/switches';

/** Drives the preview as a player would. */
export class Phone {
  constructor(
    readonly page,
    private readonly api
  ) {}

  async launch() {
    await this.page.goto(`/app.html?api=${this.api}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  getButton(name) {
    return this.page.getByRole('button', { name });
  }

  /** Matches visible text only: screens lower in the stack stay in the document. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(name) {
    await this.getButton(name).click();
  }

  async enterCode(code) {
    await this.page.getByRole('textbox', { name: 'Order code' }).fill(code);
  }

  async submitCode(code) {
    await this.enterCode(code);
    await this.tap('Continue');
  }

  /** Launches the app, redeems `code` and waits for Order Home. */
  async unlock(code) {
    await this.launch();
    await this.submitCode(code);
    await expect(
      this.page.getByRole('heading', { name: 'Your rest', exact: true })
    ).toBeVisible();
  }

  /** Sets one of the preview's switches. The app must be launched. */
  async setSwitch(name, value) {
    await this.page.evaluate(
      ([key, option]) => {
        localStorage.setItem(key, option);
        dispatchEvent(new StorageEvent('storage'));
      },
      [getSwitchKey(name), value]
    );
  }

  /** Returns one slice of the app's persisted Redux state. */
  async readStoredSlice(name) {
    const json = await this.page.evaluate(() =>
      localStorage.getItem('storage:persist:spalla')
    );
    return JSON.parse(JSON.parse(json)[name]);
  }
}
