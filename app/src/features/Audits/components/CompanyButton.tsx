import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { useTheme } from "@/common/theme/theme";
import { TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

export function CompanyButton(): ReactNode {
  const { t } = useTranslation("audits");
  const { colors, isPhone } = useTheme();
  const { company } = useWorkspace();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t("plan.switchCompany", { company: company.name })}
      onPress={() => navigation.navigate("CompanySetup")}
      style={styles.button}
    >
      {!isPhone && <Icon name="domain" size={18} color={colors.mutedText} />}
      <Text variant="label" tone="muted" numberOfLines={1}>
        {company.name}
      </Text>
      <Icon name="chevron-down" size={18} color={colors.mutedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    flexDirection: "row",
    gap: 6,
    marginVertical: -14,
    maxWidth: 420,
    minHeight: TOUCH_TARGET_SIZE,
    zIndex: 1,
  },
});
