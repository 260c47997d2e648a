import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/common/components/Badge";
import { type MenuItem, OverflowMenu } from "@/common/components/OverflowMenu";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { TOUCH_TARGET_SIZE } from "@/common/theme/tokens";
import type { Role } from "@/domain/records";

interface TeamRowProps {
  leading: ReactNode;
  title: string;
  description: string;
  role: Role;
  menuItems: MenuItem[];
}

export function TeamRow({
  leading,
  title,
  description,
  role,
  menuItems,
}: TeamRowProps): ReactNode {
  const { t } = useTranslation(["team", "common"]);
  const styles = useStyles();
  return (
    <Row gap={14} style={styles.row}>
      {leading}
      <View style={styles.details}>
        <Column style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        </Column>
        <Badge
          label={t(`common:role.${role}`)}
          tone={role === "planner" ? "primary" : "neutral"}
        />
      </View>
      <View style={styles.menu}>
        <OverflowMenu
          title={title}
          label={t("actionsFor", { name: title })}
          items={menuItems}
        />
      </View>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  row: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    minHeight: 73,
    paddingEnd: 8,
    paddingStart: isPhone ? 16 : 20,
    paddingVertical: 12,
  },
  details: {
    alignItems: isPhone ? "flex-start" : "center",
    flex: 1,
    flexDirection: isPhone ? "column" : "row",
    gap: 6,
    justifyContent: "space-between",
  },
  text: { flexShrink: 1, maxWidth: "100%" },
  // On a tablet the width keeps the badges aligned in a row without a menu.
  menu: isPhone ? {} : { width: TOUCH_TARGET_SIZE },
}));
