import { spawnSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "@playwright/test";
import { colourClip } from "../../tools/fixtures/clips";
import { framesOf, inspect } from "../../tools/fixtures/reopen";
import { clickSong } from "../../tools/fixtures/songs";
import { ROOT } from "../../tools/page/buildPage";
import { fileOf } from "./support/files";

/** Runs a tool as pnpm does when it is called from the test's own folder. */
function run(tool: string, args: string[], settings = {}) {
  const folder = test.info().outputDir;
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, "s.json"), `\uFEFF${JSON.stringify(settings)}`);
  const script = ["-r", "tsx/cjs", `tools/cli/${tool}.ts`];
  const env = { ...process.env, INIT_CWD: folder, FORCE_COLOR: "0" };
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [...script, ...args],
    { cwd: ROOT, env, encoding: "utf8" },
  );
  return { status, stdout, stderr, files: readdirSync(folder).sort() };
}

const mix = (args: string[], settings = {}) =>
  run(
    "mix",
    [
      "--song",
      clickSong(),
      "--out",
      "a.mp4",
      "--plan",
      "p.json",
      "--settings",
      "s.json",
      ...args,
    ],
    settings,
  );

test("beats prints one beat map a song", () => {
  const songs = [clickSong(), clickSong({ bpm: 100 })];
  const maps = run("beats", songs)
    .stdout.trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(maps).toMatchObject([
    { file: songs[0], bpm: expect.closeTo(120, 0) },
    { file: songs[1], bpm: expect.closeTo(100, 0) },
  ]);
});

test("mix holds the tier's limits, names what it skips and writes stills", () => {
  const clips = Array.from({ length: 9 }, (_, i) =>
    colourClip("d03030", { name: `${i}.mp4`, seconds: 1 }),
  );
  const empty = fileOf("empty.mov", "");
  const settings = { tier: "free", resolution: 720, exportLengthSec: 1 };
  const result = mix(
    ["--stills", "5", "--stills-dir", "stills", empty, ...clips],
    settings,
  );
  expect(result).toMatchObject({
    status: 0,
    stdout: "",
    files: ["a.mp4", "p.json", "s.json", "stills"],
  });

  const at = (name: string) => test.info().outputPath(name);
  const plan = JSON.parse(readFileSync(at("p.json"), "utf8"));
  expect(plan.media.map(({ file }: { file: string }) => file)).toEqual(
    clips.slice(0, 8),
  );
  expect(plan.skipped).toEqual([
    { file: empty, reason: "This file is empty." },
    { file: clips[8], reason: expect.stringContaining("Free") },
  ]);
  expect(inspect(at("a.mp4")).video.nb_frames).toBe("90");
  expect(framesOf(at("stills/5.png"))[0]![0]).toBeCloseTo(0xd0, -1);
});

test("a failure is one line, and leaves no file", () => {
  const clip = colourClip("d03030");
  const failures = [
    [
      mix([clip], { globalFilterId: "sparkle" }),
      /globalFilterId: "sparkle" is not in --catalog/,
    ],
    [mix([clip], { resolutoin: 720 }), /resolutoin/],
    [mix(["a.mp4"]), /a.mp4: This file is named twice/],
    [mix(["gone.mov"]), /gone.mov: No such file/],
  ] as const;
  for (const [result, cause] of failures) {
    expect(result).toMatchObject({ status: 1, stdout: "", files: ["s.json"] });
    expect(result.stderr.trim().split("\n")).toEqual([
      expect.stringMatching(cause),
    ]);
  }
});
