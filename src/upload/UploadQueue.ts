import { onlineManager } from '@tanstack/react-query';
import type { ScanSession } from '../domain/scanSession';
import { getRemoteSessionId } from '../domain/upload';
import type { Runtime } from '../runtime/createRuntime';
import { selectScanSession } from '../store/scansSlice';
import { discardScan } from '../store/scanThunks';
import { partDiscarded } from '../store/uploadsSlice';
import { classifyFailure } from './failures';
import { removeUnusedFiles } from './removeUnusedFiles';
import { runUpload } from './runUpload';
import type { UploadStatus } from './status';
import { UploadJob } from './UploadJob';

/**
 * Uploads one order's submitted session. It follows the store: a session that is discarded,
 * replaced or un-submitted is aborted, and one that was interrupted resumes at `start`.
 */
export class UploadQueue {
  private status: UploadStatus = { phase: 'idle' };
  private job: UploadJob | null = null;
  /** Jobs and their clean-ups run in sequence, since they use the same paths. */
  private lastTask: Promise<void> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly runtime: Runtime,
    private readonly orderId: string
  ) {}

  /** Returns the function that stops the queue. Stopping keeps all that a resume needs. */
  start(): () => void {
    const unsubscribeStore = this.runtime.store.subscribe(() => this.followStore());
    const unsubscribeNetwork = onlineManager.subscribe(() => this.job?.endBackoff());
    this.followStore();
    return () => {
      unsubscribeStore();
      unsubscribeNetwork();
      this.replaceJob(null);
    };
  }

  readonly getStatus = (): UploadStatus => this.status;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Ends a backoff, or restarts after a failure. A rejected pass is compressed afresh. */
  retry(): void {
    if (this.status.phase !== 'failed') {
      return this.job?.endBackoff();
    }
    const { failure } = this.status;
    if (failure.kind === 'rejected') {
      const { passNumber } = failure;
      this.runtime.store.dispatch(partDiscarded({ orderId: this.orderId, passNumber }));
    }
    this.replaceJob(this.findSubmittedSession());
  }

  /** Retries failures that backgrounding may have caused, or the player may have fixed. */
  handleForeground(): void {
    const { status } = this;
    if (
      status.phase !== 'failed' ||
      ['compression_failed', 'no_space'].includes(status.failure.kind)
    ) {
      this.retry();
    }
  }

  /** Retries an upload that was refused before the order accepted scans again. */
  handleScanAllowed(): void {
    const { status } = this;
    if (status.phase === 'failed' && status.failure.kind === 'processing_started') {
      this.retry();
    }
  }

  private findSubmittedSession(): ScanSession | null {
    const session = selectScanSession(this.runtime.store.getState(), this.orderId);
    return session?.isSubmitted ? session : null;
  }

  private followStore(): void {
    const session = this.findSubmittedSession();
    const activeId = this.job && getRemoteSessionId(this.job.session);
    if (activeId !== (session && getRemoteSessionId(session))) {
      this.replaceJob(session);
    }
  }

  private replaceJob(session: ScanSession | null): void {
    const previousJob = this.job;
    if (previousJob) {
      previousJob.abort();
      this.enqueueTask(() => removeUnusedFiles(this.runtime, previousJob.session));
    }
    const job =
      session &&
      new UploadJob(this.runtime, session, (progress) => this.setStatus(progress));
    this.job = job;
    this.setStatus(job?.getProgress() ?? { phase: 'idle' });
    if (job) {
      this.enqueueTask(() => this.runJob(job));
    }
  }

  private enqueueTask(task: () => Promise<void>): void {
    const { crashReporter } = this.runtime.services;
    this.lastTask = this.lastTask.then(task).catch(crashReporter.captureError);
  }

  private async runJob(job: UploadJob): Promise<void> {
    try {
      await runUpload(job);
    } catch (error) {
      return this.failJob(job, error);
    }
    if (job === this.job) {
      this.job = null;
      await this.runtime.store
        .dispatch(discardScan(this.orderId))
        .finally(() => this.setStatus({ phase: 'done' }));
    }
  }

  private failJob(job: UploadJob, error: unknown): void {
    if (job === this.job) {
      const failure = classifyFailure(error);
      if (failure.kind === 'unexpected') {
        this.runtime.services.crashReporter.captureError(error);
      }
      this.setStatus({ phase: 'failed', failure });
    }
  }

  private setStatus(status: UploadStatus): void {
    this.status = status;
    this.listeners.forEach((listener) => listener());
  }
}
