import { LRUCache } from "lru-cache";
import type { Shot } from "@/mix/frame/description";
import type { Size } from "@/mix/geometry";
import type { Scene } from "@/mix/scene";
import type { Cut } from "@/mix/schema/cut";
import type { Picture } from "../compositor/compositor";
import { ignore } from "../jobs/waiting";
import { MAX_DECODERS } from "../media/clipFrames";
import { ClipReader } from "./clipReader";
import { PhotoReader } from "./photoReader";
import type { ShotReader } from "./shotReader";
import { cutsAfter, shotsOfCut } from "./shotsOfCut";

/** Which cuts to decode early, beyond those in the frame. */
export type Ahead = "none" | "to-end" | "looping";

/** One frame's pictures, on their way. */
export interface Cue {
  /** Resolves once each picture is the very one that its shot names. */
  exact: Promise<unknown>;
  /** Resolves once the next cut's first picture is there too. */
  next: Promise<unknown>;
  /** The newest picture for each shot, or null while one has none. */
  take(): Pick<ShotReader, "lag"> & { pictures: Picture[] | null };
}

/** Keeps readers open for the cuts on screen and for those that come next. */
export class Reel {
  private readers: ShotReader[] = [];
  private readonly shots = new LRUCache<Cut, Shot[]>({
    max: 2 * MAX_DECODERS,
    memoMethod: (cut) => shotsOfCut(this.scene, cut),
  });

  constructor(private scene: Scene) {}

  /** Readers that suit the new scene stay, so a new look decodes nothing. */
  load(scene: Scene): void {
    this.scene = scene;
    this.shots.clear();
  }

  /** Closes the pictures that were taken for other shots. */
  cue(shown: Shot[], frameSize: Size, ahead: Ahead): Cue {
    const shots = [...shown, ...this.coming(shown, ahead)];
    const spare = new Set(this.readers);
    const found = shots.map((shot) => {
      const reader = [...spare].find((each) => each.covers(shot, frameSize));
      if (reader) spare.delete(reader);
      return reader;
    });
    spare.forEach((reader) => reader.close());
    this.readers = shots.map(
      (shot, i) => found[i] ?? this.open(shot, frameSize),
    );

    const reached = shots.map((shot, i) => this.readers[i]!.reach(shot));
    const exact = Promise.all(reached.slice(0, shown.length));
    // A coming cut's failure is told when its turn comes.
    const settled = [...reached, exact].map((each) => each.catch(ignore));
    const onScreen = this.readers.slice(0, shown.length);
    return { exact, next: settled[shown.length]!, take: () => take(onScreen) };
  }

  /** Gives back the decoders, and keeps the pictures. */
  rest(): void {
    this.readers.forEach((reader) => reader.rest());
  }

  close(): void {
    this.readers.splice(0).forEach((reader) => reader.close());
  }

  private coming(shown: Shot[], ahead: Ahead): Shot[] {
    if (ahead === "none") return [];
    return cutsAfter(this.scene, shown.at(-1)?.cut, ahead === "looping")
      .slice(0, MAX_DECODERS - shown.length)
      .flatMap((cut) => this.shots.memo(cut).slice(0, 1));
  }

  private open(shot: Shot, frameSize: Size): ShotReader {
    if (shot.item.kind === "photo") return new PhotoReader(shot, frameSize);
    const later = this.shots
      .memo(shot.cut)
      .map(({ sourceSec }) => sourceSec)
      .filter((time) => time > shot.sourceSec);
    return new ClipReader(shot, [...new Set([shot.sourceSec, ...later])]);
  }
}

function take(readers: ShotReader[]): ReturnType<Cue["take"]> {
  const pictures = readers.map((reader) => reader.take());
  return {
    pictures: pictures.every((picture) => picture !== null) ? pictures : null,
    lag: Math.max(0, ...readers.map(({ lag }) => lag)),
  };
}
