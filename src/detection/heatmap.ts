import { clamp } from '../domain/clamp';
import type { Point } from './frame';

/** The pose model's heatmap holds logits by row, then column, then landmark. */
export const HEATMAP_SIZE = 64;
export const LANDMARK_COUNT = 39;

/** In cells. From the side, the regressed shoulders fall this far toward the neck. */
const SEARCH_RADIUS = 5;
const WINDOW_RADIUS = 3;
const MIN_PEAK_PROBABILITY = 0.5;

interface Cell {
  column: number;
  row: number;
}

/** Inclusive bounds, in cells. */
type CellWindow = Record<'left' | 'top' | 'right' | 'bottom', number>;

/** Returns the square around center, shifted to lie inside the heatmap. */
function createWindow(center: Cell, radius: number): CellWindow {
  'worklet';
  const maxStart = HEATMAP_SIZE - 1 - 2 * radius;
  const left = clamp(center.column - radius, 0, maxStart);
  const top = clamp(center.row - radius, 0, maxStart);
  return { left, top, right: left + 2 * radius, bottom: top + 2 * radius };
}

function computeSigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}

function findPeak(
  heatmap: Float32Array,
  landmarkIndex: number,
  { left, top, right, bottom }: CellWindow
): { cell: Cell; probability: number } {
  'worklet';
  let cell = { column: left, row: top };
  let maxLogit = -Infinity;
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const logit =
        heatmap[(row * HEATMAP_SIZE + column) * LANDMARK_COUNT + landmarkIndex]!;
      if (logit > maxLogit) {
        maxLogit = logit;
        cell = { column, row };
      }
    }
  }
  return { cell, probability: computeSigmoid(maxLogit) };
}

function computeCentroid(
  heatmap: Float32Array,
  landmarkIndex: number,
  { left, top, right, bottom }: CellWindow
): Point {
  'worklet';
  let weightSum = 0;
  let columnSum = 0;
  let rowSum = 0;
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const weight = computeSigmoid(
        heatmap[(row * HEATMAP_SIZE + column) * LANDMARK_COUNT + landmarkIndex]!
      );
      weightSum += weight;
      columnSum += weight * column;
      rowSum += weight * row;
    }
  }
  return {
    x: columnSum / weightSum / HEATMAP_SIZE,
    y: rowSum / weightSum / HEATMAP_SIZE,
  };
}

/**
 * Moves a regressed landmark, in fractions of the region, to its heatmap's peak nearby,
 * which is more exact. The confidence is the heatmap's support for the regressed point,
 * which tells a person from an object better than the presence score.
 */
export function refineLandmark(
  regressed: Point,
  heatmap: Float32Array,
  landmarkIndex: number
): { point: Point; confidence: number } {
  'worklet';
  const start = {
    column: Math.round(regressed.x * HEATMAP_SIZE),
    row: Math.round(regressed.y * HEATMAP_SIZE),
  };
  const peak = findPeak(heatmap, landmarkIndex, createWindow(start, SEARCH_RADIUS));
  const support = findPeak(heatmap, landmarkIndex, createWindow(start, WINDOW_RADIUS));
  const point =
    peak.probability >= MIN_PEAK_PROBABILITY
      ? computeCentroid(heatmap, landmarkIndex, createWindow(peak.cell, WINDOW_RADIUS))
      : regressed;
  return { point, confidence: support.probability };
}
