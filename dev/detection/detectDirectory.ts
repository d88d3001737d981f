/** `npm run -s bench:detect -- DIRECTORY`: prints one JSON line per image. */
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { detectBoard, detectPlayer } from './detectImage';
import { loadNodeModels } from './nodeModels';

const IMAGE_NAME_PATTERN = /^[^.].*\.(jpe?g|png|webp|tiff?|gif|avif)$/i;

function reportError(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function detectDirectory(directory: string): Promise<void> {
  // npm runs scripts in the project's root, and records the caller's directory here.
  const absoluteDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory);
  if (!statSync(absoluteDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    return reportError(`${directory} is not a directory.`);
  }
  const names = readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => IMAGE_NAME_PATTERN.test(path.basename(name)))
    .sort();
  if (names.length === 0) {
    return reportError(`${directory} holds no JPEG, PNG, WebP, TIFF, GIF or AVIF image.`);
  }
  const runners = await loadNodeModels();
  for (const name of names) {
    const filePath = path.join(directory, name);
    try {
      const absolutePath = path.join(absoluteDirectory, name);
      const boardCorners = await detectBoard(absolutePath, runners);
      const player = await detectPlayer(absolutePath, runners);
      const [headCenter, shoulderPoints] = [
        player?.head ?? null,
        player?.shoulders ?? null,
      ];
      console.log(JSON.stringify({ filePath, boardCorners, headCenter, shoulderPoints }));
    } catch (error) {
      reportError(`${filePath}: ${(error as Error).message}`);
    }
  }
}

const [directoryArgument] = process.argv.slice(2);
if (directoryArgument === undefined) {
  reportError('Usage: npm run -s bench:detect -- DIRECTORY');
} else {
  void detectDirectory(directoryArgument);
}
