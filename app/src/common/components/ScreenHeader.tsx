import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

export interface ScreenHeaderProps {
  title: string;
  /** The context above the title, such as the company or the audit. */
  eyebrow?: ReactNode;
  /** A tab has no Back button. */
  isTab?: boolean;
  /** Rendered after the title. */
  badge?: ReactNode;
  /** The main buttons, in the title row. They wrap below it when narrow. */
  actions?: ReactNode;
  /** Secondary controls, in the row of the Back button. */
  toolbar?: ReactNode;
}

export function ScreenHeader({
  title,
  eyebrow,
  isTab = false,
  badge,
  actions,
  toolbar,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context =
    typeof eyebrow === "string" ? (
      <Text variant="label" tone="muted" numberOfLines={1}>
        {eyebrow}
      </Text>
    ) : (
      eyebrow
    );
  return (
    <Column gap={16}>
      {!isTab && (
        <Row gap={12}>
          <IconButton
            icon="arrow-left"
            label={t("back")}
            isOutlined
            onPress={() => navigation.goBack()}
          />
          <Column fill>{context}</Column>
          {toolbar}
        </Row>
      )}
      <Row wrap gap={12} align="flex-end" justify="space-between">
        <Column gap={2} style={styles.shrinking}>
          {isTab && context}
          <Row wrap gap={12} style={styles.titleRow}>
            <Text role="heading" variant="display">
              {title}
            </Text>
            {badge}
          </Row>
        </Column>
        {actions && (
          <Row wrap gap={12} style={styles.shrinking}>
            {actions}
          </Row>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  titleRow: { minHeight: 48, rowGap: 4 },
});
