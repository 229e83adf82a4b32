import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import Modal from "react-native-modal";
import { colours } from "@/theme/colours";
import { radius, space, type } from "@/theme/theme";
import { IconAction } from "./IconAction";

interface DialogProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({
  title,
  visible,
  onClose,
  children,
}: DialogProps): ReactElement {
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={150}
      animationOutTiming={100}
      supportedOrientations={["portrait", "landscape"]}
      avoidKeyboard
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <View style={styles.card}>
        <View style={styles.header}>
          <Text role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          <IconAction icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  card: {
    alignSelf: "center",
    width: "90%",
    maxWidth: 440,
    maxHeight: "90%",
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
    paddingLeft: space.lg,
  },
  title: { ...type.heading, flex: 1 },
  body: { gap: space.md, padding: space.lg, paddingTop: 0 },
});
