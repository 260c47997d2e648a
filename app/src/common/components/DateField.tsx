import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DatePickerModal } from "react-native-paper-dates";
import { useReducedMotion } from "react-native-reanimated";

import { parseCalendarDate } from "@/common/format/calendarDate";
import { useFormatter } from "@/common/hooks/useFormatter";
import { toCalendarDate } from "@/domain/time";

import { PickerField, type PickerFieldProps } from "./PickerField";

interface DateFieldProps extends Pick<
  PickerFieldProps,
  "label" | "hint" | "error" | "isDisabled"
> {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (value: string) => void;
}

export function DateField({
  value,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const isMotionReduced = useReducedMotion();

  function selectDate({ date }: { date: Date | undefined }): void {
    setIsOpen(false);
    if (date) onChange(toCalendarDate(date));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-blank-outline"
        valueText={value ? formatDate(value) : undefined}
        placeholder={t("choose")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={i18n.language}
          label={fieldProps.label}
          presentationStyle="pageSheet"
          animationType={isMotionReduced ? "none" : undefined}
          startWeekOnMonday
          date={value ? parseCalendarDate(value) : undefined}
          onConfirm={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
