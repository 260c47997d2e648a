import { useNavigation } from "@react-navigation/native";

import type { Navigation } from "./routes";

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}
