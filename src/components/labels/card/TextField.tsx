import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, Text, TextInput, View } from "react-native";
import { charactersOf, MAX_CHARACTERS } from "@/mix/labels/text";
import type { Label } from "@/mix/schema/label";
import { labelFonts } from "@/services/labelFonts/labelFonts";
import { typeText } from "@/store/labels/cardStore";
import { colours } from "@/theme/colours";
import { TARGET, type } from "@/theme/theme";
import { fieldStyles } from "./fieldStyles";

interface TextFieldProps {
  ref: Ref<TextInput>;
  label: Label;
  /** How many code units lie after the caret when the field appears. */
  tail: number;
  onTail: (tail: number) => void;
}

export function TextField({
  ref,
  label,
  tail,
  onTail,
}: TextFieldProps): ReactElement {
  const { text, fontId } = label;
  const caret = Math.max(0, text.length - tail);
  const [selection, setSelection] = useState<
    { start: number; end: number } | undefined
  >({ start: caret, end: caret });
  // It never shrinks again, or the picture would jump about during typing.
  const [isTall, setTall] = useState(false);
  const count = charactersOf(text).length;
  return (
    <View style={fieldStyles.field}>
      <TextInput
        ref={ref}
        aria-label="Label text"
        placeholder="Type something"
        placeholderTextColor={colours.quiet}
        autoFocus
        multiline
        textAlignVertical="top"
        disableFullscreenUI
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.3}
        value={text}
        selection={selection}
        onChangeText={(typed) => {
          setSelection(undefined);
          typeText(typed);
        }}
        onSelectionChange={({ nativeEvent }) => {
          setSelection(undefined);
          onTail(Math.max(0, text.length - nativeEvent.selection.end));
        }}
        onContentSizeChange={({ nativeEvent }) => {
          if (nativeEvent.contentSize.height > TARGET + 4) setTall(true);
        }}
        style={[
          fieldStyles.input,
          isTall && styles.tall,
          { fontFamily: labelFonts.family(fontId) },
        ]}
      />
      <Text
        aria-label={`${count} of ${MAX_CHARACTERS} characters`}
        maxFontSizeMultiplier={1.2}
        style={[styles.count, count === MAX_CHARACTERS && styles.full]}
      >
        {count}/{MAX_CHARACTERS}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    ...type.time,
    position: "absolute",
    right: 7,
    bottom: 0,
    fontSize: 10,
    pointerEvents: "none",
  },
  tall: { height: 48, paddingTop: 4, paddingBottom: 0, marginBottom: 12 },
  full: { color: colours.caution },
});
