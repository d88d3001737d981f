import { renderAsync } from '@testing-library/react-native';
import { Suspense } from 'react';
import { createPlacementServices } from '../../../../src/services/native/placement';

const mockCanvas = jest.fn(() => null);
const mockOnImport = jest.fn();
jest.mock('@react-three/fiber/native', () => {
  // What three does on import and in WebGLRenderer's constructor.
  process.emitWarning('THREE_CJS_DEPRECATED');
  mockOnImport(new globalThis.FinalizationRegistry(() => {}));
  return { Canvas: mockCanvas };
});

const { emitWarning } = process;
const { FinalizationRegistry } = globalThis;

beforeAll(() => {
  // Hermes has neither.
  process.emitWarning = undefined;
  globalThis.FinalizationRegistry = undefined;
});

afterAll(() => {
  process.emitWarning = emitWarning;
  globalThis.FinalizationRegistry = FinalizationRegistry;
});

async function renderCanvas(props = {}) {
  const { SceneCanvas } = createPlacementServices();
  await renderAsync(
    <Suspense>
      <SceneCanvas {...props} />
    </Suspense>
  );
  return mockCanvas.mock.lastCall[0];
}

test('the renderer is imported by the first render, and loads without Node’s globals', async () => {
  createPlacementServices();
  await jest.runAllTimersAsync();
  expect(mockOnImport).not.toHaveBeenCalled();

  await renderCanvas();

  expect(mockOnImport).toHaveBeenCalledWith(
    expect.objectContaining({
      register: expect.any(Function),
      unregister: expect.any(Function),
    })
  );
});

test('the canvas draws the scene on demand and leaves touches to the gestures', async () => {
  const props = { scene: { name: 'scene' }, camera: { name: 'camera' } };

  const canvasProps = await renderCanvas(props);

  expect(canvasProps).toMatchObject({
    ...props,
    frameloop: 'demand',
    pointerEvents: 'none',
  });
});

test('a frame request invalidates the canvas', async () => {
  const invalidate = jest.fn();
  const { onCreated } = await renderCanvas({ onReady: (requestFrame) => requestFrame() });

  onCreated({ invalidate });

  expect(invalidate).toHaveBeenCalledTimes(1);
});
