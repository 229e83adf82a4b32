import { describe, expect, test } from "vitest";
import { findCameraMove } from "../camera";
import { momentsOf, type Orientation } from "../moments";
import { readGlance } from "../reading";
import {
  glanceOf,
  haze,
  scenery,
  SUBJECT_RADIUS,
  withSubject,
  type Paint,
} from "./pictures";

const UPRIGHT: Orientation = { rotation: 0, isFlipped: false };

/** Five glances a second. */
function film(
  seconds: number,
  at: (t: number) => Paint,
  orientation = UPRIGHT,
) {
  const glances = Array.from({ length: seconds * 5 }, (_, i) =>
    glanceOf(at(i / 5), i / 5),
  );
  const readings = glances.map((glance, i) =>
    readGlance(glance, glances[i - 1]),
  );
  return momentsOf(readings, orientation);
}

const panned =
  (by: number): Paint =>
  (x, y) =>
    scenery(x + by, y);

describe("the camera's move", () => {
  test.each([0, 0.013, -0.06, 0.15])(
    "is found for a pan of %f past a subject",
    (pan) => {
      const [before, now] = [0, pan].map(
        (by) => glanceOf(withSubject(panned(by), 0.5)).light,
      );
      const [sideways, , , down] = findCameraMove(before!, now!);
      expect(Math.abs(sideways! - pan)).toBeLessThan(0.006);
      expect(Math.abs(down!)).toBeLessThan(0.006);
    },
  );

  test("is none in a blank picture", () => {
    const { light } = glanceOf(() => 90);
    expect(findCameraMove(light, light).map(Math.abs)).toEqual([
      0, 0, 0, 0, 0, 0,
    ]);
  });
});

describe("the subject", () => {
  test.each([
    ["crosses still scenery", 0, 0.25],
    ["crosses against a pan", 0.3, 0.25],
    ["is followed by the camera", 0.3, 0],
    ["and the camera both stand still", 0, 0],
  ])("is found when it %s", (_, panSpeed, speed) => {
    const place = (t: number) => 0.2 + speed * t;
    for (const { t, x } of film(2, (t) =>
      withSubject(panned(panSpeed * t), place(t)),
    ))
      expect(Math.abs(x - place(t))).toBeLessThan(SUBJECT_RADIUS);
  });

  test("is the one that moves, beside its still twin", () => {
    const moments = film(2, (t) =>
      withSubject(withSubject(scenery, 0.4), 0.8, 0.1 + 0.15 * t),
    );
    for (const { x } of moments) expect(x).toBeCloseTo(0.8, 1);
  });

  test("is one of two, never the gap between them", () => {
    const moments = film(2, (t) =>
      withSubject(
        withSubject(scenery, 0.2, 0.1 + 0.15 * t),
        0.8,
        0.1 + 0.15 * t,
      ),
    );
    expect(new Set(moments.map(({ x }) => Math.round(x * 5))).size).toBe(1);
    expect(Math.abs(moments[0]!.x - 0.5)).toBeGreaterThan(0.25);
  });

  test("is at the centre of a blank picture", () => {
    const [{ x, y }] = film(1, () => () => 90) as [{ x: number; y: number }];
    expect(x).toBeCloseTo(0.5);
    expect(y).toBeCloseTo(0.5);
  });

  test.each([
    [90, false, 0.75, 0.2],
    [180, false, 0.8, 0.75],
    [270, false, 0.25, 0.8],
    [90, true, 0.25, 0.2],
  ] as const)(
    "turns by %i degrees with the picture (flipped: %s)",
    (rotation, isFlipped, x, y) => {
      const [moment] = film(1, () => withSubject(haze, 0.2, 0.14), {
        rotation,
        isFlipped,
      });
      expect(moment!.x).toBeCloseTo(x, 1);
      expect(moment!.y).toBeCloseTo(y, 1);
    },
  );
});

describe("quality", () => {
  test.each<[string, (t: number) => Paint]>([
    ["black", () => () => 16],
    ["white", () => (x, y) => 232 + scenery(x, y) / 50],
    ["blurred", () => haze],
    ["shaken", (t) => panned(Math.round(t * 5) % 2 ? 0.1 : 0)],
  ])("is low where the clip is %s", (_, flawed) => {
    const moments = film(4, (t) => (t < 2 ? flawed(t) : scenery));
    expect(moments[4]!.quality).toBeLessThan(0.45);
    expect(moments[15]!.quality).toBeGreaterThan(0.85);
  });

  test("stays high through a steady pan, which is no edit", () => {
    for (const { quality, opensShot } of film(2, (t) => panned(0.5 * t))) {
      expect(quality).toBeGreaterThan(0.8);
      expect(opensShot).toBe(false);
    }
  });
});

test("an edit between like scenes opens a shot", () => {
  const moments = film(3, (t) => panned(t < 2 ? 0.05 * t : 7.3));
  expect(
    moments.filter(({ opensShot }) => opensShot).map(({ t }) => t),
  ).toEqual([2]);
});

test("a new subject far from the old opens a shot", () => {
  const moments = film(4, (t) => {
    const [left, right] = [Math.min(t, 2), Math.max(0, t - 2)].map(
      (moved) => 0.1 + 0.15 * moved,
    );
    return withSubject(withSubject(scenery, 0.2, left), 0.8, right);
  });
  const opening = moments.filter(({ opensShot }) => opensShot);
  expect(opening.map(({ t }) => Math.round(t))).toEqual([2]);
});

test("a moving subject is livelier than a still one", () => {
  const moments = film(4, (t) =>
    withSubject(scenery, 0.2 + 0.3 * Math.max(0, t - 2)),
  );
  expect(moments[4]!.liveliness).toBeLessThan(0.05);
  expect(moments[15]!.liveliness).toBeGreaterThan(0.3);
});
