import type { Mix } from "./schema/mix";

/** A new project that shares only its files with `mix`. `now` is ISO 8601. */
export function copyMix(mix: Mix, projectId: string, now: string): Mix {
  const adopt = <Row>(rows: Row[]): Row[] =>
    rows.map((row) => ({ ...row, projectId }));
  return {
    ...mix,
    project: {
      ...mix.project,
      id: projectId,
      name: `${mix.project.name} copy`,
      createdAt: now,
      updatedAt: now,
    },
    media: adopt(mix.media),
    cuts: adopt(mix.cuts),
    labels: adopt(mix.labels),
  };
}
