import type { UploadAddress } from '../api/uploads';
import type { PassNumber, RecordedPass, ScanSession } from '../domain/scanSession';
import type { UploadPart } from '../domain/upload';
import type { Runtime } from '../runtime/createRuntime';
import { partSaved, selectUploadPart } from '../store/uploadsSlice';
import { runAbortable, sleep, throwIfAborted } from './abort';
import { MAX_CHUNK_BYTES } from './chunkSize';
import type { Activity, PassUploadProgress, UploadProgress } from './status';
import { ThroughputMeter } from './ThroughputMeter';

/** The state that the steps of one upload share. Once aborted, it saves and reports nothing. */
export class UploadJob {
  /** Consecutive attempts in which the server acknowledged no new byte. */
  failureCount = 0;
  chunkBytes = MAX_CHUNK_BYTES;
  readonly signal: AbortSignal;

  private readonly controller = new AbortController();
  private readonly meter = new ThroughputMeter();
  private backoffController: AbortController | null = null;
  private activity: Activity;
  private passes: Record<PassNumber, PassUploadProgress>;

  constructor(
    readonly runtime: Runtime,
    readonly session: ScanSession,
    private readonly onProgress: (progress: UploadProgress) => void
  ) {
    this.signal = this.controller.signal;
    this.passes = { 1: this.readPassProgress(1), 2: this.readPassProgress(2) };
    this.activity = this.findPart(1)
      ? { phase: 'sending', passNumber: 1, bytesPerSecond: null }
      : { phase: 'compressing' };
  }

  abort(): void {
    this.controller.abort();
  }

  /** Waits before a retry, until `endBackoff` or an abort at the latest. */
  waitForRetry(durationMs: number): Promise<void> {
    return runAbortable(this.signal, (controller) => {
      this.backoffController = controller;
      return sleep(durationMs, controller.signal);
    });
  }

  endBackoff(): void {
    this.backoffController?.abort();
  }

  getRecording(passNumber: PassNumber): RecordedPass {
    return requireValue(this.session.passes[passNumber], 'recording', passNumber);
  }

  findPart(passNumber: PassNumber): UploadPart | undefined {
    const state = this.runtime.store.getState();
    return selectUploadPart(state, this.session.orderId, passNumber);
  }

  getPart(passNumber: PassNumber): UploadPart {
    return requireValue(this.findPart(passNumber), 'part', passNumber);
  }

  getAddress(passNumber: PassNumber): UploadAddress {
    const { remoteFileId } = this.getPart(passNumber);
    return {
      order_id: this.session.orderId,
      remote_file_id: requireValue(remoteFileId, 'remoteFileId', passNumber),
    };
  }

  savePart(passNumber: PassNumber, part: UploadPart): void {
    throwIfAborted(this.signal);
    const { orderId } = this.session;
    this.runtime.store.dispatch(partSaved({ orderId, passNumber, part }));
    this.reportPass(passNumber, this.readPassProgress(passNumber));
  }

  getProgress(): UploadProgress {
    return { ...this.activity, passes: this.passes };
  }

  reportActivity(activity: Activity): void {
    this.activity = activity;
    this.meter.reset();
    this.publishProgress();
  }

  reportPass(passNumber: PassNumber, pass: PassUploadProgress): void {
    this.passes = { ...this.passes, [passNumber]: pass };
    this.publishProgress();
  }

  /** `bytesSent` includes the bytes in flight, which are shown but not saved. */
  reportSending(passNumber: PassNumber, bytesSent: number): void {
    const earlierBytes = passNumber === 2 ? this.getPart(1).bytesTotal : 0;
    const bytesPerSecond = this.meter.addSample(Date.now(), earlierBytes + bytesSent);
    this.activity = { phase: 'sending', passNumber, bytesPerSecond };
    const { bytesTotal } = this.getPart(passNumber);
    this.reportPass(passNumber, { stage: 'compressed', bytesSent, bytesTotal });
  }

  private readPassProgress(passNumber: PassNumber): PassUploadProgress {
    const part = this.findPart(passNumber);
    return part
      ? { stage: 'compressed', bytesSent: part.bytesSent, bytesTotal: part.bytesTotal }
      : { stage: 'queued' };
  }

  private publishProgress(): void {
    if (!this.signal.aborted) {
      this.onProgress(this.getProgress());
    }
  }
}

function requireValue<Value>(
  value: Value | null | undefined,
  name: string,
  passNumber: PassNumber
): Value {
  if (value === null || value === undefined) {
    throw new Error(`The upload has no ${name} for passNumber=${passNumber}`);
  }
  return value;
}
