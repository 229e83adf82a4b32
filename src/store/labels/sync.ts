import { shallow } from "zustand/shallow";
import { asFault } from "@/mix/fault";
import { fontFileId, type FaceId } from "@/mix/labels/fonts";
import { engine } from "@/services/engine/engine";
import { files } from "@/services/files/files";
import { labelFonts } from "@/services/labelFonts/labelFonts";
import { currentTier, useEntitlementStore } from "../entitlementStore";
import { useMixStore } from "../mixStore";
import { usePlaybackStore } from "../playbackStore";
import { makeWay, useCardStore } from "./cardStore";
import { clearHistory } from "./history";
import {
  heldIdOf,
  selectLabel,
  shownLabels,
  useLabelStore,
} from "./labelStore";

let sent: unknown[] = [];
let isSending = false;

function ingredients(): unknown[] {
  const state = useLabelStore.getState();
  const { labels } = useMixStore.getState().mix;
  return [labels, currentTier(), state.moving, heldIdOf(state)];
}

async function sendOnce(): Promise<void> {
  const state = useLabelStore.getState();
  const measured = await engine.api.setLabels(shownLabels(), heldIdOf(state));
  const bounds = Object.fromEntries(measured.map((size) => [size.id, size]));
  if (JSON.stringify(bounds) === JSON.stringify(state.bounds)) return;
  useLabelStore.setState({ bounds });
  makeWay();
}

/** One call at a time, with the latest state, so a drag never builds a queue. */
async function send(): Promise<void> {
  if (isSending || shallow(sent, ingredients())) return;
  sent = ingredients();
  isSending = true;
  await sendOnce().catch((error: unknown) => {
    const { code, message } = asFault(error);
    if (code !== "interrupted") usePlaybackStore.setState({ problem: message });
  });
  isSending = false;
  void send();
}

function resend(): void {
  sent = [];
  void send();
}

/** Gives the engine the fonts, and from then on every change to the labels. */
export async function keepLabelsInStep(): Promise<void> {
  for (const [face, asset] of Object.entries(labelFonts.assets))
    engine.grant(fontFileId(face as FaceId), () => files.bundled(asset));

  useMixStore.subscribe(({ mix }, before) => {
    if (mix.project.id !== before.mix.project.id) {
      useCardStore.setState({ card: null });
      selectLabel(null);
      clearHistory();
    }
    void send();
  });
  useLabelStore.subscribe(send);
  useEntitlementStore.subscribe(send);
  usePlaybackStore.subscribe(({ frame, problem }, before) => {
    const isReleased = frame !== before.frame && !useCardStore.getState().card;
    if (isReleased && useLabelStore.getState().isHeld)
      useLabelStore.setState({ isHeld: false });
    if (before.problem && !problem) resend();
  });
  engine.events.on("started", resend);
  await labelFonts.register();
}
