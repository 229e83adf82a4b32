import type { ReactElement } from "react";
import { EmptyState } from "@/components/EmptyState";
import { ProjectRow } from "@/components/projects/ProjectRow";
import { UnreadableProjects } from "@/components/projects/UnreadableProjects";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { useProjectsStore } from "@/store/projectsStore";

export function ProjectsScreen(): ReactElement {
  const mixes = useProjectsStore((state) => state.mixes);
  return (
    <Screen title="Projects" scrolls>
      {mixes.length > 0 ? (
        <RowGroup>
          {mixes.map((mix) => (
            <ProjectRow key={mix.project.id} mix={mix} />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon="folder-outline"
          title="No projects"
          text="Start a new mix from Home. It is saved here as you work."
        />
      )}
      <UnreadableProjects />
    </Screen>
  );
}
