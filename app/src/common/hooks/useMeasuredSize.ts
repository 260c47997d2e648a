import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/common/drawing/geometry";

/** Pass the handler to `onLayout`. The size is null before the first layout. */
export function useMeasuredSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
  ];
}
