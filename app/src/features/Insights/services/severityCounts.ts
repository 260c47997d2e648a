import type { ChartSegment } from "@/common/components/ProgressBar";
import { severityTones } from "@/common/theme/appearances";
import type {
  ClauseCount,
  SeverityCounts,
} from "@/database/repositories/insights";
import { SEVERITIES } from "@/domain/findings";

export function sumClauseCounts(
  clauseCounts: readonly ClauseCount[],
): SeverityCounts & { total: number } {
  const sumField = (name: keyof SeverityCounts | "total") =>
    clauseCounts.reduce((sum, counts) => sum + counts[name], 0);
  return {
    total: sumField("total"),
    major: sumField("major"),
    minor: sumField("minor"),
    observation: sumField("observation"),
  };
}

export function toSeveritySegments(counts: SeverityCounts): ChartSegment[] {
  return SEVERITIES.map((severity) => ({
    tone: severityTones[severity],
    value: counts[severity],
  }));
}
