import { screen, within } from '@testing-library/react-native';
import { createTestPhone } from '../../dev/testing/createTestPhone';
import { getButton, pressButton, pressControl } from '../../dev/testing/interactions';
import { launchApp, storeState, storeUnlockedOrder } from '../../dev/testing/renderApp';
import { boardPreparedChanged } from '../../src/store/preparationSlice';

const ADULT_PERMISSION = 'I have their permission';
const CHILD_PERMISSION = "I have their parent's or guardian's permission";

let phone;
let order;

beforeEach(async () => {
  phone = createTestPhone();
  order = await storeUnlockedOrder(phone);
  await storeState(phone, boardPreparedChanged({ orderId: order.id, isPrepared: true }));
  await launchApp(phone);
  await pressButton('Start your scan');
});

function getSheet() {
  return within(screen.getByLabelText('Ask before you film'));
}

async function readConsent() {
  return (await storeState(phone)).scans[order.id].consent;
}

async function tickPermission(personType, label) {
  await pressControl('radio', /^Someone else/);
  await pressControl('radio', personType);
  await pressControl('checkbox', label);
}

test.each([/face and has no sound/, /only to build the rest/, /never used to train AI/])(
  'before any choice, the screen says %s',
  (promise) => {
    expect(screen.getByText(promise)).toBeOnTheScreen();
  }
);

test('Continue is disabled until a choice is made', () => {
  expect(getButton('Continue')).toBeDisabled();
});

test('"Me" starts a session without a permission sheet', async () => {
  await pressControl('radio', /^Me/);

  await pressButton('Continue');

  expect(await readConsent()).toMatchObject({ subject: 'self' });
});

test('for someone else, Continue is disabled until the box is ticked', async () => {
  await pressControl('radio', /^Someone else/);

  expect(getButton('Continue', getSheet())).toBeDisabled();
});

test.each([
  ['Adult', ADULT_PERMISSION, 'other_adult'],
  ['Child', CHILD_PERMISSION, 'child'],
])('%s with "%s" is stored as %s', async (personType, label, subject) => {
  await tickPermission(personType, label);
  const confirmedAt = new Date().toISOString();

  await pressButton('Continue', getSheet());

  expect(await readConsent()).toEqual({ subject, confirmed: true, confirmedAt });
});

test('changing the person type clears the tick', async () => {
  await tickPermission('Adult', ADULT_PERMISSION);

  await pressControl('radio', 'Child');

  expect(screen.getByRole('checkbox', { name: CHILD_PERMISSION })).not.toBeChecked();
});

test('after the sheet is closed, Continue asks for permission again', async () => {
  await tickPermission('Adult', ADULT_PERMISSION);
  await pressButton('Close');

  await pressButton('Continue');

  expect(screen.getByRole('checkbox', { name: ADULT_PERMISSION })).not.toBeChecked();
});

test('a second session asks for permission again', async () => {
  await tickPermission('Adult', ADULT_PERMISSION);
  await pressButton('Continue', getSheet());
  await pressButton('Back');

  await pressButton('Start your scan');
  await pressControl('radio', /^Someone else/);

  expect(screen.getByRole('checkbox', { name: ADULT_PERMISSION })).not.toBeChecked();
});
