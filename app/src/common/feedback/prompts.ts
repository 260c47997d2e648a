import { create } from "zustand";

interface Choice<Value extends string> {
  value: Value;
  label: string;
  variant?: "primary" | "outlined" | "danger";
}

interface PromptOptions<Value extends string> {
  title: string;
  message: string;
  /** The main choice comes last. A Cancel button is added before them. */
  choices: Choice<Value>[];
  cancelLabel?: string;
}

interface Prompt extends PromptOptions<string> {
  resolve: (choiceIndex: number | null) => void;
}

export const usePromptStore = create<{ prompt: Prompt | null }>(() => ({
  prompt: null,
}));

/** Resolves to the chosen value, or to null if the user cancels. */
export function askChoice<Value extends string>(
  options: PromptOptions<Value>,
): Promise<Value | null> {
  usePromptStore.getState().prompt?.resolve(null);
  return new Promise((resolvePromise) => {
    function resolve(choiceIndex: number | null): void {
      usePromptStore.setState({ prompt: null });
      const choice = choiceIndex === null ? null : options.choices[choiceIndex];
      resolvePromise(choice?.value ?? null);
    }
    usePromptStore.setState({ prompt: { ...options, resolve } });
  });
}

interface ConfirmationOptions extends Omit<PromptOptions<string>, "choices"> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function askConfirmation({
  confirmLabel,
  isDestructive = false,
  ...options
}: ConfirmationOptions): Promise<boolean> {
  const variant = isDestructive ? "danger" : "primary";
  const choice = await askChoice({
    ...options,
    choices: [{ value: "confirm", label: confirmLabel, variant }],
  });
  return choice !== null;
}
