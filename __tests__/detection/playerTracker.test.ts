import { createBoardOutput } from '../../dev/detection/syntheticOutputs';
import { type Board, decodeBoard, MIN_BOARD_SCORE } from '../../src/detection/board';
import {
  INITIAL_PLAYER_TRACK,
  SEED_REGIONS,
  selectRegion,
  type PlayerTrack,
  updatePlayerTrack,
} from '../../src/detection/playerTracker';
import type { Pose } from '../../src/detection/pose';

function createPose(x: number, confidence = 0.85): Pose {
  return {
    player: {
      head: { x, y: 0.3 },
      shoulders: [
        { x: x - 0.15, y: 0.5 },
        { x: x + 0.15, y: 0.5 },
      ],
    },
    confidence,
    region: { center: { x, y: 0.8 }, size: 1.6 },
  };
}

/** Runs the tracker with a model that finds the person nearest to its region's centre. */
function trackPeople(
  people: Pose[],
  frameCount: number,
  initialTrack = INITIAL_PLAYER_TRACK,
  board: Board | null = null
): PlayerTrack {
  let track = initialTrack;
  for (let index = 0; index < frameCount; index++) {
    const { center } = selectRegion(track);
    const measureOffset = (pose: Pose) => Math.abs(pose.player.head.x - center.x);
    const [nearest] = [...people].sort((a, b) => measureOffset(a) - measureOffset(b));
    track = updatePlayerTrack(track, nearest ?? null, board);
  }
  return track;
}

describe('player tracker', () => {
  it('tries every seed region while nobody is found', () => {
    const regions = SEED_REGIONS.map((_, index) => selectRegion(trackPeople([], index)));

    expect(regions).toEqual(SEED_REGIONS);
  });

  it('moves the region onto a person whom it has found', () => {
    const track = trackPeople([createPose(0.6)], 8);

    expect(selectRegion(track).center.x).toBeCloseTo(0.6);
  });

  it('keeps the player through a missed frame', () => {
    const tracking = trackPeople([createPose(0.5)], 3);

    const track = trackPeople([], 1, tracking);

    expect(track.pose?.player.head.x).toBe(0.5);
  });

  it('drops a player who has left the frame', () => {
    const tracking = trackPeople([createPose(0.5)], 3);

    const track = trackPeople([], 5, tracking);

    expect(track.pose).toBeNull();
  });

  it('stays on an off-centre player when a clearer helper is at the edge', () => {
    const player = createPose(0.7, 0.6);
    const tracking = trackPeople([player], 3);

    const track = trackPeople([player, createPose(0.15, 0.95)], 30, tracking);

    expect(track.pose?.player).toEqual(player.player);
  });

  it('leaves a helper when the player enters the centre', () => {
    const helper = createPose(0.2, 0.95);
    const tracking = trackPeople([helper], 10);

    const track = trackPeople([helper, createPose(0.55, 0.7)], 6, tracking);

    expect(track.pose?.player.head.x).toBe(0.55);
  });

  it('never takes the person behind the book for the player', () => {
    const board = decodeBoard(createBoardOutput(), MIN_BOARD_SCORE);

    const track = trackPeople([createPose(0.2)], 10, INITIAL_PLAYER_TRACK, board);

    expect(track.pose).toBeNull();
  });
});
