import type { ReactNode } from "react";
import { View } from "react-native";
import { Switch } from "react-native-paper";

import { createStyleHook } from "@/common/theme/createStyleHook";
import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Column } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: ToneName;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: "button" | "menuitem" | "radio" | "checkbox";
  isChecked?: boolean;
  /** Draws a line above the row. */
  hasDivider?: boolean;
}

function getIndicatorIcon(
  role: ListRowProps["role"],
  isChecked: boolean | undefined,
): IconName {
  if (role === "radio") return isChecked ? "radiobox-marked" : "radiobox-blank";
  if (role === "checkbox") {
    return isChecked ? "checkbox-marked" : "checkbox-blank-outline";
  }
  return "chevron-right";
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  role = "button",
  isChecked,
  hasDivider = false,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const style = [styles.row, hasDivider && styles.divided];
  const iconColor = tone ? colors.tones[tone].text : colors.mutedText;
  const indicator = onPress && role !== "menuitem" && (
    <Icon
      name={getIndicatorIcon(role, isChecked)}
      color={isChecked ? colors.primary : colors.mutedText}
    />
  );
  const content = (
    <>
      {icon ? <Icon name={icon} color={iconColor} /> : leading}
      <Column fill>
        <Text variant="bodyStrong" tone={tone}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </Column>
      {trailing ?? indicator}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "description" | "icon" | "hasDivider"
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          hitSlop={12}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 14,
    minHeight: 56,
    paddingHorizontal: isPhone ? 16 : 20,
    paddingVertical: 10,
  },
  divided: { borderTopColor: colors.border, borderTopWidth: 1 },
}));
