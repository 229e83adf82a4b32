import {
  asLight,
  at,
  band,
  disc,
  EDGE,
  faded,
  glow,
  gradient,
  HEIGHT,
  line,
  polygon,
  shape,
  times,
  wrap,
  type Pen,
  type Point,
  type Scene,
} from "../paint";
import { stars, towers } from "../scenery";

const HORIZON = 560;
const INK = "#0d0322";

/** Where a spot on the ground shows. At distance 1 it is at the bottom edge. */
const onGround = (x: number, distance: number): Point => [
  x / distance,
  HORIZON + (HEIGHT - HORIZON) / distance,
];

function stripedSun(pen: Pen, seconds: number): void {
  glow(pen, [0, 370], 470, "#ff3d9a", 0.8);
  pen.save();
  pen.beginPath();
  pen.rect(-EDGE, 0, 2 * EDGE, 320);
  times(10, (i) => {
    const step = i - 1 + wrap(seconds * 0.8, 1);
    pen.rect(-EDGE, 320 + step * 26, 2 * EDGE, 25 - step * 2);
  });
  pen.clip();
  disc(
    pen,
    [0, 365],
    190,
    gradient(pen, 175, 540, ["#fff36b", "#ffa03d", "#ff2e93"]),
  );
  pen.restore();
}

function road(pen: Pen, travelled: number): void {
  const lane = (x: number, from = 0.9, to = 60): Point[] => [
    onGround(x, from),
    onGround(x, to),
  ];
  band(pen, HORIZON, HEIGHT, ["#6a1494", "#26084f", "#15053a"]);
  times(41, (i) => line(pen, lane((i - 20) * 150), "#ff3dc880", 1.6));
  times(22, (i) => {
    const distance = 0.9 + (i + 1 - wrap(travelled * 2, 1)) / 2;
    const [, y] = onGround(0, distance);
    line(
      pen,
      [
        [-EDGE, y],
        [EDGE, y],
      ],
      faded("#ff3dc8", 1.6 / distance),
      2,
    );
  });
  polygon(
    pen,
    [...lane(-300), ...lane(300).reverse()],
    gradient(pen, HORIZON, HEIGHT, ["#b02a9c", "#23093f", INK]),
  );
  for (const x of [-300, 300]) {
    line(pen, lane(x), "#2ef2ff40", 12);
    line(pen, lane(x), "#8ffaff", 3.5);
  }
  times(14, (i) => {
    const from = 0.5 + i + 1 - wrap(travelled, 1);
    polygon(
      pen,
      [...lane(-7, from, from + 0.4), ...lane(7, from, from + 0.4).reverse()],
      "#ffe27a",
    );
  });
}

function palm(pen: Pen, lean: number): void {
  shape(pen, `M-16 0Q0 -450 ${lean - 7} -820h14Q22 -450 18 0Z`, INK);
  times(11, (i) =>
    at(pen, [lean, -820], 1, () => {
      pen.scale(i % 2 ? 1 : -1, 1);
      pen.rotate(0.75 - i * 0.19);
      shape(pen, "M0 0Q120 -95 235 35Q120 -35 0 0Z", INK);
    }),
  );
}

function car(pen: Pen): void {
  disc(pen, [0, 6], 135, "#00000090", 0.12);
  shape(pen, "M-104 -20h34v28h-34zM70 -20h34v28h-34z", "#05010f");
  shape(
    pen,
    "M-112 -8L-114 -52L-92 -68L-62 -108H62L92 -68L114 -52L112 -8Z",
    gradient(pen, -108, -8, ["#ffffff", "#b9a4f5", "#3b1d86"]),
  );
  shape(
    pen,
    "M-76 -70L-55 -101H55L76 -70Z",
    gradient(pen, -101, -70, ["#ff6aa8", "#2a0b52"]),
  );
  shape(pen, "M-104 -54h208v22h-208zM-22 -26h44v12h-44z", INK);
  line(
    pen,
    [
      [-95, -43],
      [95, -43],
    ],
    "#ff3b5c",
    7,
  );
  asLight(pen, () =>
    [-72, 72].forEach((x) => glow(pen, [x, -43], 85, "#ff2850", 0.8)),
  );
}

export const neonDrive: Scene = (pen, seconds) => {
  band(pen, 0, HORIZON + 1, ["#12063f", "#3a0f7a", "#a11d9b", "#ff5c8a"]);
  stars(pen, seconds, 420);
  stripedSun(pen, seconds);
  towers(pen, HORIZON, 150, "#43107a", "#ff9be0");
  towers(pen, HORIZON + 1, 85, "#1c0645", "#6ff6ff");
  road(pen, seconds * 2.4);
  times(7, (i) => {
    const distance = 0.6 + (7 - i - wrap(seconds * 1.5, 1)) * 1.6 - 1;
    if (distance < 0.4) return;
    for (const side of [-1, 1]) {
      at(pen, onGround(side * 560, distance), 1.2 / distance, () => {
        pen.globalAlpha = Math.min(1, (10.8 - distance) / 2);
        palm(pen, side * -50);
      });
    }
  });
  at(
    pen,
    [70 * Math.sin(seconds * 1.2), 880 + Math.sin(seconds * 19)],
    1.05,
    () => car(pen),
    0.025 * Math.cos(seconds * 1.2),
  );
};
