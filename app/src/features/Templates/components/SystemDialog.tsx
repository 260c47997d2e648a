import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/common/components/Button";
import { ChipGroup } from "@/common/components/ChipGroup";
import { Field } from "@/common/components/Field";
import { FormTextField } from "@/common/components/FormTextField";
import { runTask } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { FormDialog } from "@/common/forms/FormDialog";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { categoryIcons } from "@/common/theme/appearances";
import {
  deleteSystem,
  saveSystem,
  type SystemSummary,
} from "@/database/repositories/systems";
import type { SystemCategory } from "@/domain/records";
import { TEXT_LIMITS } from "@/domain/text";

const CATEGORIES = Object.keys(categoryIcons) as SystemCategory[];

interface SystemDialogProps {
  /** Absent when adding a system. */
  system?: SystemSummary;
  systems: SystemSummary[];
  onClose: () => void;
}

export function SystemDialog({
  system,
  systems,
  onClose,
}: SystemDialogProps): ReactNode {
  const { t } = useTranslation(["templates", "common"]);
  const { store } = useWorkspace();
  const isNameFree = (name: string) =>
    name === system?.name ||
    systems.every(
      (other) =>
        other.id === system?.id ||
        other.name.toLowerCase() !== name.toLowerCase(),
    );
  const schema = z.object({
    name: z
      .string()
      .trim()
      .min(1, t("common:required"))
      .refine(isNameFree, t("systems.nameTaken")),
    category: z.enum(CATEGORIES),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: system?.name ?? "",
      category: system?.category ?? "quality",
    },
  });
  const submission = useFormSubmit(form, async (values) => {
    await saveSystem(store, { id: system?.id, ...values });
    onClose();
  });

  async function removeSystem({ id, name }: SystemSummary): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("remove.title", { name }),
      message: t("systems.removeMessage"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSystem(store, id);
    onClose();
  }

  const deleteButton = system?.auditCount === 0 && (
    <Button
      variant="danger"
      label={t("common:delete")}
      onPress={() => runTask(() => removeSystem(system))}
    />
  );

  return (
    <FormDialog
      title={t(system ? "systems.edit" : "systems.add")}
      control={form.control}
      submission={submission}
      submitLabel={t("common:save")}
      extraAction={deleteButton}
      onDismiss={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("systems.name")}
        placeholder={t("systems.namePlaceholder")}
        hint={system?.auditCount ? t("systems.inUse") : undefined}
        autoFocus={!system}
        maxLength={TEXT_LIMITS.name}
        onSubmitEditing={submission.submit}
      />
      <Controller
        control={form.control}
        name="category"
        render={({ field }) => (
          <Field label={t("systems.category")}>
            <ChipGroup
              label={t("systems.category")}
              options={CATEGORIES.map((value) => ({
                value,
                label: t(`systems.categories.${value}`),
                icon: categoryIcons[value],
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </FormDialog>
  );
}
