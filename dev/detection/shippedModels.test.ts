/** The real models, in LiteRT.js, on frames of the sample clip. */
import path from 'node:path';
import sharp from 'sharp';
import {
  INITIAL_TRACKER_STATE,
  MIN_BRIGHTNESS,
  type TrackerState,
} from '../../src/detection';
import { detectBoard, detectPlayer } from './detectImage';
import { analyzeFrameAsync, type AsyncModelRunners } from './liteRtModels';
import { loadNodeModels } from './nodeModels';
import { type ClipFrame, readClipFrames } from './readClipFrames';
import { resizeFrame } from './resizeFrame';

const CLIP_PATH = path.join(__dirname, '../samples/arc.mp4');
const RETURN_CLIP_PATH = path.join(__dirname, '../samples/arc-back.mp4');
// In the clip's first frame, from OpenCV's inner corners.
const BOARD_CORNERS = [
  [254, 482],
  [424, 520],
  [428, 853],
  [265, 868],
];

// In the first frame of arc-back.mp4, at 60°: the mannequin's joints, (±185, -55, -10) mm.
const SIDE_VIEW_SHOULDERS = [
  [512, 999],
  [781, 1085],
];

let runners: AsyncModelRunners;
let frames: ClipFrame[];

function editFirstFrame() {
  const { pixels, width, height } = frames[0];
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

async function analyzeImage(image: sharp.Sharp, state = INITIAL_TRACKER_STATE) {
  const pixels = await image.removeAlpha().raw().toBuffer();
  const frame = resizeFrame({ ...frames[0], pixels });
  return (await analyzeFrameAsync(frame, runners, state)).analysis;
}

function drawSvg(content: string) {
  return [{ input: Buffer.from(`<svg width="1080" height="1920">${content}</svg>`) }];
}

function coverBoardBelow(top: number) {
  const cover = `<rect x="190" y="${top}" width="260" height="${920 - top}" fill="tan"/>`;
  return editFirstFrame().composite(drawSvg(cover));
}

function measureMaxError(actual: number[][] | null, expected: number[][]) {
  return Math.max(
    ...expected.map(([x, y], i) => Math.hypot(actual![i][0] - x, actual![i][1] - y))
  );
}

beforeAll(async () => {
  jest.useRealTimers();
  runners = await loadNodeModels();
  frames = readClipFrames(CLIP_PATH, 90);
});

describe('along the arc', () => {
  it('has a board that OpenCV decodes in every sampled frame', () => {
    expect(frames.map((frame) => frame.isDecodable)).toEqual(Array(10).fill(true));
  });

  it('reports a usable board and the player in every sampled frame', async () => {
    let state = INITIAL_TRACKER_STATE;
    const analyses = [];

    for (const frame of frames) {
      const step = await analyzeFrameAsync(resizeFrame(frame), runners, state);
      state = step.state;
      analyses.push(step.analysis);
    }

    for (const { board, player } of analyses) {
      expect(board?.isUsable).toBe(true);
      expect(player?.head).toEqual({
        x: expect.closeTo(0.57, 0.7),
        y: expect.closeTo(0.34, 1),
      });
    }
  });

  it('keeps the shoulders apart at the end of the arc', async () => {
    const [{ pixels, width, height }] = readClipFrames(RETURN_CLIP_PATH, 900);
    const image = sharp(pixels, { raw: { width, height, channels: 3 } });

    const player = await detectPlayer(await image.png().toBuffer(), runners);

    expect(measureMaxError(player!.shoulders, SIDE_VIEW_SHOULDERS)).toBeLessThan(100);
  });
});

describe('a degraded frame', () => {
  it('is too_far at under half the size', async () => {
    const margins = { left: 297, right: 297, top: 528, bottom: 528, background: 'gray' };

    const { board } = await analyzeImage(editFirstFrame().resize(486).extend(margins));

    expect(board?.issue).toBe('too_far');
  });

  it('is blurred when out of focus', async () => {
    const { board } = await analyzeImage(editFirstFrame().blur(4));

    expect(board?.issue).toBe('blurred');
  });

  it('is covered when only the top three rows of the board show', async () => {
    const { board } = await analyzeImage(coverBoardBelow(640));

    expect(board?.issue).toBe('covered');
  });

  it('is below the minimum brightness when underexposed', async () => {
    const { brightness } = await analyzeImage(editFirstFrame().linear(0.25));

    expect(brightness).toBeLessThan(MIN_BRIGHTNESS);
  });

  it('holds nothing when black', async () => {
    const analysis = await analyzeImage(editFirstFrame().linear(0));

    expect(analysis).toEqual({ board: null, player: null, brightness: 0 });
  });

  it('holds no board when a plain 5x7 chessboard takes its place', async () => {
    const squares = Array.from({ length: 18 }, (_, index) => {
      const [column, row] = [(2 * index) % 5, Math.floor((2 * index) / 5)];
      return `<rect x="${210 + 48 * column}" y="${510 + 48 * row}" width="48" height="48"/>`;
    });
    const paper = '<rect x="160" y="420" width="330" height="520" fill="white"/>';

    const { board } = await analyzeImage(
      editFirstFrame().composite(drawSvg(paper + squares.join('')))
    );

    expect(board).toBeNull();
  });
});

describe('a board that was just detected', () => {
  let state: TrackerState;

  beforeAll(async () => {
    const frame = resizeFrame(frames[0]);
    ({ state } = await analyzeFrameAsync(frame, runners, INITIAL_TRACKER_STATE));
  });

  it.each([
    ['two rows are', 760],
    ['a third is', 740],
    ['half is', 670],
    ['three quarters are', 570],
  ])('is covered when %s hidden', async (_, top) => {
    const { board } = await analyzeImage(coverBoardBelow(top), state);

    expect(board?.issue).toBe('covered');
  });

  it('is lost when it leaves the frame', async () => {
    const image = editFirstFrame()
      .extract({ left: 480, top: 0, width: 600, height: 1920 })
      .extend({ right: 480, background: 'gray' });

    const { board } = await analyzeImage(image, state);

    expect(board).toBeNull();
  });
});

describe('a photo', () => {
  it.each([
    [0, ([x, y]: number[]) => [x, y]],
    [90, ([x, y]: number[]) => [1920 - y, x]],
    [180, ([x, y]: number[]) => [1080 - x, 1920 - y]],
  ])(
    'yields the corners in printed order when turned %d°',
    async (angle, rotatePoint) => {
      const photo = await editFirstFrame().rotate(angle).jpeg().toBuffer();

      const boardCorners = await detectBoard(photo, runners);

      expect(measureMaxError(boardCorners, BOARD_CORNERS.map(rotatePoint))).toBeLessThan(
        10
      );
    }
  );

  it('is read in its EXIF orientation', async () => {
    const photo = await editFirstFrame()
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const boardCorners = await detectBoard(photo, runners);

    expect(measureMaxError(boardCorners, BOARD_CORNERS)).toBeLessThan(10);
  });

  it('yields the shoulders in its own pixels when grey and larger than 1080p', async () => {
    const photo = await editFirstFrame()
      .resize(2160)
      .toColourspace('b-w')
      .jpeg()
      .toBuffer();

    const player = await detectPlayer(photo, runners);

    const expected = [
      [720, 1980],
      [1580, 1940],
    ];
    expect(measureMaxError(player!.shoulders, expected)).toBeLessThan(160);
  });
});
