import { FRAME_HEIGHT, FRAME_WIDTH, type FrameAnalysis } from '../../../src/detection';
import type { CameraSample, RecordingOptions } from '../../../src/services/camera';
import type { BrowserAnalyzer } from '../../detection/browserAnalyzer';
import type { StandInContext } from '../context';
import { remuxClip } from './remuxClip';
import { drawScene, SCENES } from './scenes';
import { faultSwitch, rotationSwitch, sceneSwitch, speedSwitch } from './switches';

const POLL_INTERVAL_MS = 100;
/** The player tracker needs several runs to settle. After that a still picture reuses its result. */
const MAX_RUNS_PER_PICTURE = 12;
const ROTATION_FACTORS = { normal: 1, 'too fast': 3, 'wrong way': -1 };

export interface Clip {
  file: Blob;
  /** How fast the clip's camera turns; null when that is unknown. */
  rotationDegPerS: number | null;
}

function waitForPoll(minDelayMs = 0): Promise<void> {
  const delayMs = Math.max(POLL_INTERVAL_MS, minDelayMs);
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** A camera whose picture is a video element: still until a recording plays it. */
export class ClipCamera {
  private readonly canvas = new OffscreenCanvas(FRAME_WIDTH, FRAME_HEIGHT);
  private readonly context = this.canvas.getContext('2d', { willReadFrequently: true })!;
  /** Null while a clip is loading. */
  private clip: Clip | null = null;
  private sampleCount = 0;
  private latest: {
    pictureId: string;
    runCount: number;
    analysis: FrameAnalysis;
  } | null = null;
  private clock = { timestampS: 0, videoTimeS: 0, wallTimeMs: performance.now() };
  private headingDeg = 0;

  constructor(
    private readonly video: HTMLVideoElement,
    private readonly analyze: BrowserAnalyzer,
    private readonly standIn: StandInContext
  ) {}

  /** Shows the clip's first frame. */
  async loadClip(clip: Clip): Promise<void> {
    const { video } = this;
    URL.revokeObjectURL(video.src);
    video.src = URL.createObjectURL(clip.file);
    this.clip = null;
    this.clock.videoTimeS = 0;
    await new Promise((resolve, reject) => {
      // Until a frame has been presented, drawImage draws nothing, even after `loadeddata`.
      video.requestVideoFrameCallback(resolve);
      video.onerror = () =>
        reject(new Error(`Cannot play the clip: ${video.error?.message}`));
    });
    this.clip = clip;
  }

  /** Calls `onSample` until `signal` is aborted, using at most half of the main thread. */
  async streamSamples(
    signal: AbortSignal,
    onSample: (sample: CameraSample) => void
  ): Promise<void> {
    while (!signal.aborted) {
      const startMs = performance.now();
      if (this.clip) {
        const timestampS = this.advanceClock();
        const headingDeg = this.readHeading();
        onSample({ timestampS, headingDeg, analysis: await this.analyzePicture() });
        this.sampleCount += 1;
      }
      await waitForPoll(performance.now() - startMs);
    }
  }

  async recordClip(clip: Clip, options: RecordingOptions): Promise<number> {
    const { blobs, switches } = this.standIn;
    await this.loadClip(clip);
    options.onStarted();
    // The first sample marks the start of the arc, so playback waits for it.
    const { sampleCount } = this;
    while (this.sampleCount === sampleCount && !options.stopSignal.aborted) {
      await waitForPoll();
    }
    const startS = this.clock.timestampS;
    this.video.playbackRate = Number(switches.get(speedSwitch));
    await this.video.play();

    let elapsedS = 0;
    while (!options.stopSignal.aborted && elapsedS < options.maxDurationS) {
      await waitForPoll();
      elapsedS = this.advanceClock() - startS;
      if (switches.get(faultSwitch) === 'recorder error') {
        this.video.pause();
        throw new Error('The recorder failed: cameraFault=recorder error');
      }
    }
    this.video.pause();

    const recording = await remuxClip(
      clip.file,
      Math.min(elapsedS, options.maxDurationS)
    );
    await blobs.set(options.path, recording.file);
    return recording.durationS;
  }

  /** Time follows the video while it plays, and the wall clock while its picture is still. */
  private advanceClock(): number {
    const { video, clock } = this;
    const wallTimeMs = performance.now();
    const playedS = video.currentTime - clock.videoTimeS;
    const isStill = video.paused && playedS === 0;
    const timestampS =
      clock.timestampS + (isStill ? (wallTimeMs - clock.wallTimeMs) / 1000 : playedS);
    this.clock = { timestampS, videoTimeS: video.currentTime, wallTimeMs };

    const rotation = this.standIn.switches.get(rotationSwitch);
    if (rotation !== 'missing') {
      this.headingDeg +=
        playedS * (this.clip?.rotationDegPerS ?? 0) * ROTATION_FACTORS[rotation];
    }
    return timestampS;
  }

  private readHeading(): number | null {
    const isMissing = this.standIn.switches.get(rotationSwitch) === 'missing';
    return isMissing || this.clip?.rotationDegPerS === null ? null : this.headingDeg;
  }

  private async analyzePicture(): Promise<FrameAnalysis> {
    const { video, latest } = this;
    const sceneName = this.standIn.switches.get(sceneSwitch);
    const pictureId = `${video.src} ${video.currentTime} ${sceneName}`;
    const runCount = latest?.pictureId === pictureId ? latest.runCount : 0;
    if (latest && runCount >= MAX_RUNS_PER_PICTURE) {
      return latest.analysis;
    }
    drawScene(this.context, video, SCENES[sceneName]);
    const analysis = await this.analyze(this.canvas);
    this.latest = { pictureId, runCount: runCount + 1, analysis };
    return analysis;
  }
}
