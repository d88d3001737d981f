import { readSampleGlb } from '../../../../dev/testing/sampleShoulder';
import { loadShoulderScene } from '../../../../src/components/placement/scene/ShoulderScene';
import { INITIAL_VIEW } from '../../../../src/domain/placement/orbitCamera';
import { getRestSize } from '../../../../src/domain/placement/restSize';
import { convertAnchorToPoint } from '../../../../src/domain/placement/shoulder';

async function createScene() {
  const scene = await loadShoulderScene(
    readSampleGlb(),
    getRestSize({ instrument: 'violin', size: '4/4' })
  );
  const requestFrame = jest.fn();
  scene.cameraController.setViewport(350, 350);
  scene.attachCanvas(requestFrame);
  const projectAnchor = (anchor) =>
    scene.camera.projectToScreen(convertAnchorToPoint(anchor));
  return {
    scene,
    requestFrame,
    projectAnchor,
    start: projectAnchor(scene.suggestedPose),
  };
}

test('a touch on the rest grabs it', async () => {
  const { scene, start } = await createScene();

  expect(scene.grabRest({ x: start.x - 50, y: start.y + 35 })).toEqual(start);
});

test('a touch beside the rest does not grab it', async () => {
  const { scene, start } = await createScene();

  expect(scene.grabRest({ x: start.x - 50, y: start.y - 50 })).toBeNull();
});

test.each([0, -100, 80])(
  'the anchor stays under the finger after an orbit of %d points',
  async (changeX) => {
    const { scene, projectAnchor } = await createScene();
    scene.cameraController.orbitBy(changeX, 0);
    const target = projectAnchor(scene.suggestedPose).addScalar(8);

    const { anchor } = scene.dragRest(target);

    expect(projectAnchor(anchor).distanceTo(target)).toBeLessThan(0.1);
  }
);

test('a drag off the body stops at the limit, in the direction of the finger', async () => {
  const { scene, start } = await createScene();

  const { anchor, isAtLimit } = scene.dragRest({ x: 900, y: start.y });

  expect(isAtLimit).toBe(true);
  expect(anchor.anchorX - scene.suggestedPose.anchorX).toBeGreaterThan(20);
  expect(anchor.anchorX - scene.suggestedPose.anchorX).toBeLessThan(45);
});

test('a tilt preview looks along the rest', async () => {
  const { scene } = await createScene();

  scene.cameraController.previewTilt();
  jest.advanceTimersByTime(1000);

  expect(scene.camera.getView().azimuthDeg).toBeLessThan(-30);
});

test('a tilt preview returns to the earlier view, even when repeated on its way back', async () => {
  const { scene } = await createScene();

  scene.cameraController.previewTilt();
  jest.advanceTimersByTime(1800);
  scene.cameraController.previewTilt();
  jest.advanceTimersByTime(5000);

  expect(scene.camera.getView()).toEqual(INITIAL_VIEW);
});

test('an orbit ends a tilt preview where the finger leaves the camera', async () => {
  const { scene } = await createScene();
  scene.cameraController.previewTilt();
  jest.advanceTimersByTime(200);

  scene.cameraController.orbitBy(-20, 0);
  const view = scene.camera.getView();
  jest.advanceTimersByTime(5000);

  expect(scene.camera.getView()).toEqual(view);
});

test('no frame is requested once a transition has ended', async () => {
  const { scene, requestFrame } = await createScene();
  scene.cameraController.reset({ isAnimated: true });
  jest.advanceTimersByTime(1000);
  requestFrame.mockClear();

  jest.advanceTimersByTime(10_000);

  expect(requestFrame).not.toHaveBeenCalled();
});
