import {
  MathUtils,
  PerspectiveCamera,
  type Ray,
  Raycaster,
  Vector2,
  Vector3,
} from 'three';
import { clamp } from '../clamp';
import type { Shoulder } from './shoulder';

const FIELD_OF_VIEW_DEG = 24;
/** The visible width and height at zoom 1, and the target, as fractions of the shoulder's width. */
const FRAMED_SIZE = 1.5;
const TARGET_OFFSET = new Vector3(0.04, 0.03, -0.12);

export const INITIAL_VIEW = { azimuthDeg: 0, elevationDeg: 24, magnification: 1 };
export type OrbitView = typeof INITIAL_VIEW;

/** The limits keep the open back and the open underside of a scan out of view. */
const AZIMUTH_RANGE_DEG = [-50, 80] as const;
const ELEVATION_RANGE_DEG = [-5, 70] as const;
const MAGNIFICATION_RANGE = [0.75, 2.5] as const;
const ORBIT_DEG_PER_POINT = 0.35;

/** A position in the viewport, in layout points from its top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** A camera that circles the left collarbone. */
export class OrbitCamera extends PerspectiveCamera {
  private readonly target: Vector3;
  private readonly framedSizeMm: number;
  private readonly viewportSize = new Vector2(1, 1);
  private orbitView = INITIAL_VIEW;

  constructor({ region, suggestedAnchor, widthMm }: Shoulder) {
    super(FIELD_OF_VIEW_DEG, 1, widthMm / 4, widthMm * 12);
    this.framedSizeMm = FRAMED_SIZE * widthMm;
    this.target = new Vector3(region.center.x, region.center.y, suggestedAnchor.anchorZ);
    this.target.addScaledVector(TARGET_OFFSET, widthMm);
    this.setView({});
  }

  setViewport(width: number, height: number): void {
    this.viewportSize.set(width, height);
    this.setView({});
  }

  /** Turns the body with a finger that moved by this many points. */
  orbitBy(changeX: number, changeY: number): void {
    const { azimuthDeg, elevationDeg } = this.orbitView;
    this.setView({
      azimuthDeg: clamp(azimuthDeg - changeX * ORBIT_DEG_PER_POINT, ...AZIMUTH_RANGE_DEG),
      elevationDeg: clamp(
        elevationDeg + changeY * ORBIT_DEG_PER_POINT,
        ...ELEVATION_RANGE_DEG
      ),
    });
  }

  zoomBy(factor: number): void {
    this.setView({
      magnification: clamp(this.orbitView.magnification * factor, ...MAGNIFICATION_RANGE),
    });
  }

  getView(): OrbitView {
    return this.orbitView;
  }

  createRay({ x, y }: ScreenPoint): Ray {
    const raycaster = new Raycaster();
    raycaster.setFromCamera(
      new Vector2((2 * x) / this.viewportSize.x - 1, 1 - (2 * y) / this.viewportSize.y),
      this
    );
    return raycaster.ray;
  }

  projectToScreen(point: Vector3): Vector2 {
    const { x, y } = point.clone().project(this);
    return new Vector2((x + 1) / 2, (1 - y) / 2).multiply(this.viewportSize);
  }

  setView(changes: Partial<OrbitView>): void {
    this.orbitView = { ...this.orbitView, ...changes };
    const { azimuthDeg, elevationDeg, magnification } = this.orbitView;
    this.aspect = this.viewportSize.x / this.viewportSize.y;
    this.zoom = magnification;
    const framedHeightMm = this.framedSizeMm / Math.min(this.aspect, 1);
    const distanceMm = framedHeightMm / 2 / Math.tan(MathUtils.degToRad(this.fov / 2));
    this.position
      .setFromSphericalCoords(
        distanceMm,
        MathUtils.degToRad(90 - elevationDeg),
        MathUtils.degToRad(azimuthDeg)
      )
      .add(this.target);
    this.lookAt(this.target);
    this.updateProjectionMatrix();
    this.updateMatrixWorld();
  }
}
