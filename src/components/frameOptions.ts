import type { Format, Settings } from "@/mix/schema/settings";
import type { Option } from "./Choice";

export const FORMATS: Option<Format>[] = [
  { value: "9:16", label: "Portrait 9:16", icon: "crop-portrait" },
  { value: "16:9", label: "Landscape 16:9", icon: "crop-landscape" },
];

export const FRAMINGS: Option<Settings["framing"]>[] = [
  { value: "fill", label: "Fill format", icon: "arrow-expand-all" },
  { value: "whole", label: "Whole frame", icon: "fit-to-screen-outline" },
];
