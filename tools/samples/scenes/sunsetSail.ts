import {
  at,
  band,
  disc,
  faded,
  glow,
  gradient,
  HEIGHT,
  line,
  noise,
  scatter,
  shape,
  times,
  type Pen,
  type Scene,
} from "../paint";
import { clouds, crags, flock, land } from "../scenery";

const HORIZON = 590;
const SWELLS = 15;

function swell(pen: Pen, seconds: number, row: number): void {
  const near = (row / SWELLS) ** 1.9;
  const level = HORIZON + near * (HEIGHT - HORIZON);
  const size = 0.08 + near;
  const crest = (x: number): number =>
    level +
    size *
      (15 * Math.sin(x / (95 * size + 14) + seconds * 1.9 + row * 2.4) +
        10 * noise(x / (170 * size) - seconds * 0.6, row));
  const hue = 335 - 105 * near ** 0.6;
  const shades = [
    `hsl(${hue} 68% ${62 - 26 * near ** 0.6}%)`,
    `hsl(${hue - 22} 62% ${44 - 28 * near ** 0.6}%)`,
  ];
  land(pen, crest, gradient(pen, level - 20 * size, level + 55 * size, shades));
  scatter(7, row, (random) => {
    const x = (random() + random() - 1) * (130 + 220 * near);
    const shine = Math.sin(seconds * 3 + random() * 7) * 0.5 + 0.5;
    const [step, below] = [
      (2.5 + 9 * size) * (0.4 + shine),
      random() * 16 * size,
    ];
    const glint = times(9, (i): [number, number] => [
      x + (i - 4) * step,
      crest(x + (i - 4) * step) + below + 2,
    ]);
    line(pen, glint, faded("#ffe3a1", shine), 1.5 + 4 * size);
  });
}

function yacht(pen: Pen): void {
  shape(
    pen,
    "M-2 -255Q-30 -110 -98 -32L-2 -26Z",
    gradient(pen, -255, 0, ["#5b2470", "#2a1352"]),
  );
  shape(
    pen,
    "M6 -235Q85 -130 96 -28Q50 -42 8 -28Z",
    gradient(pen, -235, 0, ["#c2366f", "#5b1f69"]),
  );
  shape(pen, "M-108 -18L116 -22Q96 18 66 26L-88 26Z", "#1c0f3d");
  line(
    pen,
    [
      [2, -268],
      [2, 0],
    ],
    "#1c0f3d",
    4,
  );
}

export const sunsetSail: Scene = (pen, seconds) => {
  band(pen, 0, HORIZON + 10, [
    "#35207f",
    "#9b3591",
    "#f65f72",
    "#ff9f5a",
    "#ffd98a",
  ]);
  glow(pen, [0, 490], 620, "#ffd37a", 0.85);
  disc(
    pen,
    [0, 490 + seconds * 4],
    135,
    gradient(pen, 350, HORIZON, ["#fffbe0", "#ffe08a"]),
  );
  clouds(pen, seconds * 22, 90, 430, "#ffc2a8");
  land(
    pen,
    (x) => HORIZON + 40 - Math.min(190, Math.abs(x) * 0.24) * crags(x / 240, 2),
    "#a23f86",
  );
  flock(pen, [120 - seconds * 45, 230], seconds, "#3d1659");
  times(SWELLS, (row) => {
    swell(pen, seconds, row);
    if (row !== 8) return;
    at(
      pen,
      [-170 + seconds * 52, 722 + 6 * Math.sin(seconds * 1.9)],
      1.15,
      () => yacht(pen),
      0.06 * Math.sin(seconds * 1.9 + 1),
    );
  });
};
