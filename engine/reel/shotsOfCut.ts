import { describeFrame } from "@/mix/frame/describeFrame";
import type { Shot } from "@/mix/frame/description";
import { contentFrames, type Scene } from "@/mix/scene";
import type { Cut } from "@/mix/schema/cut";
import { toFrame } from "@/mix/time";

function shotAt(scene: Scene, cut: Cut, frame: number): Shot | undefined {
  if (frame < 0 || frame >= contentFrames(scene.cuts)) return undefined;
  return describeFrame(scene, frame).shots.find((shot) => shot.cut === cut);
}

/** The cut in each frame that shows it, transitions included. */
export function shotsOfCut(scene: Scene, cut: Cut): Shot[] {
  let frame = toFrame(cut.startSec);
  while (shotAt(scene, cut, frame - 1)) frame--;
  const shots: Shot[] = [];
  for (let shot; (shot = shotAt(scene, cut, frame)); frame++) shots.push(shot);
  return shots;
}

/** The cuts that follow, in playing order. `after` is undefined in the outro. */
export function cutsAfter(
  { cuts }: Scene,
  after: Cut | undefined,
  loops: boolean,
): Cut[] {
  const next = after ? cuts.indexOf(after) + 1 : cuts.length;
  return [...cuts.slice(next), ...(loops ? cuts.slice(0, next) : [])];
}
