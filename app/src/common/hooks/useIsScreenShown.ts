import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { startTransition, useCallback, useState } from "react";

/**
 * Like `useIsFocused`, but turns false in a transition, so that a screen that
 * is opening does not wait for the covered one to re-render.
 */
export function useIsScreenShown(): boolean {
  const navigation = useNavigation();
  const [isShown, setIsShown] = useState(() => navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      setIsShown(true);
      return () => startTransition(() => setIsShown(false));
    }, []),
  );
  return isShown;
}
