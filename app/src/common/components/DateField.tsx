import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider, useTheme as usePaperTheme } from "react-native-paper";
import { Calendar } from "react-native-paper-dates";

import { parseCalendarDate } from "@/common/format/calendarDate";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useServices } from "@/common/hooks/useServices";
import { textVariants } from "@/common/theme/tokens";
import { toCalendarDate } from "@/domain/time";

import { Dialog } from "./Dialog";
import { LiveRegion } from "./LiveRegion";
import { PickerField, type PickerFieldProps } from "./PickerField";

const MONDAY = 2;

interface DateFieldProps extends Pick<
  PickerFieldProps,
  "label" | "hint" | "error" | "isDisabled"
> {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (value: string) => void;
}

/** `Calendar` takes its text styles from the theme, and fades the month's name. */
function CalendarTheme({ children }: { children: ReactNode }): ReactNode {
  const baseTheme = usePaperTheme();
  const { colors, fonts } = baseTheme;
  const theme = {
    ...baseTheme,
    colors: { ...colors, onSurfaceVariant: colors.onSurface },
    fonts: {
      ...fonts,
      bodySmall: { ...fonts.bodySmall, ...textVariants.bodyStrong },
      titleSmall: { ...fonts.titleSmall, ...textVariants.heading },
    },
  };
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

export function DateField({
  value,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatter();
  const { device } = useServices().core;
  const [isOpen, setIsOpen] = useState(false);
  // `Calendar` labels a day with its number only, so the choice is announced.
  const [announcement, setAnnouncement] = useState<string>();

  function selectDate({ date }: { date: Date | undefined }): void {
    setIsOpen(false);
    if (!date) return;
    const day = toCalendarDate(date);
    setAnnouncement(`${fieldProps.label}: ${formatDate(day)}`);
    onChange(day);
  }

  return (
    <>
      <LiveRegion message={announcement}>
        <PickerField
          {...fieldProps}
          icon="calendar-blank-outline"
          valueText={value ? formatDate(value) : undefined}
          placeholder={t("choose")}
          onPress={() => setIsOpen(true)}
        />
      </LiveRegion>
      {isOpen && (
        <Dialog
          title={fieldProps.label}
          isFlush
          maxWidth={400}
          onDismiss={() => setIsOpen(false)}
        >
          <View style={styles.calendar}>
            <CalendarTheme>
              <Calendar
                mode="single"
                locale={i18n.language}
                // The only other start that `Calendar` offers is Sunday.
                startWeekOnMonday={device.getFirstWeekday() === MONDAY}
                date={value ? parseCalendarDate(value) : undefined}
                onChange={selectDate}
              />
            </CalendarTheme>
          </View>
        </Dialog>
      )}
    </>
  );
}

// The calendar fills its parent. This height fits a month of six weeks.
const styles = StyleSheet.create({
  calendar: { height: 440 },
});
