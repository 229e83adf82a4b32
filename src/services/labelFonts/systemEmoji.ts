import { Platform } from "react-native";

/** The emoji version that each Android API level shipped with. */
const SINCE_LEVEL = [
  { level: 34, version: 15 },
  { level: 33, version: 14 },
  { level: 30, version: 13 },
  { level: 29, version: 12 },
  { level: 28, version: 11 },
  { level: 26, version: 5 },
];

export const SYSTEM_EMOJI_VERSION =
  SINCE_LEVEL.find(({ level }) => level <= Number(Platform.Version))?.version ??
  3;
