import type { Nudge } from "@/mix/labels/gesture";
import type { Label } from "@/mix/schema/label";
import type { IconName } from "../Icon";

interface Named {
  name: string;
  icon: IconName;
}

type Entrance = Named & Pick<Label, "entrance" | "slideDir">;

export const ENTRANCES: Entrance[] = [
  { name: "None", icon: "cancel", entrance: "none", slideDir: null },
  { name: "Fade", icon: "blur", entrance: "fade", slideDir: null },
  { name: "Up", icon: "arrow-up", entrance: "slide", slideDir: "up" },
  { name: "Down", icon: "arrow-down", entrance: "slide", slideDir: "down" },
  { name: "Left", icon: "arrow-left", entrance: "slide", slideDir: "left" },
  { name: "Right", icon: "arrow-right", entrance: "slide", slideDir: "right" },
];

export const entranceOf = ({ entrance, slideDir }: Label): Entrance =>
  ENTRANCES.find(
    (one) => one.entrance === entrance && one.slideDir === slideDir,
  ) ?? ENTRANCES.find((one) => one.entrance === entrance)!;

export const entranceName = ({ name, entrance }: Entrance): string =>
  entrance === "slide" ? `Slide ${name.toLowerCase()}` : name;

export const NUDGE_NAMES: Record<Nudge, Named> = {
  left: { name: "Left", icon: "arrow-left" },
  right: { name: "Right", icon: "arrow-right" },
  up: { name: "Up", icon: "arrow-up" },
  down: { name: "Down", icon: "arrow-down" },
  centre: { name: "Centre", icon: "image-filter-center-focus" },
  smaller: { name: "Smaller", icon: "magnify-minus-outline" },
  larger: { name: "Larger", icon: "magnify-plus-outline" },
  turnLeft: { name: "Turn left", icon: "rotate-left" },
  turnRight: { name: "Turn right", icon: "rotate-right" },
  reset: { name: "Reset", icon: "restore" },
};
