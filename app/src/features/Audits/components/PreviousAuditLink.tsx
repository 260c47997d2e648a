import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DetailRow } from "@/common/components/DetailRow";
import { Icon } from "@/common/components/Icon";
import { Column } from "@/common/components/Stack";
import { Touchable } from "@/common/components/Touchable";
import { useAudit } from "@/common/hooks/auditQueries";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { useTheme } from "@/common/theme/theme";
import { TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

/** Renders nothing while the audit is not on the device. */
export function PreviousAuditLink({ auditId }: { auditId: string }): ReactNode {
  const { t } = useTranslation("actions");
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const audit = useAudit(auditId).data;
  if (!audit) return null;
  const findingCount = t("previous.findingCount", {
    count: audit.findingCount,
  });
  return (
    <Touchable
      onPress={() => {
        // The second tap of a double tap would push the same audit again.
        if (navigation.isFocused()) navigation.push("AuditDetail", { auditId });
      }}
      style={styles.link}
    >
      <Column fill>
        <DetailRow
          icon="repeat"
          label={t("previous.audit")}
          value={`${formatDate(audit.startDate)} · ${findingCount}`}
        />
      </Column>
      <Icon name="chevron-right" color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: "center",
    flexDirection: "row",
    marginVertical: -4,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
