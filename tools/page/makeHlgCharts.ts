import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Arguments } from "../fixtures/ffmpeg";
import { hdrChart, VP9 } from "../fixtures/hdrCharts";
import { ROOT } from "./buildPage";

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
  VP9,
];

const chart = (encoder: Arguments): string =>
  readFileSync(hdrChart("hlg", encoder), "base64");

writeFileSync(
  join(ROOT, "engine/device/hlgCharts.json"),
  `${JSON.stringify(ENCODERS.map(chart), null, 2)}\n`,
);
