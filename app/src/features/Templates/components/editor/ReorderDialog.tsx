import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedRef } from "react-native-reanimated";

import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";

import { usePaneStyles } from "../../styles/usePaneStyles";
import { ReorderList, type ReorderListProps } from "./ReorderList";

function ScrollingReorderList(props: ReorderListProps): ReactNode {
  const styles = usePaneStyles();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <ReorderList {...props} scrollView={scrollView} />
    </Animated.ScrollView>
  );
}

export function ReorderDialog({
  title,
  onDismiss,
  ...listProps
}: ReorderListProps & { title: string; onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      isFullHeight
      maxWidth={640}
      onDismiss={onDismiss}
      actions={
        <Button variant="primary" label={t("done")} onPress={onDismiss} />
      }
    >
      <ScrollingReorderList {...listProps} />
    </Dialog>
  );
}
