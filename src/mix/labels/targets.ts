import type { Size } from "../geometry";
import { clamp } from "../math";
import { distance } from "./gesture";
import { turned, type Box, type Point } from "./placement";

/** All lengths here are in points. */
export const HANDLE_RADIUS = 11;
const THUMB = 44;
const FRAME = { padding: 5, least: 40 };

/** Where each handle sits on the selection frame, from its centre. */
const CORNERS = { remove: [-1, -1], edit: [1, -1], resize: [1, 1] } as const;
export type Handle = keyof typeof CORNERS;

export interface Target {
  id: string;
  box: Box;
}

export interface Hit {
  id: string;
  part: Handle | "body";
}

const atLeast = (box: Box, side: number, padding = 0): Box => ({
  ...box,
  width: Math.max(side, box.width + 2 * padding),
  height: Math.max(side, box.height + 2 * padding),
});

/** The outline that shows a label to be selected. */
export const frameAround = (box: Box): Box =>
  atLeast(box, FRAME.least, FRAME.padding);

/** Handles stay inside the picture, however far the label reaches out of it. */
export function handlesOf(
  box: Box,
  picture: Size,
): (Point & { handle: Handle })[] {
  const { width, height } = frameAround(box);
  const inside = (value: number, length: number): number =>
    clamp(value, HANDLE_RADIUS, length - HANDLE_RADIUS);
  return Object.entries(CORNERS).map(([handle, [across, down]]) => {
    const corner = { x: (across * width) / 2, y: (down * height) / 2 };
    const { x, y } = turned(corner, box.rotation);
    return {
      handle: handle as Handle,
      x: inside(box.x + x, picture.width),
      y: inside(box.y + y, picture.height),
    };
  });
}

function holds(box: Box, point: Point): boolean {
  const offset = { x: point.x - box.x, y: point.y - box.y };
  const { x, y } = turned(offset, -box.rotation);
  return Math.abs(x) <= box.width / 2 && Math.abs(y) <= box.height / 2;
}

/**
 * What a touch means. What is drawn under it wins; failing that, whatever is
 * within a thumb's reach. `targets` run from back to front.
 */
export function hitAt(
  point: Point,
  targets: Target[],
  selectedId: string | null,
  picture: Size,
): Hit | null {
  const selected = targets.find(({ id }) => id === selectedId);
  const handleWithin = (reach: number): Hit | undefined =>
    selected &&
    handlesOf(selected.box, picture)
      .filter((place) => distance(place, point) <= reach)
      .sort((a, b) => distance(a, point) - distance(b, point))
      .map(({ handle }) => ({ id: selected.id, part: handle }))[0];
  const bodyWithin = (side: number): Hit | undefined => {
    const under = targets.filter(({ box }) => holds(atLeast(box, side), point));
    const found =
      selected && under.includes(selected) ? selected : under.at(-1);
    return found && { id: found.id, part: "body" };
  };
  return (
    handleWithin(HANDLE_RADIUS) ??
    bodyWithin(0) ??
    handleWithin(THUMB / 2) ??
    bodyWithin(THUMB) ??
    null
  );
}
