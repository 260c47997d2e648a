import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Byline } from "@/common/components/Byline";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import type { ActionStatus, CorrectiveAction } from "@/domain/records";

import { stateAppearances } from "../services/actionState";

const MARKER_SIZE = 38;

interface StepProps {
  status: ActionStatus;
  userId: string | null;
  /** Null until the step is reached. */
  timestamp: string | null;
  pendingText?: string;
}

function Step({
  status,
  userId,
  timestamp,
  pendingText,
}: StepProps): ReactNode {
  const { t } = useTranslation("actions");
  const { colors } = useTheme();
  const styles = useStyles();
  const isLast = status === "verified";
  return (
    <Row accessible gap={12} align="stretch">
      <Column align="center">
        {timestamp === null ? (
          <View style={styles.pendingMarker}>
            <Icon
              name={stateAppearances[status].icon}
              size={MARKER_SIZE / 2}
              color={colors.tones.neutral.chart}
            />
          </View>
        ) : (
          <IconTile {...stateAppearances[status]} size={MARKER_SIZE} />
        )}
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill style={!isLast && styles.spaced}>
        <Text variant="bodyStrong" tone={timestamp ? undefined : "muted"}>
          {t(`state.${status}`)}
        </Text>
        {timestamp === null ? (
          <Text variant="caption" tone="muted">
            {pendingText}
          </Text>
        ) : (
          <Byline userId={userId} timestamp={timestamp} />
        )}
      </Column>
    </Row>
  );
}

export function ProgressCard({
  action,
}: {
  action: CorrectiveAction;
}): ReactNode {
  const { t } = useTranslation("actions");
  return (
    <Card title={t("detail.progress")} gap={14}>
      <Column>
        <Step
          status="open"
          userId={action.createdBy}
          timestamp={action.createdAt}
        />
        <Step
          status="done"
          userId={action.doneBy}
          timestamp={action.doneAt}
          pendingText={t("detail.awaitsOwner")}
        />
        <Step
          status="verified"
          userId={action.verifiedBy}
          timestamp={action.verifiedAt}
          pendingText={t("detail.awaitsVerification")}
        />
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pendingMarker: {
    alignItems: "center",
    borderColor: colors.tones.neutral.chart,
    borderRadius: 11,
    borderStyle: "dashed",
    borderWidth: 1.5,
    height: MARKER_SIZE,
    justifyContent: "center",
    width: MARKER_SIZE,
  },
  connector: {
    backgroundColor: colors.border,
    flex: 1,
    marginVertical: 4,
    width: 2,
  },
  spaced: { paddingBottom: 24 },
}));
