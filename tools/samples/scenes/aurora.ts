import {
  asLight,
  at,
  band,
  EDGE,
  glow,
  gradient,
  noise,
  shape,
  type Pen,
  type Scene,
} from "../paint";
import { crags, land, pine, pines, reflect, stars } from "../scenery";

const SHORE = 740;
const RAYS = [
  "#7a2cff00",
  "#8a35ff30",
  "#5a6cff48",
  "#1fd8c078",
  "#3dff9fe0",
  "#3dff9f00",
];

function curtain(pen: Pen, seconds: number, hem: number, seed: number): void {
  pen.fillStyle = gradient(pen, -1, 0.2, RAYS);
  for (let along = -EDGE / 2; along < EDGE / 2; along += 1.5) {
    const fold = along / 75 + seconds * 0.9 + seed;
    const x = along + 48 * Math.sin(fold);
    const y =
      hem -
      along * 0.34 +
      42 * Math.cos(fold) +
      40 * noise(along / 170 - seconds * 0.3, seed);
    const shimmer = noise(along / 13 + seconds * 1.6, seed + 1);
    pen.globalAlpha = 0.15 + 0.06 * shimmer;
    at(
      pen,
      [x, y],
      250 + 30 * shimmer,
      () => pen.fillRect(-0.012, -1, 0.024, 1.2),
      0.06,
    );
  }
}

export const aurora: Scene = (pen, seconds) => {
  band(pen, 0, SHORE + 2, ["#0a0f3a", "#14205e", "#0f4f78", "#2fb5a5"]);
  stars(pen, seconds, SHORE);
  asLight(pen, () => {
    curtain(pen, seconds, 270, 2);
    curtain(pen, seconds * 1.2, 460, 5);
  });
  const far = (x: number): number =>
    SHORE + 30 - 250 * crags((x + seconds * 4) / 260, 4);
  land(
    pen,
    far,
    gradient(pen, 520, SHORE, ["#d8fff4", "#3f87ad", "#16406e"]),
    SHORE,
  );
  const near = (x: number): number =>
    SHORE + 30 - 130 * crags((x + seconds * 8) / 200, 9);
  land(pen, near, gradient(pen, 620, SHORE, ["#1a3f73", "#0b1c42"]), SHORE);
  pines(pen, 240, 42, () => SHORE - 3, "#06112b");
  reflect(pen, SHORE, seconds, ["#0a1a4040", "#0a143880"]);
  at(pen, [-seconds * 12, 0], 1, () => {
    land(pen, (x) => 935 - 30 * Math.sin(x / 190), "#050b1f");
    pine(pen, [275, 915], 330, "#050b1f");
    pine(pen, [205, 915], 210, "#050b1f");
    pine(pen, [-235, 965], 190, "#050b1f");
    glow(pen, [70, 905], 170, "#ff9a3c", 0.6 + 0.08 * noise(seconds * 5, 1));
    shape(pen, "M10 932L62 858L112 862L148 928Z", "#f97a2b");
    shape(pen, "M10 932L62 858L102 934Z", "#ffc15e");
    shape(pen, "M44 933L62 880L76 934Z", "#fff4c9");
  });
};
