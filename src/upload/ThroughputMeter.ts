const WINDOW_MS = 20_000;
const MIN_SPAN_MS = 2000;

/** Averages the sending rate over a sliding window. */
export class ThroughputMeter {
  private samples: { timeMs: number; byteCount: number }[] = [];

  /** `byteCount` is cumulative. Returns bytes per second, or null while unknown. */
  addSample(timeMs: number, byteCount: number): number | null {
    this.samples = this.samples.filter((sample) => timeMs - sample.timeMs <= WINDOW_MS);
    const [oldest] = this.samples;
    this.samples.push({ timeMs, byteCount });
    if (
      !oldest ||
      timeMs - oldest.timeMs < MIN_SPAN_MS ||
      byteCount <= oldest.byteCount
    ) {
      return null;
    }
    return ((byteCount - oldest.byteCount) * 1000) / (timeMs - oldest.timeMs);
  }

  reset(): void {
    this.samples = [];
  }
}
