import '@fontsource-variable/inter';
import { clear } from 'idb-keyval';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import cannedOrders from '../orders.json';
import { CAMERA_SWITCHES } from '../standIns/camera/switches';
import { CORE_SWITCHES } from '../standIns/coreSwitches';
import { PLACEMENT_SWITCHES } from '../standIns/placement/switches';
import { SHEET_SWITCHES } from '../standIns/sheet/switches';
import { UPLOAD_SWITCHES } from '../standIns/upload/switches';
import { defineSwitch, type SwitchDefinition } from '../switches';
import { useSwitch } from '../useSwitch';
import { createBrowserSwitches } from './browserSwitches';
import { textScaleSwitch } from './textScale';

const phoneSizeSwitch = defineSwitch('phoneSize', 'Phone', [
  '390×844',
  '320×568',
  '430×932',
]);

const SWITCH_DEFINITIONS: SwitchDefinition[] = [
  phoneSizeSwitch,
  textScaleSwitch,
  ...CORE_SWITCHES,
  ...SHEET_SWITCHES,
  ...CAMERA_SWITCHES,
  ...UPLOAD_SWITCHES,
  ...PLACEMENT_SWITCHES,
];

const switches = createBrowserSwitches();

function SwitchSelect({ definition }: { definition: SwitchDefinition }): ReactElement {
  return (
    <label>
      {definition.label}
      <select
        value={useSwitch(switches, definition)}
        onChange={(event) => switches.set(definition, event.target.value)}
      >
        {definition.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function describeOrder(order: (typeof cannedOrders)[number]): string {
  if (order.deviceId) {
    return 'on another device';
  }
  if (order.isCancelled) {
    return 'cancelled';
  }
  return order.rescanReason ? 're-scan requested' : order.status.replaceAll('_', ' ');
}

/** Keeps the device id, as an iOS reinstall does, so that redeemed codes still work. */
async function reinstallApp(): Promise<void> {
  Object.keys(localStorage)
    .filter((key) => key !== 'keychain:deviceId')
    .forEach((key) => localStorage.removeItem(key));
  await clear();
  location.reload();
}

function Panel(): ReactElement {
  const [width, height] = useSwitch(switches, phoneSizeSwitch).split('×');
  return (
    <>
      <iframe
        title="Spalla"
        src={`app.html${location.search}`}
        width={width}
        height={height}
      />
      <section>
        <h2>Test codes</h2>
        <p>Click a code to copy it, then tap Paste.</p>
        <ul>
          {cannedOrders.map((order) => (
            <li key={order.code}>
              {describeOrder(order)}
              <button onClick={() => navigator.clipboard.writeText(order.code)}>
                {order.code}
              </button>
            </li>
          ))}
        </ul>
        <button onClick={reinstallApp}>Reinstall the app</button>
      </section>
      <section>
        <h2>Switches</h2>
        {SWITCH_DEFINITIONS.map((definition) => (
          <SwitchSelect key={definition.name} definition={definition} />
        ))}
      </section>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Panel />);
