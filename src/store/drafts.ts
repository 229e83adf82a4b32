import type { Mix } from "@/mix/schema/mix";
import { settingsSchema, type Settings } from "@/mix/schema/settings";
import { blankMix, useMixStore } from "./mixStore";
import { usePreferencesStore } from "./preferencesStore";

export function startNewMix(settings: Partial<Settings> = {}): void {
  const resolution = usePreferencesStore.getState().defaultResolution;
  useMixStore.getState().open(blankMix({ resolution, ...settings }));
}

/** Changes what the plan is made from, so that the mix must be started again. */
export function editDraft(change: (mix: Mix) => Partial<Mix>): void {
  useMixStore.getState().edit((mix) => {
    const changed = change(mix);
    const project = changed.project ?? mix.project;
    return { ...changed, project: { ...project, status: "draft" } };
  });
}

export function rememberSettings(): void {
  const { project } = useMixStore.getState().mix;
  usePreferencesStore.setState({ lastSettings: settingsSchema.parse(project) });
}
