import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/common/components/IconButton";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";

interface CompactHeaderProps {
  title: string;
  /** Joined below the title. Empty entries are left out. */
  details: (string | undefined)[];
  children: ReactNode;
}

/** A one-row header, for screens whose panes need the height. */
export function CompactHeader({
  title,
  details,
  children,
}: CompactHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row gap={12}>
      <IconButton
        icon="arrow-left"
        label={t("back")}
        isOutlined
        onPress={() => navigation.goBack()}
      />
      <Column fill>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {details.filter(Boolean).join(" · ")}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
