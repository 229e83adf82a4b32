import type { ReactElement } from "react";
import { Chip } from "@/components/Chip";
import { LabelCard } from "@/components/labels/LabelCard";
import { LabelLayer } from "@/components/labels/LabelLayer";
import { Screen } from "@/components/Screen";
import { PlanNotices } from "@/components/song/PlanNotices";
import { Stage } from "@/components/Stage/Stage";
import { Transport } from "@/components/Transport/Transport";
import { PreviewPanel } from "./PreviewPanel";
import { usePreview } from "./usePreview";

export function PreviewScreen(): ReactElement {
  const { canEdit, edit, exportMix } = usePreview();
  return (
    <Screen
      title="Preview"
      actions={
        <>
          <Chip
            label="Edit"
            icon="filmstrip"
            locked={!canEdit}
            onPress={edit}
          />
          <Chip
            label="Export"
            icon="tray-arrow-up"
            selected
            onPress={exportMix}
          />
        </>
      }
    >
      <PlanNotices />
      <Stage>
        <LabelLayer />
      </Stage>
      <Transport />
      <PreviewPanel />
      <LabelCard />
    </Screen>
  );
}
