import { EM, PADDING, type Layout, type Pen } from "./layout";

const RADIUS = 0.3 * EM;

interface Band {
  left: number;
  right: number;
  top: number;
  bottom: number;
}
type Corner = [x: number, y: number];

/** One band for each line, in stacks that empty lines part. */
function stacksOf({ lines, lineHeight }: Layout): Band[][] {
  const stacks: Band[][] = [[]];
  for (const { text, left, width, middle } of lines) {
    if (!text) stacks.push([]);
    else
      stacks.at(-1)?.push({
        left: left - PADDING.x,
        right: left + width + PADDING.x,
        top: middle - lineHeight / 2 - PADDING.y,
        bottom: middle + lineHeight / 2 + PADDING.y,
      });
  }
  return stacks.filter((stack) => stack.length > 0);
}

/** Down one side of a stack. `reaches` grow outwards. */
function sideOf(stack: Band[], reaches: number[]): Corner[] {
  // A step too small for two round corners would look like a flaw.
  const even = (index: number, other: number): void => {
    const [own, next] = [reaches[index]!, reaches[other]!];
    if (Math.abs(own - next) < 2 * RADIUS) reaches[index] = Math.max(own, next);
  };
  for (let i = 1; i < stack.length; i++) even(i, i - 1);
  for (let i = stack.length - 2; i >= 0; i--) even(i, i + 1);

  const corners: Corner[] = [[reaches[0]!, stack[0]!.top]];
  for (let i = 1; i < stack.length; i++) {
    const [above, below] = [reaches[i - 1]!, reaches[i]!];
    const y = above > below ? stack[i - 1]!.bottom : stack[i]!.top;
    if (above !== below) corners.push([above, y], [below, y]);
  }
  return [...corners, [reaches.at(-1)!, stack.at(-1)!.bottom]];
}

function traceRounded(pen: Pen, corners: Corner[]): void {
  const at = (index: number): Corner => corners.at(index % corners.length)!;
  const side = (index: number): number =>
    Math.hypot(
      at(index)[0] - at(index + 1)[0],
      at(index)[1] - at(index + 1)[1],
    );
  pen.moveTo((at(-1)[0] + at(0)[0]) / 2, (at(-1)[1] + at(0)[1]) / 2);
  corners.forEach((corner, index) => {
    const radius = Math.min(RADIUS, side(index - 1) / 2, side(index) / 2);
    pen.arcTo(...corner, ...at(index + 1), radius);
  });
  pen.closePath();
}

/** Fills a shape that hugs every line, round at inner and outer corners. */
export function fillBacking(pen: Pen, layout: Layout): void {
  pen.beginPath();
  for (const stack of stacksOf(layout)) {
    const right = sideOf(
      stack,
      stack.map((band) => band.right),
    );
    const left = sideOf(
      stack,
      stack.map((band) => -band.left),
    );
    traceRounded(pen, [
      ...right,
      ...left.reverse().map(([x, y]): Corner => [-x, y]),
    ]);
  }
  pen.fill();
}
