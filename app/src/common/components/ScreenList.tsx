import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

/** The virtualized list that fills a `Screen` with `isScrollable={false}`. */
export function ScreenList<Item extends { id: string }>(
  props: FlashListProps<Item>,
): ReactNode {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      // Otherwise a filter or a new first row leaves the list scrolled down.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 24 } });
