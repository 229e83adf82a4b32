import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { followFingers, followHandle, nudged, snap } from "../gesture";
import { boxOf, COVERED, crowding, freeSpot } from "../placement";
import { handlesOf, hitAt } from "../targets";

const PICTURE = { width: 180, height: 320 };
const REST = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };
const at = (x: number, y: number) => ({ x, y });
const near = (values: object) =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, expect.closeTo(value)]),
  );

describe("a gesture", () => {
  it("drags, scales and turns at once with two fingers", () => {
    const moved = followFingers(
      REST,
      [at(80, 160), at(100, 160)],
      [at(108, 172), at(108, 212)],
      PICTURE,
    );
    expect(moved).toEqual(near({ x: 0.6, y: 0.6, scale: 2, rotation: 90 }));
  });

  it("scales and turns about the centre with the handle", () => {
    const moved = followHandle(REST, at(110, 160), at(90, 130), PICTURE);
    expect(moved).toEqual(near({ ...REST, scale: 1.5, rotation: -90 }));
  });

  it("cannot lose the label, wherever the fingers go", () => {
    const coordinate = fc.integer({ min: -2000, max: 2000 });
    const fingers = fc.array(fc.record({ x: coordinate, y: coordinate }), {
      minLength: 2,
      maxLength: 2,
    });
    const property = fc.property(fingers, fingers, (from, to) => {
      const { x, y, scale, rotation } = followFingers(REST, from, to, PICTURE);
      return (
        [x, y].every((v) => v > 0 && v < 1) &&
        scale >= 0.3 &&
        scale <= 6 &&
        Math.abs(rotation) <= 180
      );
    });
    const same = [at(5, 5), at(5, 5)];
    fc.assert(property, { seed: 7, examples: [[same, same]] });
  });

  it("snaps to the centre lines and to right angles, from close by only", () => {
    const free = { moves: true, turns: true };
    const close = snap(
      { x: 0.52, y: 0.3, scale: 1, rotation: 87 },
      PICTURE,
      free,
    );
    expect(close.placement).toEqual({ x: 0.5, y: 0.3, scale: 1, rotation: 90 });
    expect(close.guides).toEqual({
      upright: true,
      level: false,
      rightAngle: true,
    });
    const far = { x: 0.56, y: 0.53, scale: 1, rotation: 80 };
    expect(snap(far, PICTURE, free).placement).toEqual(far);
  });

  it("keeps a slight tilt through a plain drag", () => {
    const tilted = { ...REST, rotation: 2 };
    expect(
      snap(tilted, PICTURE, { moves: true, turns: false }).placement,
    ).toEqual(tilted);
  });

  it("can be done in steps, which meet the right angles", () => {
    expect(nudged({ ...REST, rotation: 83 }, "turnRight").rotation).toBe(90);
    expect(nudged({ ...REST, x: 0.04 }, "left").x).toBe(0.04);
  });
});

describe("a touch", () => {
  const box = (
    x: number,
    y: number,
    width: number,
    height: number,
    rotation = 0,
  ) => ({ x, y, width, height, rotation });

  it("finds a tiny label from a thumb's width away", () => {
    const targets = [{ id: "a", box: box(90, 160, 6, 6) }];
    expect(hitAt(at(110, 180), targets, null, PICTURE)?.id).toBe("a");
    expect(hitAt(at(115, 160), targets, null, PICTURE)).toBeNull();
    expect(hitAt(at(90, 160), targets, "a", PICTURE)?.part).toBe("body");
  });

  it("follows a turned label's shape", () => {
    const targets = [{ id: "a", box: box(90, 160, 140, 20, 90) }];
    expect(hitAt(at(90, 220), targets, null, PICTURE)?.id).toBe("a");
    expect(hitAt(at(150, 160), targets, null, PICTURE)).toBeNull();
  });

  it("takes the front label, unless the selected one lies under it", () => {
    const targets = ["back", "front"].map((id) => ({
      id,
      box: box(90, 160, 100, 60),
    }));
    expect(hitAt(at(90, 160), targets, null, PICTURE)?.id).toBe("front");
    expect(hitAt(at(90, 160), targets, "back", PICTURE)?.id).toBe("back");
  });

  it("reaches every handle of a label that overflows the picture", () => {
    const huge = box(90, 160, 900, 500);
    for (const { handle, ...place } of handlesOf(huge, PICTURE)) {
      expect(place.x > 0 && place.x < 180 && place.y > 0 && place.y < 320).toBe(
        true,
      );
      expect(hitAt(place, [{ id: "a", box: huge }], "a", PICTURE)?.part).toBe(
        handle,
      );
    }
  });
});

describe("new labels", () => {
  function place(count: number, bounds: { width: number; height: number }) {
    const boxes = [];
    while (boxes.length < count) {
      const spot = freeSpot(boxOf(REST, bounds, PICTURE), boxes, PICTURE);
      boxes.push(boxOf({ ...REST, ...spot }, bounds, PICTURE));
    }
    return boxes;
  }

  it("start in the middle, and keep clear of each other and of story controls", () => {
    const boxes = place(8, { width: 0.6, height: 0.12 });
    expect(boxes[0]).toMatchObject(at(90, 160));
    for (const box of boxes) {
      expect(boxes.filter((other) => crowding(box, other) > 0)).toEqual([box]);
      expect(box.y - box.height / 2).toBeGreaterThan(COVERED["9:16"].top * 320);
      expect(box.y + box.height / 2).toBeLessThan(
        (1 - COVERED["9:16"].bottom) * 320,
      );
    }
  });

  it("each have a spot of their own when the picture is full", () => {
    const spots = place(30, { width: 0.85, height: 0.12 }).map(
      ({ x, y }) => `${x} ${y}`,
    );
    expect(new Set(spots).size).toBe(30);
  });
});
