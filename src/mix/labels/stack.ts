import type { Label } from "../schema/label";
import { isBlank } from "./text";

/** Replaces the label, or puts a new one in front. A blank one is left out. */
export function withLabel(labels: Label[], label: Label): Label[] {
  const all = labels.some(({ id }) => id === label.id)
    ? labels.map((other) => (other.id === label.id ? label : other))
    : [...labels, label];
  return isBlank(label.text) ? all.filter((other) => other !== label) : all;
}

/** Swaps a label with its neighbour: 1 is towards the front, -1 the back. */
export function restacked(labels: Label[], id: string, way: 1 | -1): Label[] {
  const index = labels.findIndex((label) => label.id === id);
  const [label, neighbour] = [labels[index], labels[index + way]];
  if (!label || !neighbour) return labels;
  return labels.map((other) =>
    other === label ? neighbour : other === neighbour ? label : other,
  );
}
