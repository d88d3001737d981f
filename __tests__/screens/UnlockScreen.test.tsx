import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../dev/fakeApi/route';
import {
  delaySwitch,
  keychainSwitch,
  replySwitch,
} from '../../dev/standIns/coreSwitches';
import { createTestPhone } from '../../dev/testing/createTestPhone';
import { getButton, pressButton, setNetwork } from '../../dev/testing/interactions';
import {
  advanceTime,
  launchApp,
  relaunchApp,
  storeScan,
  storeUnlockedOrder,
} from '../../dev/testing/renderApp';

const VALID_CODE = 'K7MQ4XWD9RTB';
const WRONG_CODE = 'K7MQ4XWD9RTC';
const USED_CODE = 'TESTUSED2222';

let phone;

beforeEach(() => {
  phone = createTestPhone();
});

function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('Order code'), text);
}

async function submitCode(code, attemptCount = 1) {
  enterCode(code);
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await pressButton('Continue');
  }
}

function spyOnRequestBodies() {
  const fetchSpy = jest.spyOn(phone.services, 'fetch');
  return () =>
    Promise.all(
      fetchSpy.mock.calls
        .filter(([request]) => request.method === 'POST')
        .map(([request]) => request.json())
    );
}

describe('the field', () => {
  beforeEach(() => launchApp(phone));

  test('Continue is disabled for 11 characters', () => {
    enterCode(VALID_CODE.slice(1));

    expect(getButton('Continue')).toBeDisabled();
  });

  test('an excluded character gets a hint that names it', () => {
    enterCode('k7o');

    expect(screen.getByText('“O” can’t be right')).toBeOnTheScreen();
  });

  test('typed text is not rewritten', () => {
    enterCode('k7mq-4');

    expect(screen.getByLabelText('Order code')).toHaveDisplayValue('k7mq-4');
  });

  test('Backspace over a separator removes a visible character', () => {
    enterCode('K7MQ-');
    enterCode('K7MQ');

    expect(screen.getByText('3 of 12')).toBeOnTheScreen();
  });

  test('Paste takes the code from a piece of the order email', async () => {
    phone.readClipboard.mockResolvedValue('Your code is K7MQ-4XWD-9RTB. Open the app.');

    await pressButton('Paste');

    expect(screen.getByLabelText('Order code')).toHaveDisplayValue(VALID_CODE);
  });

  test('a paste without a code keeps what was typed', async () => {
    enterCode('K7MQ');
    phone.readClipboard.mockResolvedValue('Thank you for your order');

    await pressButton('Paste');

    expect(screen.getByText('No code in what you pasted')).toBeOnTheScreen();
    expect(screen.getByText('4 of 12')).toBeOnTheScreen();
  });

  test('a code pasted over its own typed start is kept whole', () => {
    enterCode('K7');

    enterCode('K7MQ-4XWD-9RTB');

    expect(screen.getByLabelText('Order code')).toHaveDisplayValue(VALID_CODE);
  });

  test('a failed paste does not hide a later refusal', async () => {
    enterCode('K7MQ4XWD9RTC');
    await pressButton('Paste');

    await pressButton('Continue');

    expect(screen.getByText('Code not recognised')).toBeOnTheScreen();
  });

  test('help for a lost code opens', async () => {
    await pressButton('Can’t find your code?');

    expect(screen.getByText('Look in spam or junk')).toBeOnTheScreen();
  });
});

describe('redemption', () => {
  beforeEach(() => launchApp(phone));

  test('a valid code opens Order Home', async () => {
    await submitCode(VALID_CODE);

    expect(screen.getByText('Violin 4/4')).toBeOnTheScreen();
  });

  test('a relaunch opens Order Home', async () => {
    await submitCode(VALID_CODE);

    await relaunchApp(phone);

    expect(screen.getByText('Violin 4/4')).toBeOnTheScreen();
  });

  test('the code is stored nowhere', async () => {
    await submitCode(VALID_CODE);

    expect([...phone.storage.items.values()].join()).not.toContain(VALID_CODE);
  });

  test('the token is stored in the keychain only', async () => {
    await submitCode(VALID_CODE);

    const items = [...phone.storage.items].filter(([, value]) =>
      value.includes('token-')
    );
    expect(items.map(([key]) => key)).toEqual(['keychain:credentials']);
  });

  test('a double tap sends one request', async () => {
    enterCode(WRONG_CODE);
    const button = getButton('Continue');

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(phone.listRequests('POST', '/unlock')).toHaveLength(1);
  });

  test('a wrong code shows the tries left', async () => {
    await submitCode(WRONG_CODE, 2);

    expect(screen.getByText('Code not recognised')).toBeOnTheScreen();
    expect(screen.getByText(/3 tries left/)).toBeOnTheScreen();
  });

  test('editing the code clears the refusal', async () => {
    await submitCode(WRONG_CODE);

    enterCode(WRONG_CODE.slice(0, -1));

    expect(screen.queryByText('Code not recognised')).toBeNull();
  });

  test('a used code offers an email to support', async () => {
    await submitCode(USED_CODE);

    await pressButton('Contact support');

    expect(screen.getByText('Already used on another device')).toBeOnTheScreen();
    expect(phone.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^mailto:support@/));
  });

  test('offline, nothing is sent', async () => {
    await setNetwork(phone, 'offline');

    await submitCode(VALID_CODE);

    expect(screen.getByText('Connect to the internet to unlock')).toBeOnTheScreen();
    expect(phone.fetch).not.toHaveBeenCalled();
  });

  test('a server error offers Retry', async () => {
    phone.switches.set(replySwitch, '500');

    await submitCode(VALID_CODE);

    expect(screen.getByText('Something went wrong at our end')).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
  });

  test("a proxy's error page counts as a server error", async () => {
    phone.fetch.mockResolvedValue(
      new Response('<html>Bad gateway</html>', { status: 502 })
    );

    await submitCode(VALID_CODE);

    expect(screen.getByText('Something went wrong at our end')).toBeOnTheScreen();
  });

  test('Retry unlocks once the keychain works again', async () => {
    phone.switches.set(keychainSwitch, 'broken');
    await submitCode(VALID_CODE);
    expect(screen.getByText('This phone couldn’t save your order')).toBeOnTheScreen();

    phone.switches.set(keychainSwitch, 'working');
    await pressButton('Retry');

    expect(screen.getByText('Violin 4/4')).toBeOnTheScreen();
  });
});

describe('attempts', () => {
  test('Retry after the 15 s timeout repeats the attempt id', async () => {
    const readBodies = spyOnRequestBodies();
    await launchApp(phone);
    phone.switches.set(delaySwitch, '20');
    await submitCode(WRONG_CODE);
    await advanceTime(15_000);
    expect(screen.getByText('That took too long')).toBeOnTheScreen();

    await pressButton('Retry');

    const [first, second] = await readBodies();
    expect(second.attemptId).toBe(first.attemptId);
  });

  test('an answered attempt id is not reused', async () => {
    const readBodies = spyOnRequestBodies();
    phone.fetch.mockImplementation(async () =>
      createErrorResponse(404, 'not_recognised', { attemptsRemaining: 4 })
    );
    await launchApp(phone);

    await submitCode(WRONG_CODE, 2);

    const [first, second] = await readBodies();
    expect(second.attemptId).not.toBe(first.attemptId);
  });
});

describe('lockout', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await submitCode(WRONG_CODE, 5);
  });

  test('counts down', async () => {
    await advanceTime(3000);

    expect(getButton('Try again in 9:57')).toBeDisabled();
  });

  test('survives a restart', async () => {
    jest.setSystemTime(Date.now() + 120_000);

    await relaunchApp(phone);

    expect(getButton('Try again in 8:00')).toBeOnTheScreen();
  });

  test('ends by itself', async () => {
    jest.setSystemTime(Date.now() + 599_000);

    await advanceTime(1000);

    expect(screen.getByText('Enter your code')).toBeOnTheScreen();
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    const order = await storeUnlockedOrder(phone);
    await storeScan(phone, order.id);
    phone.switches.set(replySwitch, '401');
    await launchApp(phone);
    phone.switches.set(replySwitch, 'normal');
  });

  test('Unlock explains the sign-out', () => {
    expect(screen.getByText('You’ve been signed out')).toBeOnTheScreen();
  });

  test('unlocking the same order brings the recordings back', async () => {
    await submitCode(VALID_CODE);

    expect(getButton('Send your scan')).toBeOnTheScreen();
  });

  test('the recordings can be deleted', async () => {
    await pressButton('Delete the recordings');
    await pressButton(/^Delete$/);

    expect(await phone.blobs.listPaths()).toEqual([]);
  });
});
