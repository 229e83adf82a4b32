import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Chip } from "@/components/Chip";
import { LabelCard } from "@/components/labels/LabelCard";
import { LabelLayer } from "@/components/labels/LabelLayer";
import { Screen } from "@/components/Screen";
import { Stage } from "@/components/Stage/Stage";
import { Transport } from "@/components/Transport/Transport";
import { clamp } from "@/mix/math";
import { useMixStore } from "@/store/mixStore";
import { colours } from "@/theme/colours";
import { radius } from "@/theme/theme";
import { CutSheet } from "./CutSheet";
import { MixPanel } from "./MixPanel";
import { Timeline } from "./Timeline";
import { UpdateStatus } from "./UpdateStatus";
import { useEditor } from "./useEditor";
import { useUpdate } from "./useUpdate";

export function EditorScreen(): ReactElement | null {
  const { navigate } = useNavigation();
  const name = useMixStore((state) => state.mix.project.name);
  const { scene, selected, select, deselect, tab, setTab } = useEditor();
  const update = useUpdate();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  if (!scene) return null;

  const isUpdating = update.state.phase === "running";
  const actions = (
    <>
      <Chip
        label="Update"
        icon="refresh"
        disabled={isUpdating}
        onPress={update.start}
      />
      <Chip
        label="Export"
        icon="tray-arrow-up"
        selected
        disabled={isUpdating}
        onPress={() => navigate("Export")}
      />
    </>
  );
  const below = { height: clamp(height * 0.29, 190, 280) };
  return (
    <Screen title={name} wide actions={actions}>
      <View style={[styles.fill, isLandscape && styles.sideBySide]}>
        <View style={styles.fill}>
          <Stage>
            <LabelLayer />
          </Stage>
          {update.state.phase === "idle" ? (
            <Transport />
          ) : (
            <UpdateStatus state={update.state} onCancel={update.cancel} />
          )}
          <Timeline scene={scene} selectedId={selected?.id} onSelect={select} />
        </View>
        <View style={[styles.panel, isLandscape ? styles.beside : below]}>
          {selected ? (
            <CutSheet scene={scene} cut={selected} onClose={deselect} />
          ) : (
            <MixPanel tab={tab} onTab={setTab} onFrameChanged={update.start} />
          )}
        </View>
      </View>
      <LabelCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  panel: { backgroundColor: colours.surface },
  beside: { width: 320, borderTopLeftRadius: radius.dialog },
});
