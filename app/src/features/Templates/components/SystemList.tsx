import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { IconTile } from "@/common/components/IconTile";
import { ListRow } from "@/common/components/ListRow";
import { QueryView } from "@/common/components/QueryView";
import { Column } from "@/common/components/Stack";
import { useSystems } from "@/common/hooks/companyQueries";
import { categoryIcons } from "@/common/theme/appearances";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { type SystemSummary } from "@/database/repositories/systems";

import { SystemDialog } from "./SystemDialog";

export function SystemList({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation("templates");
  const styles = useStyles();
  const [editedSystem, setEditedSystem] = useState<
    SystemSummary | "new" | null
  >(null);
  const query = useSystems();

  return (
    <QueryView query={query}>
      {(systems) => (
        <Card
          isFlush
          title={title}
          style={title === undefined && styles.untitled}
        >
          {systems.length === 0 && (
            <ListRow
              leading={
                <IconTile icon="shape-outline" tone="neutral" size={40} />
              }
              title={t("systems.emptyTitle")}
              description={t("systems.emptyMessage")}
            />
          )}
          {systems.map((system, index) => (
            <ListRow
              key={system.id}
              leading={
                <IconTile icon={categoryIcons[system.category]} size={40} />
              }
              title={system.name}
              description={t("usage", { count: system.auditCount })}
              hasDivider={title !== undefined || index > 0}
              onPress={() => setEditedSystem(system)}
            />
          ))}
          <Column style={styles.footer}>
            <Button
              variant="tonal"
              icon="plus"
              label={t("systems.add")}
              onPress={() => setEditedSystem("new")}
            />
          </Column>
          {editedSystem !== null && (
            <SystemDialog
              system={editedSystem === "new" ? undefined : editedSystem}
              systems={systems}
              onClose={() => setEditedSystem(null)}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}

const useStyles = createStyleHook(({ isPhone }) => ({
  untitled: { paddingTop: 8 },
  footer: { padding: isPhone ? 16 : 20, paddingTop: 12 },
}));
