import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/common/components/Avatar";
import { SeverityBadge } from "@/common/components/Badge";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { useToday } from "@/common/hooks/useToday";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import type { ActionItem } from "@/database/repositories/actions";

import { useOwnerName } from "../hooks/actionQueries";
import { getActionState, stateAppearances } from "../services/actionState";
import { ActionStateBadge, DueLabel } from "./ActionBadges";

export const ActionRow = memo(function ActionRow({
  action,
}: {
  action: ActionItem;
}): ReactNode {
  const { colors, isWide, isLarge } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const ownerName = useOwnerName()(action);
  const state = getActionState(action, useToday());
  const { audit, finding } = action;
  const actionText = action.action.trim();
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate("CorrectiveAction", { actionId: action.id })
        }
        style={styles.content}
      >
        {isLarge && <IconTile {...stateAppearances[state]} />}
        <Column fill={isWide} gap={4}>
          <Text variant="heading" numberOfLines={2}>
            {actionText || finding.description}
          </Text>
          {actionText !== "" && (
            <Text variant="caption" tone="muted" numberOfLines={isWide ? 1 : 2}>
              {finding.description}
            </Text>
          )}
          <Row style={styles.source}>
            <SeverityBadge severity={finding.severity} />
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {[audit.title, audit.site].join(" · ")}
            </Text>
          </Row>
        </Column>
        <Row wrap={!isWide} gap={10}>
          <Avatar name={ownerName} size={36} />
          <Column style={styles.owner}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {ownerName}
            </Text>
            <DueLabel action={action} />
          </Column>
          <View style={styles.state}>
            <ActionStateBadge action={action} />
          </View>
          {isWide && <Icon name="chevron-right" color={colors.mutedText} />}
        </Row>
      </Touchable>
    </Card>
  );
});

const useStyles = createStyleHook(({ isWide }) => ({
  card: { marginBottom: 10 },
  content: isWide
    ? { alignItems: "center", flexDirection: "row", gap: 16, padding: 16 }
    : { gap: 12, padding: 16 },
  source: { marginTop: 2 },
  owner: isWide ? { width: 160 } : { flexBasis: 120, flexGrow: 1 },
  state: isWide ? { alignItems: "flex-end", minWidth: 144 } : {},
}));
