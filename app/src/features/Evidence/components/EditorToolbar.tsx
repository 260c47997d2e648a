import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "@/common/components/Icon";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

import type { Tool } from "../services/annotation";
import { type MarkColorName, markColors } from "../styles/mediaColors";

const TOOLS: { name: Tool; icon: IconName }[] = [
  { name: "pen", icon: "draw" },
  { name: "arrow", icon: "arrow-top-right" },
  { name: "rectangle", icon: "rectangle-outline" },
  { name: "label", icon: "format-text" },
];
const COLOR_NAMES = Object.keys(markColors) as MarkColorName[];

interface EditorToolbarProps {
  tool: Tool;
  colorName: MarkColorName;
  onToolChange: (tool: Tool) => void;
  onColorChange: (colorName: MarkColorName) => void;
}

export function EditorToolbar({
  tool,
  colorName,
  onToolChange,
  onColorChange,
}: EditorToolbarProps): ReactNode {
  const { t } = useTranslation("evidence");
  const { colors, isPhone } = useTheme();
  const styles = useStyles();
  return (
    <Row wrap gap={isPhone ? 8 : 24} justify="center" style={styles.toolbar}>
      <Row
        role="radiogroup"
        aria-label={t("editor.tools")}
        wrap
        gap={4}
        justify="center"
        style={styles.group}
      >
        {TOOLS.map(({ name, icon }) => {
          const isSelected = name === tool;
          const color = isSelected ? colors.onPrimary : colors.text;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`editor.tool.${name}`)}
              aria-checked={isSelected}
              onPress={() => onToolChange(name)}
              style={[styles.tool, isSelected && styles.selectedTool]}
            >
              <Icon name={icon} color={color} />
              <Text variant="captionStrong" style={{ color }}>
                {t(`editor.tool.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Row role="radiogroup" aria-label={t("editor.colors")} gap={0}>
        {COLOR_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`editor.color.${name}`)}
            aria-checked={name === colorName}
            onPress={() => onColorChange(name)}
            style={[styles.color, name === colorName && styles.selectedColor]}
          >
            <View
              style={[styles.swatch, { backgroundColor: markColors[name] }]}
            />
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  toolbar: { padding: 12 },
  group: {
    backgroundColor: colors.surface,
    borderRadius: radii.card + 2,
    flexShrink: 1,
    padding: 4,
  },
  tool: {
    alignItems: "center",
    borderRadius: radii.button,
    justifyContent: "center",
    minHeight: 56,
    minWidth: isPhone ? 64 : 88,
    paddingHorizontal: isPhone ? 6 : 12,
  },
  selectedTool: { backgroundColor: colors.primary },
  color: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: radii.full,
    borderWidth: 2,
    height: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE,
  },
  selectedColor: { borderColor: colors.text },
  swatch: {
    borderColor: colors.mutedText,
    borderRadius: radii.full,
    borderWidth: 1,
    height: 32,
    width: 32,
  },
}));
