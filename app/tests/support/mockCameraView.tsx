import type { CameraViewProps } from "expo-camera";
import {
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from "react";
import { View } from "react-native";

/** Tests set what the shutter resolves to. */
export const takePictureAsync = jest.fn<Promise<{ uri: string }>, []>();

/** Replaces expo-camera's native preview, which is ready once mounted. */
export function CameraView({
  ref,
  ...props
}: CameraViewProps & { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }), []);
  const reportReady = useEffectEvent(() => props.onCameraReady?.());
  useEffect(() => reportReady(), []);
  return <View {...props} testID="camera" />;
}
