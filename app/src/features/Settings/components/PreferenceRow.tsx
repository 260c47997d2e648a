import { type ReactNode, useState } from "react";

import type { IconName } from "@/common/components/Icon";
import { ListRow } from "@/common/components/ListRow";
import { type Option, OptionDialog } from "@/common/components/OptionDialog";

interface PreferenceRowProps<Value extends string> {
  title: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the current choice and opens the list of options. */
export function PreferenceRow<Value extends string>({
  icon,
  ...dialogProps
}: PreferenceRowProps<Value>): ReactNode {
  const { title, options, value } = dialogProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={options.find((option) => option.value === value)?.label}
        hasDivider
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog {...dialogProps} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
