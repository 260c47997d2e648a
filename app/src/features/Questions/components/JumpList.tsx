import type { FlashListRef } from "@shopify/flash-list";
import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChipGroup } from "@/common/components/ChipGroup";
import { IconButton } from "@/common/components/IconButton";
import { SearchField } from "@/common/components/SearchField";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { VirtualList } from "@/common/components/VirtualList";
import { useAnswerMarks } from "@/common/hooks/auditQueries";
import { isFlagged, type AnswerMarks } from "@/domain/answers";
import type { Checklist, NumberedQuestion } from "@/domain/checklist";

import {
  buildJumpListItems,
  filterQuestions,
  type JumpListFilter,
  type JumpListItem,
} from "../services/jumpListItems";
import { QuestionRow, SectionRow } from "./JumpListRows";

interface JumpListProps {
  auditId: string;
  checklist: Checklist;
  conflictQuestionIds: ReadonlySet<string>;
  currentQuestion: NumberedQuestion;
  onSelect: (questionId: string) => void;
}

const JumpListContent = memo(function JumpListContent({
  checklist,
  answers,
  conflictQuestionIds,
  currentQuestion,
  onSelect,
}: JumpListProps & { answers: AnswerMarks }): ReactNode {
  const { t } = useTranslation("questions");
  const listRef = useRef<FlashListRef<JumpListItem>>(null);
  const [filter, setFilter] = useState<JumpListFilter>("all");
  const [search, setSearch] = useState<string | null>(null);
  const [toggledSections, setToggledSections] = useState<
    Record<string, boolean>
  >({});

  const isNarrowed = filter !== "all" || Boolean(search);
  const items = buildJumpListItems(checklist, answers, {
    filter,
    search: search ?? "",
    isExpanded: ({ id }) =>
      toggledSections[id] ?? (isNarrowed || id === currentQuestion.sectionId),
  });
  const countQuestions = (questions: NumberedQuestion[], by: JumpListFilter) =>
    filterQuestions(questions, answers, by).length;

  const toggleSection = useCallback(
    (sectionId: string, isExpanded: boolean) => {
      setToggledSections((toggled) => ({
        ...toggled,
        [sectionId]: isExpanded,
      }));
    },
    [],
  );

  function revealCurrentQuestion(): void {
    const list = listRef.current;
    const index = items.findIndex(({ id }) => id === currentQuestion.id);
    if (!list || index < 0) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index >= endIndex) {
      void list.scrollToIndex({ index, viewPosition: 0.3 });
    }
  }
  const onQuestionChange = useEffectEvent(revealCurrentQuestion);
  useEffect(() => onQuestionChange(), [currentQuestion.id]);

  function renderItem({ item }: { item: JumpListItem }) {
    if (item.kind === "section") {
      return (
        <SectionRow
          section={item.section}
          toDoCount={countQuestions(item.section.questions, "toDo")}
          isExpanded={item.isExpanded}
          onToggle={toggleSection}
        />
      );
    }
    const answer = answers.get(item.id);
    return (
      <QuestionRow
        question={item.question}
        result={answer?.result ?? "none"}
        isFlagged={answer !== undefined && isFlagged(answer)}
        hasConflict={conflictQuestionIds.has(item.id)}
        isCurrent={item.id === currentQuestion.id}
        onSelect={onSelect}
      />
    );
  }

  return (
    <Column fill>
      <Column gap={4} style={styles.controls}>
        <Row gap={0} align="flex-start">
          <Column fill>
            <ChipGroup
              label={t("jumpList.filter")}
              value={filter}
              onChange={(value) => {
                setFilter(value);
                setToggledSections({});
              }}
              options={[
                { value: "all", label: t("jumpList.all") },
                {
                  value: "toDo",
                  label: t("jumpList.toDo", {
                    count: countQuestions(checklist.questions, "toDo"),
                  }),
                },
                {
                  value: "flagged",
                  label: t("jumpList.flaggedCount", {
                    count: countQuestions(checklist.questions, "flagged"),
                  }),
                },
              ]}
            />
          </Column>
          <IconButton
            icon={search === null ? "magnify" : "magnify-close"}
            label={t(
              search === null ? "jumpList.search" : "jumpList.closeSearch",
            )}
            onPress={() => {
              setSearch(search === null ? "" : null);
              setToggledSections({});
            }}
          />
        </Row>
        {search !== null && (
          <SearchField
            autoFocus
            label={t("jumpList.search")}
            value={search}
            onChangeText={setSearch}
          />
        )}
      </Column>
      <VirtualList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ kind, id }) => `${kind}:${id}`}
        getItemType={({ kind }) => kind}
        onLoad={revealCurrentQuestion}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text tone="muted" isCentered style={styles.empty}>
            {t("jumpList.noMatch")}
          </Text>
        }
      />
    </Column>
  );
});

export function JumpList(props: JumpListProps): ReactNode {
  // Deferred, so that a tap in the question does not wait for the list.
  const answers = useDeferredValue(useAnswerMarks(props.auditId));
  const currentQuestion = useDeferredValue(props.currentQuestion);
  return (
    <JumpListContent
      {...props}
      answers={answers}
      currentQuestion={currentQuestion}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingBottom: 4,
    paddingEnd: 4,
    paddingStart: 12,
    paddingTop: 10,
  },
  list: { paddingBottom: 24 },
  empty: { padding: 32 },
});
