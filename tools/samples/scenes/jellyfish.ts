import {
  asLight,
  at,
  band,
  disc,
  faded,
  glow,
  gradient,
  HEIGHT,
  line,
  noise,
  polygon,
  scatter,
  shape,
  times,
  wrap,
  type Pen,
  type Point,
  type Scene,
} from "../paint";
import { land } from "../scenery";

function strand(
  root: number,
  length: number,
  phase: number,
  sway: number,
): Point[] {
  return times(44, (i): Point => {
    const along = i / 43;
    return [
      root * (1 - 0.35 * Math.sin(along * 2.4)) +
        sway * along ** 0.7 * Math.sin(along * 8 - phase),
      along * length,
    ];
  });
}

function jelly(pen: Pen, phase: number, colour: string): void {
  const half = 100 + 13 * Math.sin(phase);
  const top = -112 + 12 * Math.sin(phase);
  glow(pen, [0, -20], 280, colour, 0.5);
  times(13, (i) => {
    const length = 330 + 70 * noise(i, 3);
    line(
      pen,
      strand(((i - 6) / 6.4) * half, length, phase + i * 0.35, 20),
      gradient(pen, 0, length, [faded("#ffe9fb", 0.8), faded(colour, 0)]),
      1.7,
    );
  });
  times(4, (i) => {
    const arm = strand((i - 1.5) * 20, 290, phase + i * 1.3, 24);
    const frill = (side: number): Point[] =>
      arm.map(([x, y], k) => [
        x + side * (1 - k / 44) * (11 + 4 * Math.sin(k * 1.1 + side)),
        y,
      ]);
    polygon(
      pen,
      [...frill(1), ...frill(-1).reverse()],
      gradient(pen, 0, 290, [faded("#ffd9f2", 0.8), faded(colour, 0.45)]),
    );
  });
  const dome = (width: number): string =>
    `M${-width} 0C${-width * 1.08} ${top * 1.33} ${width * 1.08} ${top * 1.33} ${width} 0`;
  const hem = times(8, () => `q${-half / 8} 20 ${-half / 4} 0`).join("");
  shape(
    pen,
    dome(half) + hem,
    gradient(pen, top, 12, [
      "#fff2fcf0",
      faded(colour, 0.9),
      faded(colour, 0.75),
    ]),
  );
  for (const share of [0.75, 0.5, 0.25])
    shape(pen, dome(half * share), "#ffffff1c");
  asLight(pen, () => glow(pen, [0, -38], 80, "#ffb36b", 0.7));
}

export const jellyfish: Scene = (pen, seconds) => {
  band(pen, 0, HEIGHT, ["#1fc4dd", "#0a72bd", "#123a94", "#120f52"]);
  scatter(9, 5, (random, index) => {
    const foot =
      (index - 5) * 130 + 50 * Math.sin(seconds * 0.7 + random() * 6);
    polygon(
      pen,
      [
        [140, -260],
        [foot, 900],
        [foot + 40 + random() * 70, 900],
      ],
      gradient(pen, 0, 850, ["#d5ffff30", "#d5ffff00"]),
    );
  });
  land(pen, (x) => 930 + 50 * noise(x / 130, 6), "#0d0b40");
  scatter(26, 8, (random, index) =>
    at(
      pen,
      [(index - 13) * 24, HEIGHT],
      1,
      () =>
        line(
          pen,
          strand(0, 60 + random() * 170, seconds * 1.5 + index, 11),
          "#090833",
          7,
        ),
      Math.PI,
    ),
  );
  scatter(5, 14, (random, index) => {
    const phase = seconds * 3 + random() * 6;
    const place: Point = [
      (index % 2 ? 1 : -1) * (140 + random() * 80),
      170 + index * 165 - seconds * 20,
    ];
    at(
      pen,
      place,
      0.28 + random() * 0.2,
      () => jelly(pen, phase, index % 2 ? "#8f8bff" : "#5ff0e6"),
      random() * 0.6 - 0.2,
    );
  });
  const phase = seconds * 3.4;
  at(
    pen,
    [-10 + seconds * 12, 480 - seconds * 40 + 12 * Math.sin(phase - 1)],
    1.35,
    () => jelly(pen, phase, "#ff5fb8"),
    0.2 + 0.06 * Math.sin(seconds),
  );
  scatter(46, 2, (random) => {
    const size = 1 + random() ** 3 * 6;
    const y = wrap(random() * HEIGHT - seconds * (25 + size * 16), HEIGHT);
    disc(
      pen,
      [random() * 600 - 300 + 6 * Math.sin(y / 40), y],
      size,
      "#dcffff66",
    );
  });
};
