import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { ProgressRing } from "@/common/components/ProgressRing";
import { Column, Row } from "@/common/components/Stack";
import { resultAppearances } from "@/common/theme/appearances";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { radii } from "@/common/theme/tokens";

const QUESTION_ROWS = [
  { result: "positive", width: "82%" },
  { result: "negative", width: "64%" },
  { result: "positive", width: "74%" },
] as const;

const SIGNATURE_PATH =
  "M6 38C18 10 28 2 27 16S14 50 24 38 40 18 40 28s6 10 12 0 6 8 14 4 8-20 10-8 10 10 34-2";

/** A checklist, its progress and a signature, drawn without any text. */
export function BrandIllustration(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.scene}>
      <Column gap={16} style={[styles.card, styles.checklist]}>
        {QUESTION_ROWS.map(({ result, width }) => (
          <Row key={width} gap={14}>
            <IconTile {...resultAppearances[result]} size={40} />
            <Column fill gap={8}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        ))}
      </Column>
      <View style={[styles.card, styles.progress]}>
        <ProgressRing
          size={92}
          total={42}
          segments={[
            { tone: "positive", value: 27 },
            { tone: "negative", value: 4 },
            { tone: "neutral", value: 3 },
          ]}
        >
          <Icon
            name="clipboard-check-outline"
            size={30}
            color={colors.primary}
          />
        </ProgressRing>
      </View>
      <Row gap={12} style={[styles.card, styles.signature]}>
        <IconTile icon="draw" size={40} />
        <Svg width={116} height={48} fill="none">
          <Path
            d={SIGNATURE_PATH}
            stroke={colors.text}
            strokeLinecap="round"
            strokeWidth={2.2}
          />
        </Svg>
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scene: { alignSelf: "center", height: 290, maxWidth: 420, width: "100%" },
  card: {
    backgroundColor: colors.surface,
    borderRadius: 20,
    boxShadow: "0 16px 40px rgba(30, 10, 70, 0.35)",
    padding: 16,
    position: "absolute",
  },
  checklist: { left: 0, padding: 22, right: 64, top: 44 },
  progress: { right: 0, top: 0 },
  signature: { bottom: 0, paddingVertical: 12, right: 24 },
  line: {
    backgroundColor: colors.border,
    borderRadius: radii.full,
    height: 10,
  },
  shortLine: { height: 8, opacity: 0.55, width: "40%" },
}));
