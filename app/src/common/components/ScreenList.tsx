import type { FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { VirtualList } from "./VirtualList";

/** The virtualized list that fills a `Screen` with `isScrollable={false}`. */
export function ScreenList<Item extends { id: string }>(
  props: FlashListProps<Item>,
): ReactNode {
  return (
    <VirtualList
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 24 } });
