import {
  at,
  band,
  disc,
  glow,
  gradient,
  HEIGHT,
  line,
  noise,
  scatter,
  shape,
  type Pen,
  type Scene,
} from "../paint";
import { clouds, land, pines } from "../scenery";

const CLOTHS = [
  ["#ff4d5e", "#fff3dc"],
  ["#ffb627", "#ff6b35"],
  ["#12b5cb", "#fff3dc"],
  ["#7c3aed", "#ff8fc7"],
];
const HILLS = [
  ["#b9a6e0", "#ffd9c2"],
  ["#7fa8d6", "#d9dcd0"],
  ["#4aa6a6", "#b5dcae"],
  ["#23906f", "#7cc576"],
  ["#0e5f52", "#0a4144"],
];

const envelope = (half: number): string =>
  `M0 -105C${half * 1.25} -105 ${half * 1.3} 10 ${half * 0.6} 72L${half * 0.2} 118H${-half * 0.2}L${-half * 0.6} 72C${-half * 1.3} 10 ${-half * 1.25} -105 0 -105Z`;

function balloon(pen: Pen, cloth: number, seconds: number): void {
  for (const side of [-1, 1])
    line(
      pen,
      [
        [side * 18, 117],
        [side * 11, 146],
      ],
      "#4a2c2a",
      1.4,
    );
  [100, 82, 54, 19].forEach((half, gore) =>
    shape(pen, envelope(half), CLOTHS[cloth % CLOTHS.length]![gore % 2]!),
  );
  const light = pen.createRadialGradient(-40, -45, 10, -20, -20, 150);
  light.addColorStop(0, "#ffffff55");
  light.addColorStop(0.5, "#ffb08000");
  light.addColorStop(1, "#35105f80");
  shape(pen, envelope(100), light);
  glow(pen, [0, 122], 34, "#ffd24a", 0.8 + 0.2 * noise(seconds * 9, cloth));
  shape(pen, "M-14 144h28l-3 22h-22z", "#7a4630");
}

export const balloons: Scene = (pen, seconds) => {
  band(pen, 0, HEIGHT, ["#2f8fe0", "#8ccbf2", "#ffe0bd", "#ffb088", "#ffb088"]);
  glow(pen, [-230, 520], 560, "#fff6d6");
  disc(pen, [-230, 520], 62, "#fffdf2");
  clouds(pen, -seconds * 16, 70, 420, "#ffffff");
  HILLS.forEach((shades, layer) => {
    const level = 620 + layer * 78;
    const pan = seconds * (4 + layer * layer * 3.5);
    const ground = (x: number): number =>
      level +
      52 * noise(x / (230 + layer * 60), layer) +
      9 * noise(x / 80, layer + 9);
    at(pen, [60 - pan / 2, 0], 1, () => {
      land(pen, ground, gradient(pen, level - 50, level + 130, shades));
      if (layer > 1)
        pines(pen, 80 - layer * 12, layer * layer * 7, ground, shades[0]!);
    });
    if (layer > 2) return;
    scatter(6, layer + 11, (random, index) => {
      const x = (index - 2.5) * 310 + random() * 200 - 100 - pan;
      at(
        pen,
        [x, 220 + random() * 400 - seconds * (6 + layer * 7)],
        0.2 + layer * 0.2,
        () => balloon(pen, index + layer, seconds),
      );
    });
  });
  at(
    pen,
    [-40 + seconds * 26, 500 - seconds * 34],
    1.9,
    () => balloon(pen, 0, seconds),
    0.03 * Math.sin(seconds * 1.3),
  );
};
