import { mapFrameToView, updatePointTrack } from '../../src/capture/overlayGeometry';

describe('mapFrameToView', () => {
  test.each([
    ['a 9:16 view shows the whole frame', { width: 360, height: 640 }, { x: 0, y: 0 }],
    ['a taller view crops the sides', { width: 360, height: 800 }, { x: -45, y: 0 }],
    ['a wider view crops the top', { width: 450, height: 600 }, { x: 0, y: -100 }],
  ])('%s', (_name, view, expectedOrigin) => {
    expect(mapFrameToView({ x: 0, y: 0 }, view)).toEqual(expectedOrigin);
  });
});

describe('updatePointTrack', () => {
  const track = { points: [{ x: 0.5, y: 0.5 }], lastSeenS: 0 };

  test('a new track starts at the detection', () => {
    expect(updatePointTrack(null, track.points, 0)).toEqual(track);
  });

  test('a jump is followed only in part', () => {
    const [{ x }] = updatePointTrack(track, [{ x: 0.7, y: 0.5 }], 0.1).points;

    expect(x).toBeGreaterThan(0.55);
    expect(x).toBeLessThan(0.65);
  });

  test('smoothing does not depend on the sample rate', () => {
    const detected = [{ x: 0.9, y: 0.5 }];

    const inOneStep = updatePointTrack(track, detected, 0.2);
    const inTwoSteps = updatePointTrack(
      updatePointTrack(track, detected, 0.1),
      detected,
      0.2
    );

    expect(inTwoSteps.points[0].x).toBeCloseTo(inOneStep.points[0].x);
  });

  test('detector noise moves nothing', () => {
    expect(updatePointTrack(track, [{ x: 0.501, y: 0.501 }], 0.1).points).toBe(
      track.points
    );
  });

  test('a few missed frames keep the track', () => {
    expect(updatePointTrack(track, null, 0.3)).toBe(track);
  });

  test('a longer absence drops the track', () => {
    expect(updatePointTrack(track, null, 1)).toBeNull();
  });
});
