import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../../../src/detection';
import type { CameraView, CameraViewProps } from '../../../src/services/camera';
import { loadBrowserAnalyzer } from '../../detection/browserAnalyzer';
import arcBackUrl from '../../samples/arc-back.mp4';
import arcUrl from '../../samples/arc.mp4';
import { useSwitch } from '../../useSwitch';
import type { StandInContext } from '../context';
import { type Clip, ClipCamera } from './ClipCamera';
import { BACKDROP_COLOR, OCCLUDER, type Scene, SCENES } from './scenes';
import { faultSwitch, sceneSwitch, sourceSwitch } from './switches';

const SAMPLE_ROTATION_DEG_PER_S = 3;

const PICKER_STYLE: CSSProperties = {
  position: 'fixed',
  top: '45%',
  left: 12,
  width: 200,
  padding: 8,
  borderRadius: 8,
  background: 'Canvas',
};

/** A box with the frame's aspect ratio that covers the view. */
const FRAME_STYLE: CSSProperties = {
  position: 'absolute',
  top: '50%',
  left: '50%',
  width: `max(100cqw, 100cqh * ${FRAME_WIDTH / FRAME_HEIGHT})`,
  aspectRatio: FRAME_WIDTH / FRAME_HEIGHT,
  translate: '-50% -50%',
};

const OCCLUDER_STYLE: CSSProperties = {
  ...FRAME_STYLE,
  background: OCCLUDER.color,
  clipPath: `ellipse(${OCCLUDER.radiusX * 100}% ${OCCLUDER.radiusY * 100}% at ${OCCLUDER.x * 100}% ${OCCLUDER.y * 100}%)`,
};

async function fetchSampleClip(url: string, rotationDegPerS: number): Promise<Clip> {
  return { file: await (await fetch(url)).blob(), rotationDegPerS };
}

function getViewStyle({ brightness }: Scene): CSSProperties {
  return {
    position: 'absolute',
    inset: 0,
    containerType: 'size',
    background: BACKDROP_COLOR,
    filter: brightness === 1 ? undefined : `brightness(${brightness})`,
  };
}

function getVideoStyle({ offsetX, scale, widthScale, blur }: Scene): CSSProperties {
  return {
    ...FRAME_STYLE,
    transform: `translateX(${offsetX * 100}%) scale(${scale * widthScale}, ${scale})`,
    filter: blur === 0 ? undefined : `blur(${blur * 100}cqw)`,
    // Blends the edges of a displaced picture into the backdrop.
    maskImage:
      offsetX === 0 && scale === 1 && widthScale === 1
        ? undefined
        : 'radial-gradient(closest-side, black 80%, transparent)',
  };
}

/** Loads the real models and the sample clips, and returns a camera view that plays them. */
export async function loadClipCameraView(standIn: StandInContext): Promise<CameraView> {
  const { switches } = standIn;
  const [analyze, arc, arcBack] = await Promise.all([
    loadBrowserAnalyzer(),
    fetchSampleClip(arcUrl, SAMPLE_ROTATION_DEG_PER_S),
    fetchSampleClip(arcBackUrl, -SAMPLE_ROTATION_DEG_PER_S),
  ]);

  return function ClipCameraView({
    ref,
    isActive,
    onSample,
    onInterruptionChange,
    onError,
  }: CameraViewProps): ReactElement {
    const [video, setVideo] = useState<HTMLVideoElement | null>(null);
    const [camera, setCamera] = useState<ClipCamera | null>(null);
    const [pickedClip, setPickedClip] = useState<Clip | null>(null);
    const scene = SCENES[useSwitch(switches, sceneSwitch)];
    const fault = useSwitch(switches, faultSwitch);
    const hasPicker = useSwitch(switches, sourceSwitch) === 'your own';
    const ownClip = hasPicker ? pickedClip : null;
    const isInterrupted = fault === 'phone call';

    useEffect(() => setCamera(video && new ClipCamera(video, analyze, standIn)), [video]);

    useEffect(() => {
      camera?.loadClip(ownClip ?? arc).catch(onError);
    }, [camera, ownClip, onError]);

    useEffect(() => {
      if (camera && isActive && !isInterrupted) {
        const controller = new AbortController();
        camera.streamSamples(controller.signal, onSample).catch(onError);
        return () => controller.abort();
      }
    }, [camera, isActive, isInterrupted, onSample, onError]);

    useEffect(
      () => onInterruptionChange(isInterrupted),
      [isInterrupted, onInterruptionChange]
    );

    useEffect(() => {
      if (fault === 'camera error') {
        onError(new Error('The camera session failed: cameraFault=camera error'));
      }
    }, [fault, onError]);

    useImperativeHandle(ref, () => ({
      recordVideo(options) {
        const sampleClip = options.path.includes('/recording-2/') ? arcBack : arc;
        return camera!.recordClip(ownClip ?? sampleClip, options);
      },
    }));

    return (
      <div aria-hidden style={getViewStyle(scene)}>
        <video ref={setVideo} muted playsInline style={getVideoStyle(scene)} />
        {scene.isOccluded && <div style={OCCLUDER_STYLE} />}
        {hasPicker &&
          createPortal(
            <input
              type="file"
              accept="video/*"
              aria-label="Video for the camera"
              style={PICKER_STYLE}
              onChange={({ target }) => {
                const file = target.files?.[0];
                setPickedClip(file ? { file, rotationDegPerS: null } : null);
              }}
            />,
            document.body
          )}
      </div>
    );
  };
}
