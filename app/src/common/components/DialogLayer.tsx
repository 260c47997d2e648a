import { useEffect, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

/** The ids of the mounted layers, bottom first. */
const useLayerStore = create<{ layerIds: string[] }>(() => ({ layerIds: [] }));

/**
 * Fills its parent, and hides `children` from screen readers while a later
 * layer is mounted. A portal is in the same native window as the screens, so
 * TalkBack would otherwise reach the controls behind a dialog.
 */
export function DialogLayer({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const isCovered = useLayerStore(({ layerIds }) =>
    layerIds.slice(0, -1).includes(id),
  );
  useEffect(() => {
    useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, id] }));
    return () =>
      useLayerStore.setState(({ layerIds }) => ({
        layerIds: layerIds.filter((layerId) => layerId !== id),
      }));
  }, [id]);

  return (
    <View
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      collapsable={false}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
});
