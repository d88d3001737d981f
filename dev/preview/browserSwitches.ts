import { Switches } from '../switches';

/** The panel and the app are separate documents that share switches through localStorage. */
export function createBrowserSwitches(): Switches {
  const switches = new Switches(localStorage);
  addEventListener('storage', () => switches.notify());
  return switches;
}
