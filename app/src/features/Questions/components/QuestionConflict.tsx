import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ConflictBanner } from "@/features/History";

import { useAnswer } from "../hooks/useAnswer";

export function QuestionConflict(
  props: Omit<ComponentProps<typeof ConflictBanner>, "answer">,
): ReactNode {
  const answer = useAnswer(props.conflict, (stored) => stored).data;
  if (!answer) return null;
  return (
    <View style={styles.banner}>
      <ConflictBanner {...props} answer={answer} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: -12, marginTop: 8 },
});
