/**
 * Exports the app's illustrations for the server's PDF, then the PDFs for the fake API.
 * Run `npx tsx dev/sheet/generateSheetAssets.ts` after changing either.
 */
import path from 'node:path';
import { build } from 'esbuild';
import sharp from 'sharp';
import { runServerPython } from '../samples/runServerPython';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const BUNDLE_PATH = `${ROOT_DIRECTORY}/artifacts/renderIllustrations.cjs`;
const SERVER_DIRECTORY = `${ROOT_DIRECTORY}/server`;
/** Gives about 300 dots per inch at the printed size. */
const SVG_DENSITY = 200;

const WRITE_PDFS = `
from pathlib import Path
from spalla.sheet.document import Paper, render_sheet
for paper in Paper:
    Path(f"../dev/samples/sheet-{paper}.pdf").write_bytes(render_sheet(paper))
`;

async function exportIllustrations(): Promise<void> {
  await build({
    entryPoints: [`${__dirname}/renderIllustrations.tsx`],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    jsx: 'automatic',
    mainFields: ['module', 'main'],
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.tsx', '.ts', '.web.js', '.js'],
  });
  const bundle: typeof import('./renderIllustrations') = require(BUNDLE_PATH);
  for (const [name, markup] of bundle.renderIllustrations()) {
    await sharp(Buffer.from(markup), { density: SVG_DENSITY })
      .png({ palette: true, dither: 0 })
      .toFile(`${SERVER_DIRECTORY}/spalla/sheet/illustrations/${name}.png`);
  }
}

void exportIllustrations().then(() => runServerPython(WRITE_PDFS));
