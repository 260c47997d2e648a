import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { FooterButton } from "@/common/components/FooterButton";
import { Card } from "@/common/components/Card";
import { FormTextField } from "@/common/components/FormTextField";
import { Screen } from "@/common/components/Screen";
import { Text } from "@/common/components/Text";
import { runTask } from "@/common/feedback/messages";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { FORM_MAX_WIDTH } from "@/common/theme/tokens";
import { TEXT_LIMITS } from "@/domain/text";

import { useAuditForm, type AuditFormSource } from "../hooks/useAuditForm";
import { AuditorFields } from "./AuditorFields";
import { ChecklistFields } from "./ChecklistFields";
import { OptionalFields } from "./OptionalFields";
import { ScheduleFields } from "./ScheduleFields";

export function AuditForm({ source }: { source: AuditFormSource }): ReactNode {
  const { t } = useTranslation("audits");
  const { company } = useWorkspace();
  const { form, hasRestoredDraft, discardDraft, isSubmitted, submit } =
    useAuditForm(source);
  const { editedAudit } = source;
  const { errors } = form.formState;
  return (
    <FormProvider {...form}>
      <Screen
        title={t(editedAudit ? "form.editTitle" : "createAudit")}
        eyebrow={company.name}
        maxWidth={FORM_MAX_WIDTH}
        footer={
          <>
            {Object.keys(errors).length > 0 && (
              <Text variant="caption" tone="negative">
                {t("form.hasErrors")}
              </Text>
            )}
            <FooterButton
              variant="primary"
              icon="check"
              label={t(editedAudit ? "form.save" : "form.schedule")}
              isLoading={isSubmitted}
              onPress={() => runTask(submit)}
            />
          </>
        }
      >
        {hasRestoredDraft && (
          <Banner
            icon="pencil-outline"
            message={t("form.draftRestored")}
            action={{ label: t("form.discardDraft"), onPress: discardDraft }}
          />
        )}
        <Card gap={16}>
          <FormTextField
            control={form.control}
            name="title"
            label={t("form.title")}
            maxLength={TEXT_LIMITS.name}
          />
          <ChecklistFields isTemplateFrozen={Boolean(editedAudit?.startedAt)} />
        </Card>
        <ScheduleFields />
        <AuditorFields />
        <OptionalFields />
      </Screen>
    </FormProvider>
  );
}
