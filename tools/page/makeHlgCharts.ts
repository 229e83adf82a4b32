import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ffmpeg, fixture, type Arguments } from "../fixtures/ffmpeg";
import { ROOT } from "./buildPage";

const [WIDTH, HEIGHT] = [320, 240];

/** HLG signal levels, top to bottom: 18% grey, white, the peak, a pure red. */
const BANDS = [
  [0.38, 0.38, 0.38],
  [0.75, 0.75, 0.75],
  [1, 1, 1],
  [0.71, 0.27, 0.13],
] as const;

/** HEVC comes first, since that is what phones record. */
const ENCODERS: Arguments[] = [
  [
    "-c:v",
    "libx265",
    "-x265-params",
    "info=0:log-level=none",
    "-tag:v",
    "hvc1",
  ],
  ["-c:v", "libvpx-vp9"],
];

/** Planar 16-bit green, blue and red. */
function picture(): Uint8Array {
  const pixels = WIDTH * HEIGHT;
  const levels = Uint16Array.from({ length: 3 * pixels }, (_, i) => {
    const band = BANDS[Math.floor((BANDS.length * (i % pixels)) / pixels)]!;
    return 0xffff * band[(Math.floor(i / pixels) + 1) % 3]!;
  });
  return new Uint8Array(levels.buffer);
}

function chart(encoder: Arguments): string {
  const args = [
    ...["-f", "rawvideo", "-pix_fmt", "gbrp16le", "-s", `${WIDTH}x${HEIGHT}`],
    ...["-i", "-", "-vf", "scale=out_color_matrix=bt2020,format=yuv420p10le"],
    ...["-colorspace", "bt2020nc", "-color_primaries", "bt2020"],
    ...["-color_trc", "arib-std-b67", "-color_range", "tv", ...encoder],
    ...["-bitexact", "-movflags", "+write_colr"],
  ];
  const file = fixture("chart.mp4", [args, BANDS], (path) =>
    ffmpeg([...args, path], picture()),
  );
  return readFileSync(file, "base64");
}

writeFileSync(
  join(ROOT, "engine/device/hlgCharts.json"),
  `${JSON.stringify(ENCODERS.map(chart), null, 2)}\n`,
);
