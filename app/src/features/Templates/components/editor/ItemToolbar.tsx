import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/common/components/IconButton";
import { LiveRegion } from "@/common/components/LiveRegion";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";

interface ItemToolbarProps {
  position: string;
  canMove: (step: -1 | 1) => boolean;
  onMove: (step: -1 | 1) => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

/** The position of the selected section or question, and its actions. */
export function ItemToolbar({
  position,
  canMove,
  onMove,
  onDuplicate,
  onDelete,
}: ItemToolbarProps): ReactNode {
  const { t } = useTranslation(["templates", "common"]);
  return (
    <Row wrap gap={0} justify="space-between">
      <LiveRegion message={position}>
        <Text variant="overline" tone="muted">
          {position}
        </Text>
      </LiveRegion>
      <Row gap={0}>
        <IconButton
          icon="arrow-up"
          label={t("editor.moveUp")}
          isDisabled={!canMove(-1)}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          label={t("editor.moveDown")}
          isDisabled={!canMove(1)}
          onPress={() => onMove(1)}
        />
        <IconButton
          icon="content-copy"
          label={t("duplicate")}
          onPress={onDuplicate}
        />
        <IconButton
          icon="trash-can-outline"
          tone="negative"
          label={t("common:delete")}
          onPress={onDelete}
        />
      </Row>
    </Row>
  );
}
