import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Byline } from "@/common/components/Byline";
import { IconButton } from "@/common/components/IconButton";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import type { Evidence } from "@/domain/records";

import { getKindKey } from "../services/evidenceKinds";

interface ViewerHeaderProps {
  evidence: Evidence;
  /** The evidence that Previous and Next move through, `evidence` included. */
  siblings: Evidence[];
  onSelect: (evidenceId: string) => void;
}

export function ViewerHeader({
  evidence,
  siblings,
  onSelect,
}: ViewerHeaderProps): ReactNode {
  const { t } = useTranslation(["evidence", "common"]);
  const { isPhone } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const index = siblings.findIndex(({ id }) => id === evidence.id);
  const previous = siblings[index - 1];
  const next = siblings[index + 1];
  return (
    <Row gap={isPhone ? 4 : 12} style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t("common:back")}
        onPress={() => navigation.goBack()}
      />
      <Column fill>
        <Text role="heading" variant="heading">
          {t(getKindKey(evidence))}
        </Text>
        <Byline userId={evidence.createdBy} timestamp={evidence.createdAt} />
      </Column>
      {siblings.length > 1 && (
        <Row gap={isPhone ? 0 : 12}>
          <IconButton
            icon="chevron-left"
            label={t("viewer.previous")}
            isOutlined={!isPhone}
            isDisabled={!previous}
            onPress={() => previous && onSelect(previous.id)}
          />
          {!isPhone && (
            <Text variant="label" tone="muted">
              {t("common:countOfTotal", {
                count: index + 1,
                total: siblings.length,
              })}
            </Text>
          )}
          <IconButton
            icon="chevron-right"
            label={t("viewer.next")}
            isOutlined={!isPhone}
            isDisabled={!next}
            onPress={() => next && onSelect(next.id)}
          />
        </Row>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  header: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    paddingHorizontal: isPhone ? 4 : 20,
    paddingVertical: 10,
  },
}));
