import type { ReactNode } from "react";

import { Dialog } from "./Dialog";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Column } from "./Stack";

export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionDialogProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onDismiss: () => void;
}

/** Lists single-choice options and closes when one is chosen. */
export function OptionDialog<Value extends string>({
  title,
  options,
  value,
  onChange,
  onDismiss,
}: OptionDialogProps<Value>): ReactNode {
  return (
    <Dialog title={title} isFlush onDismiss={onDismiss}>
      <Column role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            title={option.label}
            description={option.description}
            icon={option.icon}
            isChecked={option.value === value}
            hasDivider
            onPress={() => {
              onDismiss();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Dialog>
  );
}
