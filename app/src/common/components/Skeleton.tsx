import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";
import { radii } from "@/common/theme/tokens";

import { Card } from "./Card";
import { Column, Row } from "./Stack";

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label={t("loading")} accessible gap={12}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap={16}>
            <View style={styles.tile} />
            <Column fill gap={10}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    backgroundColor: colors.inset,
    borderRadius: radii.field,
    height: 48,
    width: 48,
  },
  line: {
    backgroundColor: colors.inset,
    borderRadius: radii.full,
    height: 14,
    width: "60%",
  },
  shortLine: { width: "35%" },
}));
