import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { Card } from "@/common/components/Card";
import { Text } from "@/common/components/Text";
import { SubmitButton } from "@/common/forms/SubmitButton";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import { useIsOnline, useServices } from "@/common/hooks/useServices";

import { companyCodeSchema } from "../services/accountSchemas";
import { CodeField } from "./CodeField";

export function AddCompanyCard(): ReactNode {
  const { t } = useTranslation("auth");
  const { session } = useServices();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(companyCodeSchema),
    defaultValues: { code: "" },
  });
  const submission = useFormSubmit(
    form,
    ({ code }) => session.addCompany(code),
    { errorFields: { unknown_company: "code" } },
  );

  return (
    <Card title={t("companies.add")} gap={16}>
      <Text tone="muted">{t("companies.addMessage")}</Text>
      <CodeField
        control={form.control}
        name="code"
        label={t("companies.code")}
        hint={t("companies.codeHint")}
        onSubmitEditing={submission.submit}
      />
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t("companies.offline")}
        />
      )}
      <SubmitButton
        label={t("companies.add")}
        isDisabled={!isOnline}
        submission={submission}
      />
    </Card>
  );
}
