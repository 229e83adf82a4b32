import {
  at,
  band,
  disc,
  EDGE,
  faded,
  HEIGHT,
  line,
  noise,
  polygon,
  scatter,
  shape,
  times,
  wrap,
  type Fill,
  type Pen,
  type Point,
} from "./paint";

export function stars(pen: Pen, seconds: number, bottom: number): void {
  scatter(520, 1, (random) => {
    const [x, y] = [(random() * 2 - 1) * EDGE, random() * bottom];
    const twinkle = 0.7 + 0.3 * Math.sin(seconds * 3 + random() * 9);
    disc(
      pen,
      [x, y],
      0.6 + random() ** 5 * 1.8,
      faded("#ffffff", twinkle * (1 - y / bottom)),
    );
  });
}

/** Fills everything below a skyline. */
export function land(
  pen: Pen,
  heightAt: (x: number) => number,
  fill: Fill,
  bottom = HEIGHT,
): void {
  const skyline = times(EDGE / 2 + 1, (i): Point => [
    i * 4 - EDGE,
    heightAt(i * 4 - EDGE),
  ]);
  polygon(pen, [...skyline, [EDGE, bottom], [-EDGE, bottom]], fill);
}

/** From 0 to about 1, with sharp summits. */
export const crags = (x: number, seed: number): number =>
  [1, 2.3, 5.1, 12].reduce(
    (sum, pace) =>
      sum + (0.6 * (1 - Math.abs(noise(x * pace, seed + pace * 10)))) / pace,
    0,
  );

export function pine(pen: Pen, foot: Point, height: number, fill: Fill): void {
  const side = times(9, (tier): Point[] => {
    const y = -0.88 + tier * 0.1;
    return [
      [0.04 + tier * 0.022, y],
      [0.012 + tier * 0.011, y - 0.015],
    ];
  }).flat();
  const right: Point[] = [[0, -1], ...side, [0.015, -0.08], [0.015, 0.1]];
  const left = right.map(([x, y]): Point => [-x, y]).reverse();
  at(pen, foot, height, () => polygon(pen, [...right, ...left], fill));
}

export function pines(
  pen: Pen,
  count: number,
  height: number,
  groundAt: (x: number) => number,
  fill: Fill,
): void {
  scatter(count, height, (random) => {
    const x = (random() * 2 - 1) * EDGE;
    pine(pen, [x, groundAt(x) + 4], height * (0.55 + 0.45 * random()), fill);
  });
}

export function clouds(
  pen: Pen,
  drift: number,
  top: number,
  bottom: number,
  colour: string,
): void {
  scatter(13, top, (random, index) => {
    const x =
      wrap(index * 185 + drift * (0.5 + random()), 2.4 * EDGE) - 1.2 * EDGE;
    const y = top + random() * (bottom - top);
    const length = 70 + random() * 110;
    line(
      pen,
      [
        [x - length, y],
        [x + length, y],
      ],
      faded(colour, 0.35),
      9 + random() * 12,
    );
    line(
      pen,
      [
        [x - length * random(), y - 17],
        [x + length * 1.3 * random(), y - 17],
      ],
      faded(colour, 0.25),
      10,
    );
  });
}

export function flock(
  pen: Pen,
  [x, y]: Point,
  seconds: number,
  colour: string,
): void {
  scatter(6, 3, (random) => {
    const place: Point = [x + random() * 260 - 130, y + random() * 110 - 55];
    const tip = 7 * Math.sin(seconds * 8 + random() * 6) - 3;
    at(pen, place, 0.7 + random() * 0.7, () =>
      shape(
        pen,
        `M-16 ${tip}Q-6 -8 0 0Q6 -8 16 ${tip}Q6 -3 0 4Q-6 -3 -16 ${tip}`,
        colour,
      ),
    );
  });
}

export function towers(
  pen: Pen,
  ground: number,
  tallest: number,
  wall: string,
  lamp: string,
): void {
  scatter(56, tallest, (random, index) => {
    const [x, width] = [index * 36 - EDGE, 26 + random() * 18];
    const height = tallest * (0.25 + 0.75 * random() ** 2);
    pen.fillStyle = wall;
    pen.fillRect(x, ground - height, width, height);
    if (random() > 0.7)
      pen.fillRect(x + width / 2, ground - height - 22, 2, 24);
    for (let y = 8; y < height - 6; y += 10) {
      for (let column = 5; column < width - 6; column += 8) {
        pen.fillStyle = faded(lamp, random() > 0.6 ? random() : 0);
        pen.fillRect(x + column, ground - height + y, 3.5, 4.5);
      }
    }
  });
}

/** Mirrors what stands above `shore` in rippling water below it. */
export function reflect(
  pen: Pen,
  shore: number,
  seconds: number,
  tints: string[],
): void {
  const { width, height } = pen.canvas;
  const above = new OffscreenCanvas(width, height);
  above.getContext("2d")!.drawImage(pen.canvas, 0, 0);
  const firstRow = Math.floor(
    pen.getTransform().transformPoint({ y: shore }).y,
  );
  pen.save();
  pen.resetTransform();
  for (let depth = 0; firstRow + depth < height; depth += 1) {
    const reach = 1 + depth * 0.025;
    const sway = reach * Math.sin(Math.sqrt(depth) * 3.2 - seconds * 2.5);
    const row = Math.max(0, firstRow - 2 - depth * 1.5);
    pen.drawImage(
      above,
      0,
      row,
      width,
      1,
      sway - reach,
      firstRow + depth,
      width + 2 * reach,
      1,
    );
  }
  pen.restore();
  band(pen, shore, HEIGHT, tints);
}
