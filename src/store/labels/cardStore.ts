import { nanoid } from "nanoid/non-secure";
import { create } from "zustand";
import { withLabel } from "@/mix/labels/stack";
import {
  charactersOf,
  isBlank,
  isOnlyEmoji,
  limitEdit,
} from "@/mix/labels/text";
import {
  labelSchema,
  labelStyleSchema,
  type Label,
  type LabelStyle,
} from "@/mix/schema/label";
import { useMixStore } from "../mixStore";
import { attendTo, placedApart } from "./edits";
import { rememberEmoji, useHabitStore } from "./habitStore";
import { recordStep, snapshot, type Snapshot } from "./history";
import { selectLabel, storedLabel } from "./labelStore";

export type CardTab = "Text" | "Emoji";

export interface Card {
  label: Label;
  tab: CardTab;
  before: Snapshot;
  /** A new label makes way for the others as it grows, until it is dragged. */
  findsOwnPlace: boolean;
}

/** null while the card is closed. */
export const useCardStore = create<{ card: Card | null }>(() => ({
  card: null,
}));

function open(label: Label, tab: CardTab, findsOwnPlace: boolean): void {
  useCardStore.setState({
    card: { label, tab, findsOwnPlace, before: snapshot() },
  });
  attendTo(label.id);
}

export function addLabel(tab: CardTab): void {
  const projectId = useMixStore.getState().mix.project.id;
  const { style } = useHabitStore.getState();
  const label = labelSchema.parse({
    ...style,
    id: nanoid(),
    projectId,
    text: "",
  });
  open(placedApart(label), tab, true);
}

export function editLabel(id: string): void {
  const label = storedLabel(id);
  if (label) open(label, label.isEmoji ? "Emoji" : "Text", false);
}

/** Each change goes into the mix at once, so no way of leaving can lose it. */
function revise(change: (card: Card) => Partial<Card>): void {
  const open = useCardStore.getState().card;
  if (!open) return;
  const card = { ...open, ...change(open) };
  useCardStore.setState({ card });
  if (card.label === open.label) return;
  const labels = withLabel(card.before.labels, card.label);
  useMixStore.getState().edit(() => ({ labels }));
}

export const showTab = (tab: CardTab): void => revise(() => ({ tab }));

export const typeText = (typed: string): void =>
  revise(({ label }) => {
    const text = limitEdit(label.text, typed);
    return { label: { ...label, text, isEmoji: isOnlyEmoji(text) } };
  });

/** Rewrites the text before the caret, which is `tail` code units from the end. */
function retype(tail: number, change: (head: string) => string): void {
  const text = useCardStore.getState().card?.label.text ?? "";
  const caret = Math.max(0, text.length - tail);
  typeText(change(text.slice(0, caret)) + text.slice(caret));
}

export function insertEmoji(emoji: string, tail: number): void {
  retype(tail, (head) => head + emoji);
  rememberEmoji(emoji);
}

export const eraseBefore = (tail: number): void =>
  retype(tail, (head) => charactersOf(head).slice(0, -1).join(""));

export const restyle = (change: Partial<LabelStyle>): void =>
  revise((card) => {
    const label = { ...card.label, ...change };
    useHabitStore.setState({ style: labelStyleSchema.parse(label) });
    return { label };
  });

export const placeByHand = (label: Label): void =>
  revise(() => ({ label, findsOwnPlace: false }));

/** Call when the label's size has changed. */
export const makeWay = (): void =>
  revise(({ label, findsOwnPlace }) => {
    const placed = findsOwnPlace ? placedApart(label) : label;
    return placed.x === label.x && placed.y === label.y
      ? {}
      : { label: placed };
  });

/** All that was done in the card becomes one step to undo. */
export function closeCard(): void {
  const { card } = useCardStore.getState();
  if (!card) return;
  useCardStore.setState({ card: null });
  recordStep(card.before);
  if (isBlank(card.label.text)) selectLabel(null);
}
