import {
  BufferAttribute,
  BufferGeometry,
  CatmullRomCurve3,
  MathUtils,
  Vector3,
} from 'three';
import type { RestFrame } from './restFrame';
import type { RestPath } from './restPath';
import type { RestSize } from './restSize';

const END_SEGMENT_COUNT = 6;
const MIDDLE_SEGMENT_COUNT = 14;
const BEVEL_PER_WIDTH = 0.09;
/** The walls reach this far into the body, so that they meet the skin exactly. */
const WALL_DEPTH_PER_WIDTH = 0.8;

/** One side of a cross-section from the wall's foot to the top, as angles on the bevel. */
const PROFILE = [0, 0, Math.PI / 4, Math.PI / 2].map((angle, index) => ({
  isFoot: index === 0,
  outward: Math.cos(angle),
  upward: Math.sin(angle),
}));
const SECTION_VERTEX_COUNT = 2 * PROFILE.length;

/** A point of the outline's neck side: a centre on the axis and a unit direction from it. */
interface Section {
  centerMm: number;
  along: number;
  across: number;
}

function listSections({ lengthMm, widthMm }: RestSize): Section[] {
  const endMm = (lengthMm - widthMm) / 2;
  const chestEnd = Array.from({ length: END_SEGMENT_COUNT }, (_, index) => {
    const angle = (index / END_SEGMENT_COUNT) * (Math.PI / 2);
    return { centerMm: -endMm, along: -Math.cos(angle), across: Math.sin(angle) };
  });
  const middle = Array.from({ length: MIDDLE_SEGMENT_COUNT + 1 }, (_, index) => ({
    centerMm: MathUtils.lerp(-endMm, endMm, index / MIDDLE_SEGMENT_COUNT),
    along: 0,
    across: 1,
  }));
  const shoulderEnd = chestEnd
    .map(({ along, across }) => ({ centerMm: endMm, along: -along, across }))
    .reverse();
  return [...chestEnd, ...middle, ...shoulderEnd];
}

/** Joins each closed cross-section to the next. */
function createIndices(sectionCount: number): number[] {
  const indices: number[] = [];
  for (let section = 0; section < sectionCount - 1; section++) {
    for (let corner = 0; corner < SECTION_VERTEX_COUNT; corner++) {
      const a = section * SECTION_VERTEX_COUNT + corner;
      const b = section * SECTION_VERTEX_COUNT + ((corner + 1) % SECTION_VERTEX_COUNT);
      indices.push(a, a + SECTION_VERTEX_COUNT, b);
      indices.push(b, a + SECTION_VERTEX_COUNT, b + SECTION_VERTEX_COUNT);
    }
  }
  return indices;
}

/**
 * A solid with round ends whose underside is the skin and whose top is tilted about its
 * length. Its `uv` attribute holds millimetres along and across the rest from the anchor.
 */
export class RestGeometry extends BufferGeometry {
  private readonly sections: Section[];

  constructor(private readonly size: RestSize) {
    super();
    this.sections = listSections(size);
    const vertexCount = this.sections.length * SECTION_VERTEX_COUNT;
    const createAttribute = (itemSize: number): BufferAttribute =>
      new BufferAttribute(new Float32Array(vertexCount * itemSize), itemSize);
    this.setAttribute('position', createAttribute(3));
    this.setAttribute('normal', createAttribute(3));
    this.setAttribute('uv', createAttribute(2));
    this.setIndex(createIndices(this.sections.length));
  }

  update({ widthAxis }: RestFrame, { clearancePoints }: RestPath, tiltDeg: number): void {
    const { lengthMm, widthMm, thicknessMm } = this.size;
    const radiusMm = widthMm / 2;
    const bevelMm = widthMm * BEVEL_PER_WIDTH;
    const slope = Math.tan(MathUtils.degToRad(tiltDeg));
    const curve = new CatmullRomCurve3(clearancePoints, false, 'catmullrom');
    const centers = this.sections.map(({ centerMm, along }) =>
      curve.getPoint(
        MathUtils.clamp(0.5 + (centerMm + along * radiusMm) / lengthMm, 0, 1)
      )
    );
    const positions = this.getAttribute('position');
    const normals = this.getAttribute('normal');
    const uvs = this.getAttribute('uv');
    const tangent = new Vector3();
    const up = new Vector3();

    /** Writes `origin` plus the given multiples of the section's three axes. */
    function writeVector(
      { array }: typeof positions,
      vertex: number,
      origin: Vector3,
      along: number,
      across: number,
      upward: number
    ): void {
      array[vertex * 3] =
        origin.x + tangent.x * along + widthAxis.x * across + up.x * upward;
      array[vertex * 3 + 1] =
        origin.y + tangent.y * along + widthAxis.y * across + up.y * upward;
      array[vertex * 3 + 2] =
        origin.z + tangent.z * along + widthAxis.z * across + up.z * upward;
    }

    const zero = new Vector3();
    this.sections.forEach(({ centerMm, along, across }, index) => {
      const center = centers[index]!;
      tangent
        .subVectors(centers[index + 1] ?? center, centers[index - 1] ?? center)
        .normalize();
      up.crossVectors(tangent, widthAxis);

      for (let corner = 0; corner < SECTION_VERTEX_COUNT; corner++) {
        const side = corner < PROFILE.length ? -1 : 1;
        const { isFoot, outward, upward } =
          PROFILE[side < 0 ? corner : SECTION_VERTEX_COUNT - 1 - corner]!;
        const insetMm = bevelMm * (1 - outward);
        const acrossMm = side * across * (radiusMm - insetMm);
        // The top hinges on its outer edge, so tilt raises the neck side only.
        const topMm = thicknessMm + (acrossMm + radiusMm) * slope;
        const heightMm = isFoot
          ? -widthMm * WALL_DEPTH_PER_WIDTH
          : topMm - bevelMm * (1 - upward);
        const vertex = index * SECTION_VERTEX_COUNT + corner;
        writeVector(positions, vertex, center, -along * insetMm, acrossMm, heightMm);
        writeVector(
          normals,
          vertex,
          zero,
          along * outward,
          side * across * outward - slope * upward,
          upward
        );
        uvs.array[vertex * 2] = centerMm + along * (radiusMm - insetMm);
        uvs.array[vertex * 2 + 1] = acrossMm;
      }
    });
    positions.needsUpdate = true;
    normals.needsUpdate = true;
    uvs.needsUpdate = true;
  }
}
