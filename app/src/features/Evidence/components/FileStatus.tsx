import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { Icon } from "@/common/components/Icon";
import { ProgressBar } from "@/common/components/ProgressBar";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { useTheme } from "@/common/theme/theme";
import type { Evidence } from "@/domain/records";

import type { DecryptedFile } from "../hooks/useDecryptedFile";
import { useTransferPercent } from "../hooks/useTransferPercent";

interface FileStatusProps {
  evidence: Evidence;
  file: DecryptedFile;
}

/** Shows why a file is not displayed yet. Renders nothing once it is ready. */
export function FileStatus({ evidence, file }: FileStatusProps): ReactNode {
  const { t } = useTranslation(["evidence", "common"]);
  const { colors } = useTheme();
  const percent = useTransferPercent(evidence.id);

  if (file.status === "ready") return null;
  if (file.status === "failed") {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <Icon name="cloud-off-outline" size={40} color={colors.mutedText} />
        <Text isCentered>{getErrorMessage(file.error)}</Text>
        <Button icon="refresh" label={t("common:retry")} onPress={file.retry} />
      </ScrollView>
    );
  }
  if (percent === null) {
    return (
      <ActivityIndicator
        aria-label={t("common:loading")}
        size="large"
        color={colors.primary}
      />
    );
  }
  return (
    <Column gap={12} style={styles.progress}>
      <Text tone="muted" isCentered>
        {t("viewer.downloading")}
      </Text>
      <ProgressBar
        label={t("viewer.downloading")}
        segments={[{ tone: "primary", value: percent }]}
        total={100}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  failure: {
    alignItems: "center",
    flexGrow: 1,
    gap: 16,
    justifyContent: "center",
    maxWidth: 400,
    padding: 24,
  },
  progress: { width: 220 },
});
