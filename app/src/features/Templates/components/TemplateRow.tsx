import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/common/components/Badge";
import { IconTile } from "@/common/components/IconTile";
import { OverflowMenu } from "@/common/components/OverflowMenu";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { radii } from "@/common/theme/tokens";

import { useTemplateMenu } from "../hooks/useTemplateMenu";
import type { TemplateEntry } from "../services/templateEntries";

export function TemplateRow({ entry }: { entry: TemplateEntry }): ReactNode {
  const { t } = useTranslation("templates");
  const styles = useStyles();
  const { isPhone } = useTheme();
  const navigation = useAppNavigation();
  const { published } = entry;
  const name = entry.name || t("untitled");
  const menuItems = useTemplateMenu(entry, name);
  const details = [
    t("questionCount", { count: entry.questionCount }),
    !isPhone && t("sectionCount", { count: entry.sectionCount }),
    published && t("usage", { count: published.auditCount }),
  ];

  return (
    <Row gap={0} style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate("TemplateEditor", { templateId: entry.id })
        }
        style={styles.target}
      >
        <IconTile
          icon={published ? "format-list-checks" : "pencil-outline"}
          tone={published ? "primary" : "warning"}
        />
        <Column fill gap={8} style={styles.content}>
          <Column gap={2} style={styles.text}>
            <Text variant="heading">{name}</Text>
            <Text variant="caption" tone="muted">
              {details.filter(Boolean).join(" · ")}
            </Text>
          </Column>
          <Row wrap gap={6}>
            {entry.hasDraft && <Badge tone="warning" label={t("draft")} />}
            {published && (
              <Badge label={t("version", { number: published.version })} />
            )}
          </Row>
        </Column>
      </Touchable>
      <OverflowMenu
        title={name}
        label={t("actionsFor", { name })}
        items={menuItems}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    marginBottom: 10,
    paddingEnd: 8,
  },
  target: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: 16,
    padding: 16,
    paddingEnd: 8,
  },
  content: isPhone ? {} : { alignItems: "center", flexDirection: "row" },
  text: isPhone ? {} : { flex: 1 },
}));
