import type { ReactNode } from "react";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";

import type { FormSubmit } from "./useFormSubmit";

interface SubmitButtonProps {
  label: string;
  submission: FormSubmit;
  isDisabled?: boolean;
}

/** A form's main button, below the refusal of its last submission. */
export function SubmitButton({
  submission: { submit, isSubmitting, errorMessage },
  ...buttonProps
}: SubmitButtonProps): ReactNode {
  return (
    <>
      {errorMessage && <Banner tone="negative" message={errorMessage} />}
      <Button
        {...buttonProps}
        variant="primary"
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
