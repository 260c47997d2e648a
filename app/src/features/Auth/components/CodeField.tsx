import type { ReactNode } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

import { FormTextField } from "@/common/components/FormTextField";

const MAX_CODE_LENGTH = 64;

interface CodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  onSubmitEditing: () => void;
}

export function CodeField<Values extends FieldValues>(
  props: CodeFieldProps<Values>,
): ReactNode {
  return (
    <FormTextField
      {...props}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      icon="key-outline"
      maxLength={MAX_CODE_LENGTH}
      submitBehavior="submit"
    />
  );
}
