import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/common/components/Touchable";
import { radii } from "@/common/theme/tokens";

import { mediaColors } from "../styles/mediaColors";

interface ShutterButtonProps {
  action: "takePhoto" | "startVideo" | "stopVideo";
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  action,
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactNode {
  const { t } = useTranslation("evidence");
  return (
    <Touchable
      aria-label={t(`camera.${action}`)}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <View style={[styles.disc, styles[action]]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: "center",
    borderColor: mediaColors.content,
    borderRadius: radii.full,
    borderWidth: 4,
    height: 80,
    justifyContent: "center",
    width: 80,
  },
  disabled: { opacity: 0.45 },
  disc: { borderRadius: radii.full, height: 62, width: 62 },
  takePhoto: { backgroundColor: mediaColors.content },
  startVideo: { backgroundColor: mediaColors.recording },
  stopVideo: {
    backgroundColor: mediaColors.recording,
    borderRadius: 8,
    height: 32,
    width: 32,
  },
});
