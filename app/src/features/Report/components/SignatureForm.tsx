import { type ReactNode, useRef } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewInstance } from "react-native";

import { FooterButton } from "@/common/components/FooterButton";
import { Card } from "@/common/components/Card";
import { FormTextField } from "@/common/components/FormTextField";
import { Panes } from "@/common/components/Panes";
import { Screen } from "@/common/components/Screen";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { runTask } from "@/common/feedback/messages";
import { useTheme } from "@/common/theme/theme";
import { TEXT_LIMITS } from "@/domain/text";

import { useSignatureForm } from "../hooks/useSignatureForm";
import type { Report } from "../services/reportModel";
import { SignaturePad } from "./SignaturePad";
import { SigningSummary } from "./SigningSummary";

const TEXT_FIELDS = [
  { name: "operatorName", labelKey: "signing.name" },
  { name: "operatorRole", labelKey: "signing.role" },
] as const;

export function SignatureForm({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation(["report", "common"]);
  const { isWide } = useTheme();
  const inkRef = useRef<ViewInstance>(null);
  const { form, isSubmitted, submit } = useSignatureForm(report, inkRef);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "strokes" });
  const summary = <SigningSummary report={report} />;

  const fields = (
    <Card gap={16}>
      <Row wrap gap={16} align="flex-start">
        {TEXT_FIELDS.map(({ name, labelKey }) => (
          <View key={name} style={styles.field}>
            <FormTextField
              control={control}
              name={name}
              label={t(labelKey)}
              maxLength={TEXT_LIMITS.name}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
            />
          </View>
        ))}
      </Row>
      <SignaturePad
        inkRef={inkRef}
        strokes={field.value}
        error={fieldState.error?.message}
        onAddStroke={(stroke) =>
          field.onChange([...form.getValues("strokes"), stroke])
        }
      />
      <Text variant="caption" tone="muted">
        {t("signing.statement")}
      </Text>
    </Card>
  );

  return (
    <Screen
      title={t("signing.title")}
      eyebrow={report.audit.title}
      footer={
        <>
          <FooterButton
            icon="eraser"
            label={t("signing.clear")}
            isDisabled={field.value.length === 0 || isSubmitted}
            onPress={() => field.onChange([])}
          />
          <FooterButton
            variant="primary"
            icon="check"
            label={t("common:save")}
            isLoading={isSubmitted}
            onPress={() => runTask(submit)}
          />
        </>
      }
    >
      {!isWide && summary}
      <Panes main={fields} side={isWide && summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flexBasis: 200, flexGrow: 1 } });
