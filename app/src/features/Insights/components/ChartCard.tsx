import type { ReactNode } from "react";

import { Card } from "@/common/components/Card";
import type { IconName } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { createStyleHook } from "@/common/theme/createStyleHook";
import type { ToneName } from "@/common/theme/palettes";

interface ChartCardProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** Shares a row of the dashboard with another card on a wide screen. */
export function ChartCard(props: ChartCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card
      {...props}
      role="group"
      aria-label={props.title}
      style={styles.card}
    />
  );
}

interface EmptyChartCardProps {
  title: string;
  icon: IconName;
  message: string;
  tone?: ToneName;
}

export function EmptyChartCard({
  title,
  icon,
  message,
  tone,
}: EmptyChartCardProps): ReactNode {
  const styles = useStyles();
  return (
    <ChartCard title={title}>
      <Column align="center" justify="center" gap={12} style={styles.empty}>
        <IconTile icon={icon} tone={tone} size={56} />
        <Text tone="muted" isCentered style={styles.message}>
          {message}
        </Text>
      </Column>
    </ChartCard>
  );
}

const useStyles = createStyleHook(({ isWide }) => ({
  card: isWide ? { flex: 1, minWidth: 0 } : {},
  empty: { flexGrow: 1, paddingVertical: 20 },
  message: { maxWidth: 300 },
}));
