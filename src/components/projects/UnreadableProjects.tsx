import type { ReactElement } from "react";
import { deleteProjects } from "@/store/projects";
import { useProjectsStore } from "@/store/projectsStore";
import { colours } from "@/theme/colours";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import { ManageDialog } from "../ManageDialog";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";

const NAME = "Unreadable project";

export function UnreadableProjects(): ReactElement | null {
  const unreadable = useProjectsStore((state) => state.unreadable);
  if (unreadable.length === 0) return null;
  return (
    <Section caption="Cannot be opened">
      <RowGroup>
        {unreadable.map(({ id, problem }) => (
          <ListRow
            key={id}
            title={NAME}
            detail={problem}
            leading={<Icon name="alert-outline" colour={colours.caution} />}
            trailing={
              <ManageDialog
                name={NAME}
                warning="Delete this project's file for good?"
                onDelete={() => deleteProjects([id])}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
