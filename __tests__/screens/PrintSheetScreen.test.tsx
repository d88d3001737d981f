import { act, screen } from '@testing-library/react-native';
import { regionSwitch } from '../../dev/standIns/sheet/switches';
import { createTestPhone } from '../../dev/testing/createTestPhone';
import {
  getButton,
  pressButton,
  pressControl,
  setNetwork,
} from '../../dev/testing/interactions';
import {
  advanceTime,
  launchApp,
  relaunchApp,
  storeScan,
  storeUnlockedOrder,
} from '../../dev/testing/renderApp';

const TICK_LABEL = "I've prepared the board";

let phone;
let order;

beforeEach(async () => {
  phone = createTestPhone({
    downloadPdf: jest.fn(({ path }) => phone.blobs.set(path, new Blob(['%PDF']))),
    printPdf: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    PdfViewer: jest.fn(() => null),
  });
  order = await storeUnlockedOrder(phone);
});

async function openSheet(launch = launchApp) {
  await launch(phone);
  await pressButton(/^Print sheet/);
}

function listDownloadedUrls() {
  return phone.services.downloadPdf.mock.calls.map(([{ url }]) => url);
}

test('both pages are previewed', async () => {
  await openSheet();

  const pageNumbers = phone.services.PdfViewer.mock.calls.map(
    ([props]) => props.pageNumber
  );
  expect(new Set(pageNumbers)).toEqual(new Set([1, 2]));
});

test('the checklist asks for the line to be measured', async () => {
  await openSheet();

  expect(screen.getByText('Check that the line measures 100 mm')).toBeOnTheScreen();
});

test.each([
  ['GB', 'a4'],
  ['US', 'letter'],
])('a phone in region %s downloads %s', async (region, paper) => {
  phone.switches.set(regionSwitch, region);

  await openSheet();

  expect(listDownloadedUrls()).toEqual([`${phone.apiUrl}/sheet?paper=${paper}`]);
});

test('the chosen paper outlasts a restart', async () => {
  await openSheet();
  await pressControl('radio', 'US Letter');

  await openSheet(relaunchApp);

  expect(screen.getByRole('radio', { name: 'US Letter' })).toBeChecked();
});

test.each([
  ['Print', 'printPdf'],
  ['Share', 'sharePdf'],
])('%s uses the chosen paper', async (label, serviceName) => {
  await openSheet();
  await pressControl('radio', 'US Letter');

  await pressButton(label);

  expect(phone.services[serviceName]).toHaveBeenCalledWith(
    `orders/${order.id}/spalla-sheet-letter.pdf`
  );
});

test('a failed print suggests sharing', async () => {
  phone.services.printPdf.mockRejectedValue(new Error('No print service'));
  await openSheet();

  await pressButton('Print');

  expect(screen.getByText(/Use Share to send the sheet/)).toBeOnTheScreen();
});

test('a downloaded sheet can be printed offline after a restart', async () => {
  await openSheet();
  await setNetwork(phone, 'offline');

  await openSheet(relaunchApp);

  expect(getButton('Print')).toBeEnabled();
  expect(listDownloadedUrls()).toHaveLength(1);
});

test('offline, a paper that is not cached says why it cannot be printed', async () => {
  await openSheet();
  await setNetwork(phone, 'offline');

  await pressControl('radio', 'US Letter');

  expect(screen.getByText(/Connect to the internet once/)).toBeOnTheScreen();
  expect(getButton('Print')).toBeDisabled();
});

test('the sheet loads when the connection returns', async () => {
  await openSheet();
  await setNetwork(phone, 'offline');
  await pressControl('radio', 'US Letter');

  await setNetwork(phone, 'online');

  expect(getButton('Print')).toBeEnabled();
});

test('a failed download can be retried', async () => {
  phone.services.downloadPdf.mockRejectedValueOnce(new Error('status=500'));
  await openSheet();

  await pressButton('Try again');

  expect(getButton('Print')).toBeEnabled();
});

test('a cached file that cannot be displayed is downloaded again', async () => {
  await openSheet();
  act(() => phone.services.PdfViewer.mock.lastCall[0].onError(new Error('Bad PDF')));
  await advanceTime();

  await pressButton('Try again');

  expect(listDownloadedUrls()).toHaveLength(2);
  expect(getButton('Print')).toBeEnabled();
});

test('Continue is disabled until the board is prepared', async () => {
  await openSheet();
  expect(getButton('Continue')).toBeDisabled();

  await pressControl('checkbox', TICK_LABEL);

  expect(getButton('Continue')).toBeEnabled();
});

test('the tick outlasts a restart', async () => {
  await openSheet();
  await pressControl('checkbox', TICK_LABEL);

  await openSheet(relaunchApp);

  expect(screen.getByRole('checkbox', { name: TICK_LABEL })).toBeChecked();
});

test('with unsent recordings, the sheet does not lead to a scan that would replace them', async () => {
  await storeScan(phone, order.id);

  await openSheet();

  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  expect(getButton('Done')).toBeEnabled();
});
