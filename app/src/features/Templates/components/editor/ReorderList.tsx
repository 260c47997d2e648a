import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { AnimatedRef, default as Animated } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { ChipGroup } from "@/common/components/ChipGroup";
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

/** The enclosing scroll view, which scrolls while a row is dragged. */
export type ScrollViewRef = AnimatedRef<Animated.ScrollView>;

export interface ReorderListProps {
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

/** Rows that reorder by drag, or by buttons for assistive technology. */
export function ReorderList({
  items,
  onMove,
  scrollView,
}: ReorderListProps & { scrollView: ScrollViewRef }): ReactNode {
  const { t } = useTranslation("templates");
  const styles = useStyles();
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
    <Column gap={12}>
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
        // The default cancels a drag that moves 5 points in its first frame.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        overDrag="vertical"
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) onMove(key, pageStart + toIndex);
        }}
      />
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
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
