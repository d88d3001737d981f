/** Renders shots of arcScene.ts in headless Chromium. Needs the server's virtualenv. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';
import { findChromium } from '../../e2e/support/previewConfig';
import type { SceneOptions, Shot } from './arcScene';
import { runServerPython } from './runServerPython';

declare const arcScene: typeof import('./arcScene');

const ARC_START_DEG = -30;
const ARC_END_DEG = 60;
const DESCRIBE_BOARD_SCRIPT = `
import base64, cv2, json
from spalla.sheet.board import HEIGHT_MM, WIDTH_MM, create_charuco_board
image = create_charuco_board().generateImage((WIDTH_MM * 8, HEIGHT_MM * 8)).clip(3)
url = "data:image/png;base64," + base64.b64encode(cv2.imencode(".png", image)[1]).decode()
print(json.dumps({"boardUrl": url, "boardWidthMm": WIDTH_MM, "boardHeightMm": HEIGHT_MM}))
`;

/** Returns shotCount evenly spaced shots along the arc, 1 m from an adult. */
export function planArc(shotCount: number): Shot[] {
  return Array.from({ length: shotCount }, (_, index) => ({
    azimuthDeg: ARC_START_DEG + ((ARC_END_DEG - ARC_START_DEG) * index) / (shotCount - 1),
    distanceMm: 1000,
    playerScale: 1,
    occludedShare: 0,
  }));
}

function readSceneOptions(): SceneOptions {
  const mesh = readFileSync(path.join(__dirname, 'mannequin_mm.glb'), 'base64');
  return {
    ...JSON.parse(runServerPython(DESCRIBE_BOARD_SCRIPT).toString()),
    meshUrl: `data:model/gltf-binary;base64,${mesh}`,
    arcMiddleDeg: (ARC_START_DEG + ARC_END_DEG) / 2,
  };
}

/** Returns one 1080x1920 JPEG for each of shots. */
export async function renderShots(shots: Shot[]): Promise<Buffer[]> {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'arcScene.ts')],
    bundle: true,
    globalName: 'arcScene',
    write: false,
  });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--enable-unsafe-swiftshader'],
  });
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ content: outputFiles[0]!.text });
    const renderer = await page.evaluateHandle(
      (options) => arcScene.createShotRenderer(options),
      readSceneOptions()
    );
    const frames: Buffer[] = [];
    for (const shot of shots) {
      const url = await renderer.evaluate((renderShot, value) => renderShot(value), shot);
      frames.push(Buffer.from(url.slice(url.indexOf(',') + 1), 'base64'));
    }
    return frames;
  } finally {
    await browser.close();
  }
}
