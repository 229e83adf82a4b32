import { StyleSheet } from "react-native";
import { colours } from "@/theme/colours";
import { radius, space, TARGET } from "@/theme/theme";

const LINE_HEIGHT = 22;
const PADDING = (TARGET - LINE_HEIGHT) / 2;

/** The text field and the emoji search take turns in one place. */
export const fieldStyles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: 3,
    borderRadius: radius.card,
    backgroundColor: colours.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: TARGET,
    paddingTop: PADDING,
    paddingBottom: PADDING,
    paddingHorizontal: space.sm + 2,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
