import {
  band,
  disc,
  faded,
  glow,
  line,
  scatter,
  times,
  TURN,
  type Pen,
  type Point,
  type Scene,
} from "../paint";
import { reflect, stars, towers } from "../scenery";

const SHORE = 790;
const COLOURS = ["#ffc247", "#ff4f9a", "#45d9ff", "#ff7a3d", "#b98bff"];
const BURNS_SEC = 1.9;
const CLIMBS_SEC = 0.7;

function burst(
  pen: Pen,
  [x, y]: Point,
  age: number,
  reach: number,
  colour: string,
): void {
  const life = 1 - (age / BURNS_SEC) ** 2;
  glow(pen, [x, y], reach * 2, colour, 0.6 * Math.exp(-age * 1.6));
  scatter(72, reach, (random, index) => {
    const angle = (index / 72) * TURN + random() * 0.08;
    const speed =
      reach * [1, 0.74, 0.45][index % 3]! * (0.92 + 0.16 * random());
    const trail = times(6, (step): Point => {
      const then = Math.max(0, age - step * 0.1);
      const out = speed * (1 - Math.exp(-then * 2.8));
      return [
        x + out * Math.cos(angle),
        y + out * Math.sin(angle) + 20 * then * then,
      ];
    });
    line(pen, trail, faded(colour, 0.7 * life), 2.8);
    line(pen, trail.slice(0, 3), faded(colour, life), 4);
    disc(pen, trail[0]!, 2, faded("#ffffff", life));
  });
}

export const fireworks: Scene = (pen, seconds) => {
  band(pen, 0, SHORE + 2, ["#080b33", "#111552", "#33207a", "#d9587f"]);
  stars(pen, seconds, 500);
  scatter(13, 21, (random, index) => {
    const age = seconds + 1.2 - index * 0.52;
    const x = (index % 2 ? 1 : -1) * (30 + random() * 110);
    const y = 190 + (index % 3) * 135 + random() * 30;
    if (age >= 0 && age < BURNS_SEC) {
      burst(
        pen,
        [x, y],
        age,
        170 + Math.round(random() * 90),
        COLOURS[index % COLOURS.length]!,
      );
    } else if (age < 0 && age > -CLIMBS_SEC) {
      const height = y + (SHORE - y) * (age / CLIMBS_SEC) ** 2;
      line(
        pen,
        [
          [x, height],
          [x, height - age * 90],
        ],
        "#ffd9a0b0",
        2.5,
      );
    }
  });
  towers(pen, SHORE, 210, "#2c1a63", "#c9a2ff");
  towers(pen, SHORE, 130, "#0f0b30", "#ffd98a");
  reflect(pen, SHORE, seconds, ["#140d4540", "#0e104580"]);
};
