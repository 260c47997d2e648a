import { create } from "zustand";

import { getErrorMessage } from "./getErrorMessage";

interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useMessageStore = create<{ message: Message | null }>(() => ({
  message: null,
}));

/** Shows a snackbar, optionally with an action such as Undo. */
export function showMessage(text: string, action?: Message["action"]): void {
  useMessageStore.setState({ message: { text, action } });
}

export function dismissMessage(): void {
  useMessageStore.setState({ message: null });
}

export function showError(error: unknown): void {
  showMessage(getErrorMessage(error));
}

/** Starts the work of an event handler and shows its failure to the user. */
export function runTask(task: () => Promise<unknown>): void {
  task().catch(showError);
}
