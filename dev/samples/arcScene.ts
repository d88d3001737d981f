/** The scan scene, in mesh space (millimetres). It runs in Chromium; see arcRenderer.ts. */
import * as THREE from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

export interface Shot {
  /** Negative on the player's right. */
  azimuthDeg: number;
  distanceMm: number;
  /** 1 is the adult mannequin. The book keeps its true size. */
  playerScale: number;
  /** The share of the board's height that a card hides, from the bottom. */
  occludedShare: number;
}

/** Returns a JPEG data URL. */
export type ShotRenderer = (shot: Shot) => string;

export interface SceneOptions {
  meshUrl: string;
  boardUrl: string;
  boardWidthMm: number;
  boardHeightMm: number;
  arcMiddleDeg: number;
}

const VIDEO_WIDTH = 1080;
const VIDEO_HEIGHT = 1920;
/** A phone's main camera. */
const VERTICAL_FIELD_OF_VIEW_DEG = 68;
const CAMERA_HEIGHT_MM = 130;
const BOOK_SIZE_MM = [172, 236, 22] as const;
const FADE_START_MM = -190;
const SKIN_COLOR = '#c2ad96';
const TOP_COLOR = '#3f7d78';
/** The centre's x and y, then the two radii, of the eyes (mirrored) and the mouth. */
const FACE_MARKS = [
  [31, 207, 18, 10],
  [0, 143, 24, 5],
] as const;

function drawBackdrop(context: CanvasRenderingContext2D): void {
  const gradient = context.createRadialGradient(560, 720, 60, 560, 720, 1250);
  gradient.addColorStop(0, '#5d6c78');
  gradient.addColorStop(1, '#262c33');
  context.fillStyle = gradient;
  context.fillRect(0, 0, VIDEO_WIDTH, VIDEO_HEIGHT);
}

/** Without a top and a hint of a face, the pose model confuses front and back. */
function computeVertexColor(point: THREE.Vector3): THREE.Color {
  const { smoothstep } = THREE.MathUtils;
  const markDistances = FACE_MARKS.map(([x, y, radiusX, radiusY]) =>
    Math.hypot((Math.abs(point.x) - x) / radiusX, (point.y - y) / radiusY)
  );
  const mark = point.z > 40 ? 1 - smoothstep(Math.min(...markDistances), 0.1, 1.6) : 0;
  const depthBelowNeckline = 30 - 0.4 * point.z - point.y;
  return new THREE.Color(SKIN_COLOR)
    .multiplyScalar(1 - 0.4 * mark)
    .lerp(new THREE.Color(TOP_COLOR), smoothstep(depthBelowNeckline, -4, 4));
}

/** The mesh ends at the waist, so its lower part is stretched and faded out. */
async function loadMannequin(url: string): Promise<THREE.Mesh> {
  const { scene } = await new GLTFLoader().loadAsync(url);
  const { geometry } = scene.getObjectByProperty('isMesh', true) as THREE.Mesh;
  geometry.computeVertexNormals();
  const positions = geometry.getAttribute('position');
  const colors: number[] = [];
  for (let index = 0; index < positions.count; index++) {
    const depth = Math.max(FADE_START_MM - positions.getY(index), 0);
    positions.setY(index, positions.getY(index) - depth * 3);
    const color = computeVertexColor(
      new THREE.Vector3().fromBufferAttribute(positions, index)
    );
    colors.push(...color.toArray(), 1 - THREE.MathUtils.smoothstep(depth, 15, 60));
  }
  geometry.setAttribute('color', new THREE.Float32BufferAttribute(colors, 4));
  const material = new THREE.MeshLambertMaterial({
    vertexColors: true,
    transparent: true,
  });
  return new THREE.Mesh(geometry, material);
}

function createSheet(
  widthMm: number,
  heightMm: number,
  elevationMm: number,
  material: THREE.MeshBasicMaterialParameters
): THREE.Mesh {
  const geometry = new THREE.PlaneGeometry(widthMm, heightMm);
  geometry.translate(0, 0, BOOK_SIZE_MM[2] / 2 + elevationMm);
  return new THREE.Mesh(geometry, new THREE.MeshBasicMaterial(material));
}

async function createBook(options: SceneOptions): Promise<THREE.Group> {
  const { boardWidthMm, boardHeightMm } = options;
  const map = await new THREE.TextureLoader().loadAsync(options.boardUrl);
  map.anisotropy = 8;
  const cover = new THREE.MeshLambertMaterial({ color: '#7a3129' });
  const pages = new THREE.MeshLambertMaterial({ color: '#e4dcc8' });
  const faces = [pages, cover, pages, pages, cover, cover];
  return new THREE.Group().add(
    new THREE.Mesh(new THREE.BoxGeometry(...BOOK_SIZE_MM), faces),
    createSheet(boardWidthMm + 16, boardHeightMm + 16, 0.5, { color: '#ecebe7' }),
    createSheet(boardWidthMm, boardHeightMm, 1, { color: '#ecebe7', map })
  );
}

function createLight(color: string, intensity: number, position: number[]): THREE.Light {
  const light = new THREE.DirectionalLight(color, intensity);
  light.position.fromArray(position);
  return light;
}

function computeArcPoint(azimuthDeg: number, distanceMm: number): THREE.Vector3 {
  const azimuth = THREE.MathUtils.degToRad(azimuthDeg);
  return new THREE.Vector3().setFromCylindricalCoords(
    distanceMm,
    azimuth,
    CAMERA_HEIGHT_MM
  );
}

export async function createShotRenderer(options: SceneOptions): Promise<ShotRenderer> {
  const mannequin = await loadMannequin(options.meshUrl);
  const card = createSheet(BOOK_SIZE_MM[0], options.boardHeightMm, 3, {
    color: '#b98a6e',
  });
  const book = (await createBook(options)).add(card);
  const scene = new THREE.Scene().add(
    mannequin,
    book,
    new THREE.HemisphereLight('#e6edf5', '#2e2823', 0.95),
    createLight('#fff3e4', 1.7, [0.55, 0.75, 0.8]),
    createLight('#c9dcf2', 0.6, [-1, 0.25, 0.15])
  );
  const aspectRatio = VIDEO_WIDTH / VIDEO_HEIGHT;
  const camera = new THREE.PerspectiveCamera(
    VERTICAL_FIELD_OF_VIEW_DEG,
    aspectRatio,
    400,
    6000
  );
  const renderer = new THREE.WebGLRenderer({ alpha: true });
  renderer.setSize(VIDEO_WIDTH, VIDEO_HEIGHT);
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: VIDEO_WIDTH, height: VIDEO_HEIGHT });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;

  return ({ azimuthDeg, distanceMm, playerScale, occludedShare }) => {
    mannequin.scale.setScalar(playerScale);
    // Beside the head, above the right shoulder and a little forward.
    book.position.set(-120 - 100 * playerScale, 125 + 45 * playerScale, 92);
    book.lookAt(computeArcPoint(options.arcMiddleDeg, 1000).setY(book.position.y));
    card.visible = occludedShare > 0;
    card.scale.y = occludedShare;
    card.position.y = ((occludedShare - 1) * options.boardHeightMm) / 2;
    camera.position.copy(computeArcPoint(azimuthDeg, distanceMm));
    camera.lookAt(-55, -5, 30);
    renderer.render(scene, camera);
    drawBackdrop(context);
    context.drawImage(renderer.domElement, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.95);
  };
}
