import {
  at,
  band,
  disc,
  glow,
  gradient,
  HEIGHT,
  line,
  noise,
  polygon,
  scatter,
  shape,
  times,
  TURN,
  type Pen,
  type Point,
  type Scene,
} from "../paint";
import { clouds, crags, flock, land, pines, reflect, stars } from "../scenery";

export const mountainLake: Scene = (pen) => {
  const shore = 660;
  band(pen, 0, shore + 2, ["#3c6fd1", "#a99be8", "#ffb3b8", "#ffe2b0"]);
  glow(pen, [130, 330], 420, "#fff3d0");
  disc(pen, [130, 330], 48, "#fffdf0");
  clouds(pen, 0, 80, 330, "#ffe6ee");
  const summit = (x: number): number =>
    shore -
    (230 + 220 * Math.exp(-(((x + 70) / 210) ** 2))) * crags(x / 300, 12);
  land(
    pen,
    summit,
    gradient(pen, 230, shore, ["#fff5f5", "#c58fd0", "#6c6cc4", "#e5b3c9"]),
    shore,
  );
  land(
    pen,
    (x) => shore + 20 - 190 * crags(x / 260, 3),
    gradient(pen, 470, shore, ["#44479f", "#8f7fc4"]),
    shore,
  );
  pines(pen, 330, 75, () => shore - 3, "#1d2a5e");
  reflect(pen, shore, 0, ["#2a4a9a30", "#16307a90"]);
  shape(pen, "M-95 822Q0 842 95 822Q70 856 0 856Q-70 856 -95 822Z", "#e8403f");
  shape(pen, "M-16 833l4-34q12-10 22 0l6 34z", "#161d45");
  disc(pen, [0, 783], 10, "#161d45");
  line(
    pen,
    [
      [22, 790],
      [-38, 866],
    ],
    "#161d45",
    3.5,
  );
};

const CAMEL =
  "M-30 0l2-26q-8-10-2-20q10-22 22-16q8-12 18 4q10 10 16 2l4-16q8-6 17 2l-1 5l-9-1q0 26-19 28l4 38h-4l-7-32l-5 32h-4l1-33l-18-1l2 34h-4l-6-26l-3 26z";

export const dunes: Scene = (pen) => {
  band(pen, 0, 620, ["#0f8fa8", "#6fd0c5", "#ffe9b0", "#ffb46b"]);
  glow(pen, [0, 440], 460, "#fff2c2");
  disc(pen, [0, 440], 125, "#fffbe8");
  const shades = [
    ["#f7a866", "#f08a5a"],
    ["#f08a45", "#c9503f"],
    ["#ffb057", "#d9593a"],
    ["#e8703a", "#8f2c40"],
    ["#a8383c", "#4f1a3d"],
  ];
  shades.forEach((shade, layer) => {
    const level = 555 + layer * layer * 13 + layer * 32;
    const crest = (x: number): number =>
      level +
      (14 + layer * 14) * Math.sin(x / (120 + layer * 25) + layer * 2.3);
    land(pen, crest, gradient(pen, level - 50, level + 140, shade));
    if (layer !== 1) return;
    for (const x of [-105, -15, 75])
      at(pen, [x, crest(x) + 3], 1.05, () => shape(pen, CAMEL, "#4f1a3d"));
  });
};

function rings(pen: Pen, from: number): void {
  scatter(14, 4, (random, index) => {
    const reach = 235 + index * 9;
    const arc = times(91, (i): Point => [
      reach * Math.cos(from + (i * TURN) / 180),
      reach * 0.24 * Math.sin(from + (i * TURN) / 180),
    ]);
    line(
      pen,
      arc,
      `hsl(${25 + random() * 20} 95% 82% / ${0.25 + random() * 0.6})`,
      2.6,
    );
  });
}

export const ringedPlanet: Scene = (pen) => {
  band(pen, 0, HEIGHT, ["#0d0a38", "#2f1670", "#8a2b8f", "#ff7a7a"]);
  glow(pen, [-220, 150], 420, "#2f7bff", 0.5);
  stars(pen, 0, 900);
  at(
    pen,
    [0, 370],
    0.92,
    () => {
      glow(pen, [0, 0], 400, "#ff9a7a", 0.7);
      rings(pen, Math.PI);
      disc(
        pen,
        [0, 0],
        180,
        gradient(pen, -180, 180, [
          "#ffe9bd",
          "#ffc48a",
          "#ffe0b0",
          "#ff9a6b",
          "#ffb98a",
          "#e8607a",
          "#b04a8f",
          "#4a2380",
        ]),
      );
      rings(pen, 0);
    },
    -0.38,
  );
  disc(pen, [170, 110], 22, gradient(pen, 88, 132, ["#d9f3ff", "#5a6cd1"]));
  land(
    pen,
    (x) => 900 - 190 * crags(x / 190, 7),
    gradient(pen, 700, 900, ["#5a2185", "#c24a8c"]),
  );
  land(pen, (x) => 990 - 150 * crags(x / 230, 15), "#1a0c3d");
};

export const lighthouse: Scene = (pen) => {
  const horizon = 690;
  band(pen, 0, horizon + 2, ["#12306e", "#2d74b0", "#8fd0cf", "#ffd9a0"]);
  stars(pen, 0, 400);
  clouds(pen, 0, 380, 620, "#ffe9d6");
  const cliff = (x: number): number =>
    600 + (Math.abs(x - 30) / 190) ** 2.4 * 26 + 12 * noise(x / 30, 2);
  land(
    pen,
    (x) => Math.min(horizon, cliff(x)),
    gradient(pen, 590, horizon, ["#1f5a63", "#10264a"]),
    horizon,
  );
  const beam = pen.createRadialGradient(0, 262, 0, 0, 262, 900);
  beam.addColorStop(0, "#fff3b8e0");
  beam.addColorStop(1, "#fff3b800");
  polygon(
    pen,
    [
      [-900, 130],
      [900, 394],
      [900, 150],
      [-900, 374],
    ],
    beam,
  );
  shape(pen, "M40 610v-52l48-32l48 32v56z", "#f3e6d8");
  shape(pen, "M32 562l56-42l56 42l-56-24zM78 568h18v20h-18z", "#d93a45");
  times(5, (i) => {
    const [top, half] = [296 + i * 64, 30 + i * 5];
    shape(
      pen,
      `M${-half} ${top}h${2 * half}l5 65h${-2 * half - 10}z`,
      i % 2 ? "#e5404a" : "#fff6ea",
    );
  });
  shape(pen, "M12 296h18l25 321h-33z", "#1a1a5a38");
  shape(pen, "M-22 242h44v44h-44z", "#ffe98f");
  shape(pen, "M-42 284h84v13h-84zM-30 243l30-32l30 32z", "#182650");
  glow(pen, [0, 262], 130, "#fff6c9");
  flock(pen, [-260, 450], 0.2, "#182650");
  reflect(pen, horizon, 0, ["#0f4f8a50", "#0a2560c0"]);
};
