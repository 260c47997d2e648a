import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField } from "@/common/components/DateField";
import { FormTextField } from "@/common/components/FormTextField";
import { SelectField } from "@/common/components/SelectField";
import { emailInputProps } from "@/common/forms/emailField";
import { useMembers } from "@/common/hooks/companyQueries";
import { TEXT_LIMITS } from "@/domain/text";

import {
  EXTERNAL_OWNER,
  type AssignmentValues,
} from "../services/assignmentForm";

export function AssignmentFields({
  control,
}: {
  control: Control<AssignmentValues>;
}): ReactNode {
  const { t } = useTranslation("actions");
  const owner = useController({ control, name: "owner" });
  const dueDate = useController({ control, name: "dueDate" });
  const memberOptions = (useMembers().data ?? [])
    .filter(({ id, removed }) => !removed || id === owner.field.value)
    .map(({ id, displayName, email }) => ({
      value: id,
      label: displayName,
      description: email,
    }));
  return (
    <>
      <SelectField
        label={t("form.owner")}
        hint={t("form.mailHint")}
        error={owner.fieldState.error?.message}
        value={owner.field.value}
        onChange={owner.field.onChange}
        options={[
          ...memberOptions,
          {
            value: EXTERNAL_OWNER,
            label: t("form.externalOwner"),
            description: t("form.externalOwnerHint"),
          },
        ]}
      />
      {owner.field.value === EXTERNAL_OWNER && (
        <>
          <FormTextField
            control={control}
            name="ownerName"
            label={t("form.ownerName")}
            autoCapitalize="words"
            maxLength={TEXT_LIMITS.name}
          />
          <FormTextField
            {...emailInputProps}
            control={control}
            name="ownerEmail"
            label={t("form.ownerEmail")}
          />
        </>
      )}
      <DateField
        label={t("form.dueDate")}
        value={dueDate.field.value}
        onChange={dueDate.field.onChange}
      />
    </>
  );
}
