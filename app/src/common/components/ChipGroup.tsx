import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { ToneName } from "@/common/theme/palettes";

import { Chip } from "./Chip";
import type { IconName } from "./Icon";
import { Row } from "./Stack";

interface ChipGroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string; tone?: ToneName; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Scrolls horizontally instead of wrapping. */
  isScrollable?: boolean;
  isDisabled?: boolean;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
  isDisabled,
}: ChipGroupProps<Value>): ReactNode {
  const group = (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={!isScrollable}
      style={styles.group}
    >
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={optionValue}
          {...option}
          isSelected={optionValue === value}
          isDisabled={isDisabled}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, rowGap: 0 },
  scroller: { flexGrow: 0 },
});
