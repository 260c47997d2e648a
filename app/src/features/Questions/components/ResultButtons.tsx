import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { resultAppearances } from "@/common/theme/appearances";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { radii } from "@/common/theme/tokens";
import type { AnswerResult } from "@/domain/records";

interface ResultButtonsProps {
  value: AnswerResult;
  allowNA: boolean;
  isReadOnly: boolean;
  onChange: (result: AnswerResult) => void;
}

export function ResultButtons({
  value,
  allowNA,
  isReadOnly,
  onChange,
}: ResultButtonsProps): ReactNode {
  const { t } = useTranslation(["questions", "common"]);
  const { colors } = useTheme();
  const styles = useStyles();
  const results: AnswerResult[] = allowNA
    ? ["positive", "negative", "na"]
    : ["positive", "negative"];
  return (
    <Row
      role="radiogroup"
      aria-label={t("result")}
      align="stretch"
      style={styles.group}
    >
      {results.map((result) => {
        const { tone, icon, outlineIcon } = resultAppearances[result];
        const toneColor = colors.tones[tone].text;
        const isSelected = result === value;
        return (
          <Touchable
            key={result}
            role="radio"
            aria-label={t(`common:result.${result}`)}
            aria-checked={isSelected}
            disabled={isReadOnly}
            onPress={() => onChange(result)}
            style={[
              styles.button,
              isSelected && {
                backgroundColor: toneColor,
                borderColor: toneColor,
              },
              isReadOnly && !isSelected && styles.unavailable,
            ]}
          >
            <Icon
              name={isSelected ? icon : outlineIcon}
              size={28}
              color={isSelected ? colors.onTone : toneColor}
            />
            <Text
              variant="heading"
              isCentered
              maxFontSizeMultiplier={1.5}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {t(`common:result.${result}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  group: { gap: isPhone ? 8 : 12 },
  button: {
    alignItems: "center",
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    flex: 1,
    flexDirection: isPhone ? "column" : "row",
    gap: isPhone ? 2 : 10,
    justifyContent: "center",
    minHeight: isPhone ? 76 : 64,
    padding: 4,
  },
  unavailable: { opacity: 0.45 },
  label: { fontSize: isPhone ? 15 : 17 },
  selectedLabel: { color: colors.onTone },
}));
