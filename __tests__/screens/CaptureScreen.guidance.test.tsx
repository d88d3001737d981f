import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createBoard } from '../../dev/testing/cameraSamples';
import { openCapture, recordPass, startPass } from '../../dev/testing/capture';
import { getButton, pressButton, pressControl } from '../../dev/testing/interactions';
import { advanceTime, relaunchApp } from '../../dev/testing/renderApp';

function layOutCamera(width, height) {
  fireEvent(screen.getByTestId('camera-layout'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

describe('Scan Setup', () => {
  test('"Start pass 1" is disabled until the board is detected', async () => {
    const { camera } = await openCapture();

    await camera.emitSamples(1, { board: null });

    expect(getButton('Start pass 1')).toBeDisabled();
    expect(screen.getByText('Find the board to start')).toBeOnTheScreen();
  });

  test('"Start pass 1" disables again when the board is lost', async () => {
    const { camera } = await openCapture();
    await camera.emitSamples(1);
    expect(getButton('Start pass 1')).toBeEnabled();

    await camera.emitSamples(1, { board: null });

    expect(getButton('Start pass 1')).toBeDisabled();
  });

  test('the checks report the board, the player and the light', async () => {
    const { camera } = await openCapture();

    await camera.emitSamples(1, { player: null, brightness: 0.05 });

    expect(screen.getByLabelText('Board: good')).toBeOnTheScreen();
    expect(screen.getByLabelText('Player: not yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Light: not yet')).toBeOnTheScreen();
  });

  test.each([
    ['covered', 'Keep the board uncovered'],
    ['too_far', 'Move a little closer'],
    ['too_steep', 'Move in front of the board'],
    ['blurred', 'Hold the phone steady'],
  ])(
    'the Board check warns with the cue for the issue "%s"',
    async (issue, cueMessage) => {
      const { camera } = await openCapture();

      await camera.emitSamples(1, { board: createBoard({ issue }) });

      expect(screen.getByText(cueMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText('Board: needs adjusting')).toBeOnTheScreen();
    }
  );

  test('"Start pass 1" stays enabled while a detected board is unusable', async () => {
    const { camera } = await openCapture();

    await camera.emitSamples(1, { board: createBoard({ issue: 'covered' }) });

    expect(getButton('Start pass 1')).toBeEnabled();
  });

  test('the rings lie on the shoulders of the cropped picture', async () => {
    const { camera } = await openCapture();
    layOutCamera(360, 800);

    await camera.emitSamples(1);
    await advanceTime(200);

    const centers = screen
      .getAllByTestId('shoulder-ring')
      .map(({ props }) => props.jestAnimatedStyle.value.transform)
      .map(([{ translateX }, { translateY }]) =>
        [translateX, translateY].map(Math.round)
      );
    expect(centers).toEqual([
      [90, 400],
      [270, 400],
    ]);
  });

  test('focus is locked on the board', async () => {
    const phone = await openCapture();
    layOutCamera(360, 640);

    await startPass(phone);

    expect(phone.camera.recording.focusPoint).toEqual({
      x: expect.closeTo(72),
      y: expect.closeTo(192),
    });
  });
});

describe('the arrangement sheet', () => {
  const OPEN_LABEL = 'Show me where the book goes';

  test.each([
    ['Two helpers', /One helper holds the book/],
    ['One helper', /on a music stand/],
  ])('it shows the drawing for "%s"', async (option, sceneLabel) => {
    await openCapture();
    await pressButton(OPEN_LABEL);

    await pressControl('radio', option);

    expect(screen.getByRole('img', { name: sceneLabel })).toBeOnTheScreen();
  });

  test('opening it pauses the camera', async () => {
    const { camera } = await openCapture();

    await pressButton(OPEN_LABEL);

    expect(camera.props.isActive).toBe(false);
  });

  test('closing it resumes the camera', async () => {
    const { camera } = await openCapture();
    await pressButton(OPEN_LABEL);

    await pressButton('Back to the camera');

    expect(camera.props.isActive).toBe(true);
  });

  test('it is not offered between the passes, when the book must not move', async () => {
    const phone = await openCapture();

    await recordPass(phone, 1);

    expect(screen.queryByLabelText(OPEN_LABEL)).toBeNull();
  });
});

describe('Recording', () => {
  test('it shows the elapsed time, the coverage and the share of the arc', async () => {
    const phone = await openCapture();
    await startPass(phone);

    await phone.camera.emitSamples(3, { rotationDegPerS: 3, board: null });
    await phone.camera.emitSamples(9.125, { rotationDegPerS: 3 });

    expect(screen.getByText('Pass 1 · 0:12')).toBeOnTheScreen();
    expect(screen.getByText('75%')).toBeOnTheScreen();
    expect(screen.getByText('41%')).toBeOnTheScreen();
  });

  test('moving too fast is shown, spoken and felt', async () => {
    const phone = await openCapture();
    await startPass(phone);

    await phone.camera.emitSamples(4, { rotationDegPerS: 12 });

    expect(screen.getByText('Slow down a little')).toBeOnTheScreen();
    expect(phone.speech.speak).toHaveBeenLastCalledWith('Slow down a little');
    expect(phone.logEvent).toHaveBeenCalledWith('haptic warning');
  });

  test('the end of the arc is announced', async () => {
    const phone = await openCapture();
    await startPass(phone);

    await phone.camera.emitSamples(30, { rotationDegPerS: 3 });

    expect(phone.speech.speak).toHaveBeenLastCalledWith('That’s the end of the arc');
    expect(screen.getByText('Well done. Tap Stop')).toBeOnTheScreen();
  });

  test('the return prompt is shown and spoken between the passes', async () => {
    const phone = await openCapture();

    await recordPass(phone, 1);

    expect(screen.getByText('Now come back along the same arc')).toBeOnTheScreen();
    expect(phone.speech.speak).toHaveBeenLastCalledWith(
      'Now come back along the same arc'
    );
  });

  test('the screen is kept awake', async () => {
    const phone = await openCapture();

    expect(phone.logEvent).toHaveBeenCalledWith('keep awake on');
  });
});

describe('mute', () => {
  test('a muted cue goes to the screen reader only', async () => {
    const { camera, speech } = await openCapture();

    await pressButton('Mute spoken guidance');
    await camera.emitSamples(4, { brightness: 0.05 });

    expect(speech.speak).not.toHaveBeenCalled();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Turn on more light'
    );
  });

  test('muting cuts off the current message', async () => {
    const { speech } = await openCapture();

    await pressButton('Mute spoken guidance');

    expect(speech.stop).toHaveBeenCalled();
  });

  test('it is remembered across launches', async () => {
    const phone = await openCapture();
    await recordPass(phone, 1);
    await pressButton('Mute spoken guidance');

    await relaunchApp(phone);
    await pressButton('Finish your scan');

    expect(getButton('Turn on spoken guidance')).toBeOnTheScreen();
  });
});
