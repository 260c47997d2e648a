import type { ViewStyle } from "react-native";
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import type { Size } from "@/common/drawing/geometry";

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;
const TRANSITION = { duration: 200 };

interface Zoom {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Switches between the fitted and a magnified view, as a double tap does. */
  toggleZoom: () => void;
}

/** Pinch, pan and double tap for `content` that is centred in `viewport`. */
export function useZoomGesture(content: Size, viewport: Size): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function setOffset(x: number, y: number): void {
    "worklet";
    const maxX = Math.max(0, content.width * scale.get() - viewport.width) / 2;
    const maxY =
      Math.max(0, content.height * scale.get() - viewport.height) / 2;
    offsetX.set(clamp(x, -maxX, maxX));
    offsetY.set(clamp(y, -maxY, maxY));
  }

  function toggleZoom(): void {
    "worklet";
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE, TRANSITION));
    offsetX.set(withTiming(0, TRANSITION));
    offsetY.set(withTiming(0, TRANSITION));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      // The point between the fingers stays where it is.
      const x = focalX - viewport.width / 2;
      const y = focalY - viewport.height / 2;
      scale.set(nextScale);
      setOffset(
        x + (offsetX.get() - x) * ratio,
        y + (offsetY.get() - y) * ratio,
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      setOffset(offsetX.get() + changeX, offsetY.get() + changeY);
    },
  });
  const doubleTap = useTapGesture({ numberOfTaps: 2, onActivate: toggleZoom });

  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  return { gesture, style, toggleZoom };
}
