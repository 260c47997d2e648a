import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { Button } from "@/common/components/Button";
import { ChipGroup } from "@/common/components/ChipGroup";
import { Dialog } from "@/common/components/Dialog";
import { Icon } from "@/common/components/Icon";
import { IconButton } from "@/common/components/IconButton";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

/** `Sortable.Grid` is not virtualized, so a long list is shown in pages. */
const PAGE_SIZE = 50;

interface ReorderItem {
  id: string;
  label: string;
}

interface ReorderListProps {
  items: ReorderItem[];
  onMove: (id: string, index: number) => void;
}

function listPages(itemCount: number): { value: string; label: string }[] {
  return Array.from({ length: Math.ceil(itemCount / PAGE_SIZE) }, (_, page) => {
    const start = page * PAGE_SIZE;
    const end = Math.min(start + PAGE_SIZE, itemCount);
    return { value: String(start), label: `${start + 1}–${end}` };
  });
}

function ReorderList({ items, onMove }: ReorderListProps): ReactNode {
  const { t } = useTranslation("templates");
  const styles = useStyles();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const [pageStart, setPageStart] = useState(0);

  function moveItem(id: string, index: number): void {
    onMove(id, index);
    setPageStart(index - (index % PAGE_SIZE));
  }

  function renderItem({
    item,
    index: pageIndex,
  }: {
    item: ReorderItem;
    index: number;
  }) {
    const index = pageStart + pageIndex;
    return (
      <Row gap={0} style={styles.row}>
        <Sortable.Handle>
          <View testID="dragHandle" style={styles.handle}>
            <Icon name="drag" />
          </View>
        </Sortable.Handle>
        <Column fill>
          <Text numberOfLines={2}>{item.label}</Text>
        </Column>
        <IconButton
          icon="arrow-up"
          label={t("editor.moveItemUp", { label: item.label })}
          isDisabled={index === 0}
          onPress={() => moveItem(item.id, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t("editor.moveItemDown", { label: item.label })}
          isDisabled={index === items.length - 1}
          onPress={() => moveItem(item.id, index + 1)}
        />
      </Row>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollView}
      contentContainerStyle={styles.content}
    >
      <Text tone="muted">{t("editor.reorderHint")}</Text>
      {items.length > PAGE_SIZE && (
        <ChipGroup
          label={t("editor.range")}
          isScrollable
          options={listPages(items.length)}
          value={String(pageStart)}
          onChange={(value) => setPageStart(Number(value))}
        />
      )}
      <Sortable.Grid
        key={pageStart}
        data={items.slice(pageStart, pageStart + PAGE_SIZE)}
        renderItem={renderItem}
        scrollableRef={scrollView}
        rowGap={8}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) onMove(key, pageStart + toIndex);
        }}
      />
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
      <ReorderList {...listProps} />
    </Dialog>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { gap: 12, paddingBottom: 8, paddingHorizontal: 20 },
  row: {
    backgroundColor: colors.inset,
    borderRadius: radii.field,
    paddingVertical: 4,
  },
  handle: {
    alignItems: "center",
    height: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE,
  },
}));
