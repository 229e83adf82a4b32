import type { CutStyle } from "@/mix/cutStyle";
import { deleteCut } from "@/mix/plan/deleteCut";
import { useMixStore } from "./mixStore";

export function styleCut(cutId: string, style: Partial<CutStyle>): void {
  useMixStore.getState().edit(({ cuts }) => ({
    cuts: cuts.map((cut) => (cut.id === cutId ? { ...cut, ...style } : cut)),
  }));
}

export const removeCut = (index: number): void =>
  useMixStore.getState().edit((mix) => deleteCut(mix, index));
