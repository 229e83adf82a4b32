import type { ViewProps } from "react-native";
import type { Nudge } from "@/mix/labels/gesture";
import { editLabel } from "@/store/labels/cardStore";
import { nudgeLabel, removeLabel } from "@/store/labels/edits";
import { NUDGE_NAMES } from "../names";

const ACTIONS = [
  { name: "activate", label: "Edit" },
  { name: "remove", label: "Delete" },
  ...Object.entries(NUDGE_NAMES).map(([name, { name: label }]) => ({
    name,
    label,
  })),
];

/** Props for the layer that do without gestures: a screen reader's actions. */
export const commandsFor = (id: string | undefined): ViewProps =>
  id === undefined
    ? {}
    : {
        accessible: true,
        accessibilityActions: ACTIONS,
        onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
          if (actionName === "activate") editLabel(id);
          else if (actionName === "remove") removeLabel(id);
          else nudgeLabel(id, actionName as Nudge);
        },
      };
