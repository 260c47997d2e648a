import { useImperativeHandle, type ReactNode, type Ref } from "react";

import { useAutosavedText } from "@/common/hooks/useAutosavedText";

import { TextField, type TextFieldProps } from "./TextField";

export interface AutosaveTextFieldHandle {
  /** Adds `text`, such as a transcript, after the typed text. */
  appendText: (text: string) => void;
}

interface AutosaveTextFieldProps extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "ref"
> {
  /** The stored text. */
  value: string;
  onSave: (text: string) => Promise<unknown>;
  ref?: Ref<AutosaveTextFieldHandle>;
}

/** Give it the record's id as `key`, so that text stays with its record. */
export function AutosaveTextField({
  value,
  onSave,
  onBlur,
  ref,
  ...props
}: AutosaveTextFieldProps): ReactNode {
  const { text, changeText, flush } = useAutosavedText({
    label: props.label,
    storedText: value,
    saveText: onSave,
  });
  useImperativeHandle(ref, () => ({
    appendText: (addition) => changeText(`${text} ${addition}`.trim()),
  }));
  return (
    <TextField
      {...props}
      value={text}
      onChangeText={changeText}
      onBlur={(event) => {
        void flush();
        onBlur?.(event);
      }}
    />
  );
}
