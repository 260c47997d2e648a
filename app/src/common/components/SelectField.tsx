import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OptionDialog, type Option } from "./OptionDialog";
import { PickerField, type PickerFieldProps } from "./PickerField";

interface SelectFieldProps<Value extends string> extends Pick<
  PickerFieldProps,
  "label" | "hint" | "error" | "isDisabled"
> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t("choose")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
