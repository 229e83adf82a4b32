import { halve, valueAt, type Grid } from "./grid";

/**
 * Where the scenery was a moment ago, as an affine map: the shift at the centre
 * and its change along x and y, first sideways and then down. The unit is the
 * picture's longer side.
 */
export type CameraMove = number[];

const TERMS = 6;
/** The widest shift that is searched for, as a share of the longer side. */
const WIDEST_SHIFT = 0.2;
/** Cells that differ by more than this are the subject, and count less. */
const OUTLIER_LEVELS = 8;

/** Fits the movement that explains most of the picture, from coarse to fine. */
export function findCameraMove(before: Grid, now: Grid): CameraMove {
  const half = [halve(before), halve(now)] as const;
  const quarter = [halve(half[0]), halve(half[1])] as const;
  let move = searchShift(...quarter);
  for (let i = 0; i < 3; i++) move = refine(...quarter, move);
  for (let i = 0; i < 3; i++) move = refine(...half, move);
  return move;
}

/** `before`, moved to lie over the present picture. NaN where it saw nothing. */
export function followCamera(before: Grid, move: CameraMove): Float32Array {
  const { width, height } = before;
  const [dx = 0, xx = 0, xy = 0, dy = 0, yx = 0, yy = 0] = move;
  const side = Math.max(width, height);
  const moved = new Float32Array(width * height);
  for (let y = 0, at = 0; y < height; y++)
    for (let x = 0; x < width; x++) {
      const across = x - (width - 1) / 2;
      const down = y - (height - 1) / 2;
      moved[at++] = valueAt(
        before,
        x + dx * side + xx * across + xy * down,
        y + dy * side + yx * across + yy * down,
      );
    }
  return moved;
}

function searchShift(before: Grid, now: Grid): CameraMove {
  const { width, height } = now;
  const side = Math.max(width, height);
  const [reachX, reachY] = [width, height].map((cells) =>
    Math.floor(Math.min(WIDEST_SHIFT * side, cells / 4)),
  ) as [number, number];
  let best = { cost: Infinity, dx: 0, dy: 0 };
  for (let dy = -reachY; dy <= reachY; dy++)
    for (let dx = -reachX; dx <= reachX; dx++) {
      let sum = 0;
      for (let y = Math.max(0, -dy); y < height - Math.max(0, dy); y++)
        for (let x = Math.max(0, -dx); x < width - Math.max(0, dx); x++) {
          const was = before.values[(y + dy) * width + x + dx]!;
          const miss = Math.abs(was - now.values[y * width + x]!);
          sum += Math.min(miss, 2 * OUTLIER_LEVELS);
        }
      const cells = (width - Math.abs(dx)) * (height - Math.abs(dy));
      // Where the scenery is blank, the camera is taken to stand still.
      const cost = sum / cells + 0.3 * Math.hypot(dx, dy);
      if (cost < best.cost) best = { cost, dx, dy };
    }
  return [best.dx / side, 0, 0, best.dy / side, 0, 0];
}

/** One Gauss-Newton step. */
function refine(
  before: Grid,
  { width, height, values }: Grid,
  move: CameraMove,
): CameraMove {
  const side = Math.max(width, height);
  const expected = followCamera(before, move);
  const terms = new Array<number>(TERMS + 1).fill(0);
  const rows = terms.slice(1).map(() => [...terms]);
  for (let y = 1; y < height - 1; y++)
    for (let x = 1; x < width - 1; x++) {
      const at = y * width + x;
      const miss = values[at]! - expected[at]!;
      const slopeX = (values[at + 1]! - values[at - 1]!) / 2;
      const slopeY = (values[at + width]! - values[at - width]!) / 2;
      const steepness = slopeX * slopeX + slopeY * slopeY;
      if (Number.isNaN(miss) || steepness < 1) continue;
      terms[0] = slopeX * side;
      terms[1] = slopeX * (x - (width - 1) / 2);
      terms[2] = slopeX * (y - (height - 1) / 2);
      terms[3] = slopeY * side;
      terms[4] = slopeY * (x - (width - 1) / 2);
      terms[5] = slopeY * (y - (height - 1) / 2);
      terms[6] = miss;
      // Each cell has one vote, so a bold subject cannot outvote faint scenery.
      const weight = 1 / (OUTLIER_LEVELS ** 2 + steepness + 4 * miss * miss);
      for (let i = 0; i < TERMS; i++) {
        const row = rows[i]!;
        const factor = weight * terms[i]!;
        for (let j = i; j <= TERMS; j++) row[j]! += factor * terms[j]!;
      }
    }
  rows.forEach((row, i) => {
    for (let j = 0; j < i; j++) row[j] = rows[j]![i]!;
    // Damping keeps a blank picture solvable.
    row[i]! += 0.1 * side * side;
  });
  return solve(rows).map((change, i) => move[i]! + change);
}

/** Gauss-Jordan on a positive definite system; each row ends in its constant. */
function solve(rows: number[][]): number[] {
  rows.forEach((pivot, i) => {
    for (const row of rows) {
      if (row === pivot) continue;
      const factor = row[i]! / pivot[i]!;
      for (let j = i; j < row.length; j++) row[j]! -= factor * pivot[j]!;
    }
  });
  return rows.map((row, i) => row[rows.length]! / row[i]!);
}
