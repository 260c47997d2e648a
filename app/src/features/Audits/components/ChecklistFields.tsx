import { useEffect, useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { SelectField } from "@/common/components/SelectField";
import { useSystems, useTemplates } from "@/common/hooks/companyQueries";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { categoryIcons } from "@/common/theme/appearances";
import { SystemDialog } from "@/features/Templates";

import { getOnlyId, type AuditFormValues } from "../services/auditForm";

/** Selects a company's first system or checklist, added while the form is open. */
function useOnlyOption(
  { value, onChange }: { value: string; onChange: (id: string) => void },
  options: readonly { id: string }[] = [],
): void {
  const onlyId = getOnlyId(options);
  useEffect(() => {
    if (value === "" && onlyId !== "") onChange(onlyId);
  }, [value, onlyId, onChange]);
}

export function ChecklistFields({
  isTemplateFrozen,
}: {
  isTemplateFrozen: boolean;
}): ReactNode {
  const { t } = useTranslation("audits");
  const [isAddingSystem, setIsAddingSystem] = useState(false);
  const navigation = useAppNavigation();
  const systems = useSystems().data;
  const templates = useTemplates().data;
  const system = useController<AuditFormValues, "systemId">({
    name: "systemId",
  });
  const template = useController<AuditFormValues, "templateId">({
    name: "templateId",
  });
  useOnlyOption(system.field, systems);
  useOnlyOption(template.field, templates);
  return (
    <>
      {isAddingSystem && (
        <SystemDialog
          systems={systems ?? []}
          onClose={() => setIsAddingSystem(false)}
        />
      )}
      {systems?.length === 0 ? (
        <Banner
          tone={system.fieldState.error ? "negative" : "information"}
          message={t("form.noSystems")}
          action={{
            label: t("form.addSystem"),
            onPress: () => setIsAddingSystem(true),
          }}
        />
      ) : (
        <SelectField
          label={t("form.system")}
          options={(systems ?? []).map(({ id, name, category }) => ({
            value: id,
            label: name,
            icon: categoryIcons[category],
          }))}
          value={system.field.value}
          onChange={system.field.onChange}
          error={system.fieldState.error?.message}
        />
      )}
      {templates?.length === 0 ? (
        <Banner
          tone={template.fieldState.error ? "negative" : "information"}
          message={t("form.noTemplates")}
          action={{
            label: t("form.addTemplate"),
            onPress: () => navigation.navigate("TemplateEditor"),
          }}
        />
      ) : (
        <SelectField
          label={t("form.template")}
          options={(templates ?? []).map(
            ({ id, name, questionCount, version }) => ({
              value: id,
              label: name,
              description: t("form.templateSummary", {
                count: questionCount,
                version,
              }),
            }),
          )}
          value={template.field.value}
          onChange={template.field.onChange}
          isDisabled={isTemplateFrozen}
          hint={isTemplateFrozen ? t("form.templateFrozen") : undefined}
          error={template.fieldState.error?.message}
        />
      )}
    </>
  );
}
