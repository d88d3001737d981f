import { Mesh, Scene, Vector2, Vector3 } from 'three';
import { OrbitCamera, type ScreenPoint } from '../../../domain/placement/orbitCamera';
import { parseMesh } from '../../../domain/placement/parseMesh';
import type { Anchor, RestPose } from '../../../domain/placement/pose';
import { isInRegion } from '../../../domain/placement/region';
import { buildRestFrame } from '../../../domain/placement/restFrame';
import { RestGeometry } from '../../../domain/placement/restGeometry';
import { traceRestPath } from '../../../domain/placement/restPath';
import type { RestSize } from '../../../domain/placement/restSize';
import {
  convertAnchorToPoint,
  findAnchor,
  measureShoulder,
  type Shoulder,
} from '../../../domain/placement/shoulder';
import { CameraController } from './CameraController';
import { BodyMaterial, RestMaterial } from './materials';

/** A touch this many points beside the rest still grabs it. */
const GRAB_MARGIN = 14;

export interface RestMove {
  /** Unchanged where the scan has a hole. */
  anchor: Anchor;
  /** True when the allowed region stopped the move short. */
  isAtLimit: boolean;
}

/**
 * The body and the rest as three.js objects. Gestures change it directly, so that a
 * drag causes no React render, and each change requests one frame.
 */
export class ShoulderScene extends Scene {
  readonly camera: OrbitCamera;
  readonly cameraController: CameraController;
  readonly suggestedPose: RestPose;
  private readonly bodyMaterial: BodyMaterial;
  private readonly restMaterial: RestMaterial;
  private readonly restGeometry: RestGeometry;
  private pose: RestPose;
  private restPoints: Vector3[] = [];
  private requestFrame: () => void = () => {};

  constructor(
    private readonly shoulder: Shoulder,
    private readonly restSize: RestSize
  ) {
    super();
    this.camera = new OrbitCamera(shoulder);
    this.cameraController = new CameraController(this.camera, () => this.requestFrame());
    this.bodyMaterial = new BodyMaterial(shoulder, restSize);
    this.restGeometry = new RestGeometry(restSize);
    this.restMaterial = new RestMaterial(restSize);
    const rest = new Mesh(this.restGeometry, this.restMaterial);
    // The rest's vertices move, which would outdate its bounding sphere.
    rest.frustumCulled = false;
    this.add(new Mesh(shoulder.geometry, this.bodyMaterial), rest);
    this.suggestedPose = { ...shoulder.suggestedAnchor, rotationDeg: 0, tiltDeg: 0 };
    this.pose = this.suggestedPose;
    this.showPose(this.pose);
  }

  attachCanvas(requestFrame: () => void): void {
    this.requestFrame = requestFrame;
    requestFrame();
  }

  /** Resets the view and frees the GPU copies. The scene can be attached to another canvas afterwards. */
  detachCanvas(): void {
    this.requestFrame = () => {};
    this.cameraController.reset({ isAnimated: false });
    this.shoulder.geometry.dispose();
    this.bodyMaterial.dispose();
    this.restGeometry.dispose();
    this.restMaterial.dispose();
  }

  showPose(pose: RestPose): void {
    const { surface } = this.shoulder;
    const frame = buildRestFrame(surface, pose);
    const path = traceRestPath(surface, frame, this.restSize);
    this.restGeometry.update(frame, path, pose.tiltDeg);
    this.bodyMaterial.setRestPath(path.skinPoints);
    this.pose = pose;
    this.restPoints = path.clearancePoints;
    this.requestFrame();
  }

  /** During a drag, the allowed region and the collarbone show through the rest. */
  setDragging(isDragging: boolean): void {
    this.bodyMaterial.setRegionVisible(isDragging);
    this.restMaterial.setTranslucent(isDragging);
    this.requestFrame();
  }

  /** Returns the anchor's screen position when `touch` is on the rest; otherwise null. */
  grabRest(touch: ScreenPoint): ScreenPoint | null {
    const { camera } = this;
    const anchor = convertAnchorToPoint(this.pose);
    const anchorOnScreen = camera.projectToScreen(anchor);
    const edge = new Vector3()
      .setFromMatrixColumn(camera.matrixWorld, 0)
      .multiplyScalar(this.restSize.widthMm / 2)
      .add(anchor);
    const grabRadius =
      camera.projectToScreen(edge).distanceTo(anchorOnScreen) + GRAB_MARGIN;
    const isOnRest = this.restPoints.some(
      (point) =>
        camera.projectToScreen(point).distanceTo(new Vector2(touch.x, touch.y)) <=
        grabRadius
    );
    return isOnRest ? anchorOnScreen : null;
  }

  /** Moves the rest to the skin under `target`, as far as the allowed region permits. */
  dragRest(target: ScreenPoint): RestMove {
    const ray = this.camera.createRay(target);
    // Beside the body, the ray's closest approach still gives the direction of the drag.
    const point =
      this.shoulder.surface.castRay(ray) ??
      ray.closestPointToPoint(
        convertAnchorToPoint(this.shoulder.suggestedAnchor),
        new Vector3()
      );
    const move = this.findMove(new Vector2(point.x, point.y));
    this.showPose({ ...this.pose, ...move.anchor });
    return move;
  }

  /** Returns where a step in the front view would take the rest, without moving it. */
  findNudge(changeXMm: number, changeYMm: number): RestMove {
    const { anchorX, anchorY } = this.pose;
    return this.findMove(new Vector2(anchorX + changeXMm, anchorY + changeYMm));
  }

  private findMove(frontPoint: Vector2): RestMove {
    const { anchorX, anchorY, anchorZ } = this.pose;
    return {
      anchor: findAnchor(this.shoulder, frontPoint) ?? { anchorX, anchorY, anchorZ },
      isAtLimit: !isInRegion(this.shoulder.region, frontPoint),
    };
  }
}

/** Rejects when `glb` is not a published shoulder mesh. */
export async function loadShoulderScene(
  glb: ArrayBuffer,
  restSize: RestSize
): Promise<ShoulderScene> {
  return new ShoulderScene(measureShoulder(await parseMesh(glb)), restSize);
}
