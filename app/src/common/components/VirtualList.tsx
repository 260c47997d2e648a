import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";

/** How far beyond its edges a list renders, in points. */
const DRAW_DISTANCE = 250;

/** A FlashList with the settings that every list of the app shares. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      // Otherwise a filter or a new first row leaves the list scrolled down.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
