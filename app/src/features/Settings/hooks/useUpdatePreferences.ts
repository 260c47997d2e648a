import { runTask } from "@/common/feedback/messages";
import { useServices } from "@/common/hooks/useServices";
import type { Preferences } from "@/session/preferences";

export function useUpdatePreferences(): (
  changes: Partial<Preferences>,
) => void {
  const { session } = useServices();
  return (changes) => runTask(() => session.preferences.update(changes));
}
