import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { useTheme } from "@/common/theme/theme";

import type { ExportKind, ReportExport } from "../hooks/useReportExport";

interface ExportButtonsProps {
  reportExport: ReportExport;
  isDraft: boolean;
}

export function ExportButtons({
  reportExport: { runningKind, startExport },
  isDraft,
}: ExportButtonsProps): ReactNode {
  const { t } = useTranslation("report");
  const { isPhone, isLarge } = useTheme();
  const getButtonProps = (kind: ExportKind) => ({
    label: t(`export.${kind}`),
    isLoading: runningKind === kind,
    isDisabled: runningKind !== null && runningKind !== kind,
    onPress: () => void startExport(kind),
  });
  return (
    <>
      <Button
        {...getButtonProps("spreadsheet")}
        icon="table-arrow-right"
        isLabelHidden={!isLarge}
      />
      <Button
        {...getButtonProps("print")}
        icon="printer-outline"
        isLabelHidden={!isLarge}
      />
      <Button
        {...getButtonProps("share")}
        variant={isDraft && !isPhone ? "outlined" : "primary"}
        icon="export-variant"
        style={isPhone && styles.fill}
      />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flexBasis: 150, flexGrow: 1 } });
