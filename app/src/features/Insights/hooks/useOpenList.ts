import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import type { InsightFilter, InsightSubject } from "@/domain/insights";

type OpenList = (
  title: string,
  subject: InsightSubject,
  narrowing?: Partial<InsightFilter>,
) => void;

/** Returns a function that opens the records behind a figure. */
export function useOpenList(filter: InsightFilter): OpenList {
  const navigation = useAppNavigation();
  return (title, subject, narrowing) =>
    navigation.navigate("InsightList", {
      title,
      subject,
      filter: { ...filter, ...narrowing },
    });
}
