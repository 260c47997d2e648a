import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/common/components/Icon";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { useTheme } from "@/common/theme/theme";
import { TOUCH_TARGET_SIZE } from "@/common/theme/tokens";
import type { CorrectiveAction } from "@/domain/records";

import { useOwnerName } from "../hooks/actionQueries";
import { ActionStateBadge, DueLabel } from "./ActionBadges";

const SEPARATOR = " · ";

interface ActionLinkProps {
  action: CorrectiveAction;
  onPress: () => void;
}

/** A compact summary of an action, shown under its finding. */
export function ActionLink({ action, onPress }: ActionLinkProps): ReactNode {
  const { t } = useTranslation("actions");
  const { colors } = useTheme();
  const getOwnerName = useOwnerName();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name="clipboard-check-outline" size={20} color={colors.mutedText} />
      <Row fill wrap style={styles.summary}>
        <Column style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {action.action.trim() || t("action")}
          </Text>
          <Text variant="caption" tone="muted">
            {getOwnerName(action)}
            {SEPARATOR}
            <DueLabel action={action} />
          </Text>
        </Column>
        <ActionStateBadge action={action} />
      </Row>
      <Icon name="chevron-right" color={colors.mutedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: "center",
    flexDirection: "row",
    gap: 10,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 8,
  },
  summary: { rowGap: 4 },
  text: { flexBasis: 200, flexGrow: 1, flexShrink: 1 },
});
