import { MathUtils } from 'three';
import {
  INITIAL_VIEW,
  type OrbitCamera,
  type OrbitView,
} from '../../../domain/placement/orbitCamera';

/** From the rest's chest end, where its wedge and its raised edge are both in view. */
const TILT_VIEW = { azimuthDeg: -40, elevationDeg: 0 };
const TILT_VIEW_HOLD_MS = 1600;
const TRANSITION_DURATION_MS = 450;

/** Moves the camera for gestures and transitions. A gesture ends any transition. */
export class CameraController {
  private frameRequest = 0;
  /** Where the running transition ends. */
  private targetView: OrbitView | null = null;
  private tiltPreview: {
    previousView: OrbitView;
    timer: ReturnType<typeof setTimeout>;
  } | null = null;

  constructor(
    private readonly camera: OrbitCamera,
    private readonly onChange: () => void
  ) {}

  setViewport(width: number, height: number): void {
    this.camera.setViewport(width, height);
    this.onChange();
  }

  orbitBy(changeX: number, changeY: number): void {
    this.stop();
    this.camera.orbitBy(changeX, changeY);
    this.onChange();
  }

  zoomBy(factor: number): void {
    this.stop();
    this.camera.zoomBy(factor);
    this.onChange();
  }

  reset({ isAnimated }: { isAnimated: boolean }): void {
    this.stop();
    if (isAnimated) {
      this.animateTo(INITIAL_VIEW);
    } else {
      this.camera.setView(INITIAL_VIEW);
      this.onChange();
    }
  }

  /** Looks along the rest, and returns once calls have ceased for TILT_VIEW_HOLD_MS. */
  previewTilt(): void {
    const previousView =
      this.tiltPreview?.previousView ?? this.targetView ?? this.camera.getView();
    if (this.tiltPreview) {
      clearTimeout(this.tiltPreview.timer);
    } else {
      this.animateTo({ ...previousView, ...TILT_VIEW });
    }
    const timer = setTimeout(() => {
      this.tiltPreview = null;
      this.animateTo(previousView);
    }, TILT_VIEW_HOLD_MS);
    this.tiltPreview = { previousView, timer };
  }

  /** Leaves the camera where it is. */
  stop(): void {
    cancelAnimationFrame(this.frameRequest);
    if (this.tiltPreview) {
      clearTimeout(this.tiltPreview.timer);
    }
    this.tiltPreview = null;
    this.targetView = null;
  }

  private animateTo(to: OrbitView): void {
    const from = this.camera.getView();
    const startMs = Date.now();
    const drawFrame = (): void => {
      const progress = MathUtils.smootherstep(
        Date.now() - startMs,
        0,
        TRANSITION_DURATION_MS
      );
      this.camera.setView({
        azimuthDeg: MathUtils.lerp(from.azimuthDeg, to.azimuthDeg, progress),
        elevationDeg: MathUtils.lerp(from.elevationDeg, to.elevationDeg, progress),
        magnification: MathUtils.lerp(from.magnification, to.magnification, progress),
      });
      this.onChange();
      if (progress < 1) {
        this.frameRequest = requestAnimationFrame(drawFrame);
      } else {
        this.targetView = null;
      }
    };
    cancelAnimationFrame(this.frameRequest);
    this.targetView = to;
    drawFrame();
  }
}
