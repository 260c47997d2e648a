import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { IconButton } from "@/common/components/IconButton";
import { fitSize, type Size } from "@/common/drawing/geometry";

import { useZoomGesture } from "../hooks/useZoomGesture";

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  photo: Size;
  viewport: Size;
}

export function ZoomablePhoto({
  uri,
  label,
  photo,
  viewport,
}: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation("evidence");
  const size = fitSize(photo, viewport);
  const { gesture, style, toggleZoom } = useZoomGesture(size, viewport);
  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.photo, style]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              allowDownscaling={false}
              cachePolicy="none"
              contentFit="contain"
              style={size}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton
          isOutlined
          icon="magnify-plus-outline"
          label={t("viewer.zoom")}
          onPress={() => toggleZoom()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: "center", flex: 1, justifyContent: "center" },
  photo: { pointerEvents: "none" },
  zoomButton: { bottom: 12, end: 12, position: "absolute" },
});
