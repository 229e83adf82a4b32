import type { ReactElement } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { ManageDialog } from "@/components/ManageDialog";
import { ProjectRow } from "@/components/projects/ProjectRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { deleteProjects } from "@/store/projects";
import { useProjectsStore } from "@/store/projectsStore";
import { colours } from "@/theme/colours";

const UNREADABLE = "Unreadable project";

export function ProjectsScreen(): ReactElement {
  const { mixes, unreadable } = useProjectsStore();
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
      {unreadable.length > 0 && (
        <Section caption="Cannot be opened">
          <RowGroup>
            {unreadable.map(({ id, problem }) => (
              <ListRow
                key={id}
                title={UNREADABLE}
                detail={problem}
                leading={
                  <Icon
                    name="alert-outline"
                    size={24}
                    colour={colours.caution}
                  />
                }
                trailing={
                  <ManageDialog
                    name={UNREADABLE}
                    warning="Delete this project's file for good?"
                    onDelete={() => deleteProjects([id])}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
