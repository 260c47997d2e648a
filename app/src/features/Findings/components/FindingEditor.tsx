import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInputInstance } from "react-native";

import { SeverityBadge } from "@/common/components/Badge";
import { Banner } from "@/common/components/Banner";
import { Card } from "@/common/components/Card";
import { ChipGroup } from "@/common/components/ChipGroup";
import { Icon } from "@/common/components/Icon";
import { IconButton } from "@/common/components/IconButton";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { TextField } from "@/common/components/TextField";
import { severityTones } from "@/common/theme/appearances";
import { useTheme } from "@/common/theme/theme";
import { type ReferencedFinding, SEVERITIES } from "@/domain/findings";
import { TEXT_LIMITS } from "@/domain/text";
import { AddActionButton, FindingActions } from "@/features/Actions";
import { DictateButton } from "@/features/Evidence";

import {
  useFindingEditor,
  type FindingValues,
} from "../hooks/useFindingEditor";
import { FindingMenu } from "./FindingMenu";

const ASCENDING_SEVERITIES = [...SEVERITIES].reverse();

interface FindingEditorProps {
  values: FindingValues;
  /** Absent until the finding has a description and is stored. */
  finding?: ReferencedFinding;
  isReadOnly: boolean;
  needsReview?: boolean;
  autoFocus?: boolean;
  /** Each increase focuses the empty description and shows why. */
  blockedCount?: number;
  onDiscard?: () => void;
}

export function FindingEditor({
  values,
  finding,
  isReadOnly,
  needsReview = false,
  autoFocus,
  blockedCount = 0,
  onDiscard,
}: FindingEditorProps): ReactNode {
  const { t } = useTranslation(["findings", "common"]);
  const { colors, isLarge } = useTheme();
  const inputRef = useRef<TextInputInstance>(null);
  const { description, severity, changeDescription, changeSeverity, flush } =
    useFindingEditor(values);
  const isEmpty = description.trim() === "";

  useEffect(() => {
    if (blockedCount > 0) inputRef.current?.focus();
  }, [blockedCount]);

  const severityControl = isReadOnly ? (
    <Row>
      <SeverityBadge severity={severity} />
    </Row>
  ) : (
    <ChipGroup
      label={t("severity")}
      value={severity}
      onChange={changeSeverity}
      options={ASCENDING_SEVERITIES.map((value) => ({
        value,
        label: t(`common:severity.${value}`),
        tone: severityTones[value],
        icon: value === severity ? "check" : undefined,
      }))}
    />
  );

  return (
    <Card role="group" aria-label={t("finding")} gap={6} style={styles.card}>
      <Row style={styles.header}>
        <Icon name="flag" color={colors.tones[severityTones[severity]].text} />
        <Text variant="heading">{t("finding")}</Text>
        <Column fill>
          <Text variant="caption" tone="muted">
            {finding?.reference}
          </Text>
        </Column>
        {isLarge && severityControl}
        {finding && <AddActionButton finding={finding} isLabelHidden />}
        {finding && <FindingMenu finding={finding} isReadOnly={isReadOnly} />}
        {onDiscard && (
          <IconButton icon="close" label={t("discard")} onPress={onDiscard} />
        )}
      </Row>
      {!isLarge && severityControl}
      {needsReview && (
        <Banner tone="warning" icon="alert" message={t("needsReviewHint")} />
      )}
      {isReadOnly ? (
        <Text selectable>{description}</Text>
      ) : (
        <TextField
          ref={inputRef}
          label={t("description")}
          isLabelHidden
          placeholder={t("descriptionPlaceholder")}
          multiline
          minLines={1}
          autoFocus={autoFocus}
          maxLength={TEXT_LIMITS.longText}
          value={description}
          onChangeText={changeDescription}
          onBlur={() => void flush()}
          error={isEmpty && blockedCount > 0 ? t("required") : undefined}
          hint={finding && isEmpty ? t("emptyDescription") : undefined}
          trailing={
            <DictateButton
              auditId={values.auditId}
              questionId={values.questionId}
              findingId={finding?.id}
              label={t("dictate")}
              onTranscript={(transcript) =>
                changeDescription(`${description} ${transcript}`.trim())
              }
            />
          }
        />
      )}
      {finding && (
        <FindingActions
          finding={finding}
          hasAddButton={false}
          style={styles.actions}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, paddingTop: 8 },
  header: { minHeight: 48 },
  actions: { marginBottom: -8 },
});
