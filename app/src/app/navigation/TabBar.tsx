import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import type { TabName } from "@/common/navigation/routes";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { fonts, radii } from "@/common/theme/tokens";

const TAB_ICONS: Record<TabName, { selected: IconName; idle: IconName }> = {
  AuditPlan: {
    selected: "clipboard-text-clock",
    idle: "clipboard-text-clock-outline",
  },
  Actions: { selected: "clipboard-check", idle: "clipboard-check-outline" },
  Insights: { selected: "chart-box", idle: "chart-box-outline" },
  Templates: { selected: "format-list-checks", idle: "format-list-checks" },
  Settings: { selected: "cog", idle: "cog-outline" },
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selected]}>
              <Icon
                name={TAB_ICONS[name][isSelected ? "selected" : "idle"]}
                color={
                  isSelected ? colors.tones.primary.text : colors.mutedText
                }
              />
            </View>
            <Text
              variant="captionStrong"
              tone={isSelected ? undefined : "muted"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={[styles.label, !isSelected && styles.idleLabel]}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: "row",
    justifyContent: "center",
  },
  tab: {
    alignItems: "center",
    flex: 1,
    gap: 2,
    maxWidth: 130,
    paddingBottom: 8,
    paddingTop: 10,
  },
  indicator: {
    alignItems: "center",
    borderRadius: radii.full,
    height: 30,
    justifyContent: "center",
    overflow: "hidden",
    width: 58,
  },
  selected: { backgroundColor: colors.tones.primary.container },
  label: { fontSize: 12 },
  idleLabel: { fontFamily: fonts.medium },
}));
