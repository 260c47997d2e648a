import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";

import type { Insights } from "../services/loadInsights";
import { ClauseCard } from "./ClauseCard";
import { CompletionCard } from "./CompletionCard";
import { KeyFigures } from "./KeyFigures";
import { OverdueActionsCard } from "./OverdueActionsCard";
import { RepeatedFailuresCard } from "./RepeatedFailuresCard";
import { ScoreTrendCard } from "./ScoreTrendCard";
import { SeverityCard } from "./SeverityCard";

export const Dashboard = memo(function Dashboard({
  insights,
}: {
  insights: Insights;
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      <KeyFigures insights={insights} />
      <View style={styles.pair}>
        <CompletionCard insights={insights} />
        <ScoreTrendCard insights={insights} />
      </View>
      <View style={styles.pair}>
        <SeverityCard insights={insights} />
        <ClauseCard insights={insights} />
      </View>
      <View style={styles.pair}>
        <RepeatedFailuresCard insights={insights} />
        <OverdueActionsCard insights={insights} />
      </View>
    </>
  );
});

const useStyles = createStyleHook(({ isWide }) => ({
  pair: { flexDirection: isWide ? "row" : "column", gap: 16 },
}));
