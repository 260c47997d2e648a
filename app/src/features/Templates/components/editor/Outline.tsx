import type { FlashListRef } from "@shopify/flash-list";
import {
  memo,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { SearchField } from "@/common/components/SearchField";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { VirtualList } from "@/common/components/VirtualList";
import { countQuestions } from "@/domain/checklist";
import type { DraftSection } from "@/domain/templateDraft";

import type { Editor } from "../../services/editorStore";
import {
  listOutlineItems,
  type OutlineItem,
} from "../../services/outlineItems";
import { usePaneStyles } from "../../styles/usePaneStyles";
import { AddQuestionRow, QuestionRow, SectionRow } from "./OutlineRow";

const SEARCH_THRESHOLD = 10;

interface OutlineProps {
  editor: Editor;
  /** Scrolls with the list, above its first section. */
  header: ReactNode;
}

const OutlineList = memo(function OutlineList({
  editor,
  header,
  sections,
}: OutlineProps & { sections: DraftSection[] }): ReactNode {
  const { t } = useTranslation("templates");
  const styles = usePaneStyles();
  const selectedId = useStore(editor.store, (state) => state.selectedId);
  const [search, setSearch] = useState("");
  const items = useMemo(
    () => listOutlineItems(sections, search),
    [sections, search],
  );
  const list = useRef<FlashListRef<OutlineItem>>(null);
  const selectedIndex = items.findIndex(({ id }) => id === selectedId);

  useEffect(() => {
    if (!list.current || selectedIndex < 0) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (selectedIndex >= startIndex && selectedIndex <= endIndex) return;
    void list.current.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
    });
  }, [selectedIndex]);

  function renderItem({ item }: { item: OutlineItem }) {
    const isSelected = item.id === selectedId;
    switch (item.type) {
      case "section":
        return (
          <SectionRow
            editor={editor}
            section={item.section}
            isSelected={isSelected}
          />
        );
      case "question":
        return (
          <QuestionRow
            editor={editor}
            question={item.question}
            number={item.number}
            isSelected={isSelected}
          />
        );
      case "addQuestion":
        return <AddQuestionRow editor={editor} section={item.section} />;
    }
  }

  const footer = (
    <Column style={styles.paneContent}>
      {search === "" ? (
        <Button
          icon="playlist-plus"
          label={t("editor.addSection")}
          onPress={editor.addSection}
        />
      ) : (
        items.length === 0 && (
          <Text tone="muted" isCentered>
            {t("editor.noMatches")}
          </Text>
        )
      )}
    </Column>
  );

  return (
    <Column fill gap={12}>
      {(search !== "" || countQuestions(sections) > SEARCH_THRESHOLD) && (
        <SearchField
          label={t("editor.search")}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Card isFlush style={styles.fill}>
        <VirtualList
          ref={list}
          data={items}
          renderItem={renderItem}
          keyExtractor={({ id }) => id}
          getItemType={({ type }) => type}
          ListHeaderComponent={
            search === "" ? (
              <Column style={styles.listHeader}>{header}</Column>
            ) : null
          }
          ListFooterComponent={footer}
        />
      </Card>
    </Column>
  );
});

/** The virtualized list of a draft's sections and questions. */
export function Outline(props: OutlineProps): ReactNode {
  const sections = useStore(props.editor.store, ({ draft }) => draft.sections);
  // Deferred, so that a keystroke in the form does not wait for the list.
  return <OutlineList {...props} sections={useDeferredValue(sections)} />;
}
