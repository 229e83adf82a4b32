import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TIERS } from "@/mix/tiers";
import { useTier } from "@/store/entitlementStore";
import { useProjectsStore } from "@/store/projectsStore";
import { TARGET } from "@/theme/theme";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { LatestDraft } from "./LatestDraft";
import { ProjectRow } from "./ProjectRow";
import { UnreadableProjects } from "./UnreadableProjects";

const RECENT_COUNT = 3;

/** Home's way back into earlier work, in every tier. */
export function RecentProjects(): ReactElement | null {
  const { navigate } = useNavigation();
  const { hasProTools } = TIERS[useTier()];
  const { mixes, unreadable } = useProjectsStore();
  if (!hasProTools)
    return (
      <>
        <LatestDraft />
        <UnreadableProjects />
      </>
    );
  if (mixes.length + unreadable.length === 0) return null;
  return (
    <Section caption="Recent projects">
      <RowGroup>
        {mixes.slice(0, RECENT_COUNT).map((mix) => (
          <ProjectRow key={mix.project.id} mix={mix} />
        ))}
        <ListRow
          title="All projects"
          leading={
            <View style={styles.icon}>
              <Icon name="folder-outline" />
            </View>
          }
          onPress={() => navigate("Projects")}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  icon: { width: TARGET, alignItems: "center" },
});
