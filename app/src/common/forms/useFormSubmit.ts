import {
  type FieldPath,
  type FieldValues,
  useFormState,
  type UseFormReturn,
} from "react-hook-form";

import { ApiError, type ApiErrorCode } from "@/api/ApiError";
import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { useSingleSubmission } from "@/common/hooks/useSingleSubmission";

interface FormSubmitOptions<Values extends FieldValues> {
  /** The field that shows each refusal. Others go to `errorMessage`. */
  errorFields?: Partial<Record<ApiErrorCode, FieldPath<Values>>>;
  describeError?: (error: unknown) => string;
}

export interface FormSubmit {
  submit: () => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

/** Validates `form`, sends its values and keeps a refusal in the form. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => unknown,
  {
    errorFields = {},
    describeError = getErrorMessage,
  }: FormSubmitOptions<Values> = {},
): FormSubmit {
  const { errors } = useFormState({ control: form.control });
  const { isSubmitted, submit } = useSingleSubmission({ isRepeatable: true });

  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const field = error instanceof ApiError ? errorFields[error.code] : null;
      form.setError(field ?? "root", { message: describeError(error) });
    }
  });

  return {
    submit: () => submit(handleSubmit),
    isSubmitting: isSubmitted,
    errorMessage: errors.root?.message,
  };
}
