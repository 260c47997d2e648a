import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type Animated from "react-native-reanimated";
import { useAnimatedRef } from "react-native-reanimated";
import { useStore } from "zustand";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Dialog } from "@/common/components/Dialog";
import { PaneScrollView } from "@/common/components/PaneScrollView";
import { Column, Row } from "@/common/components/Stack";
import { TextField } from "@/common/components/TextField";
import { useTheme } from "@/common/theme/theme";
import { TEXT_LIMITS } from "@/domain/text";

import type { Editor } from "../../services/editorStore";
import { usePaneStyles } from "../../styles/usePaneStyles";
import { Outline } from "./Outline";
import { SelectionForm } from "./SelectionForm";

function NameField({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation("templates");
  const name = useStore(editor.store, ({ draft }) => draft.name);
  const showsProblems = useStore(editor.store, (state) => state.showsProblems);
  const isMissing = showsProblems && name.trim() === "";
  return (
    <TextField
      label={t("editor.name")}
      placeholder={t("editor.namePlaceholder")}
      value={name}
      error={isMissing ? t("editor.problems.nameMissing") : undefined}
      maxLength={TEXT_LIMITS.name}
      onChangeText={(text) =>
        editor.editDraft((draft) => ({ ...draft, name: text }))
      }
    />
  );
}

function FormPane({ editor }: { editor: Editor }): ReactNode {
  const styles = usePaneStyles();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  return (
    <PaneScrollView scrollRef={scrollView} contentStyle={styles.scrollContent}>
      <SelectionForm editor={editor} scrollView={scrollView} />
    </PaneScrollView>
  );
}

/** The outline and the selected item's form, which is a sheet on a phone. */
export function EditorPanes({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation(["templates", "common"]);
  const { isWide } = useTheme();
  const styles = usePaneStyles();
  const selectedId = useStore(editor.store, (state) => state.selectedId);
  const deletion = useStore(editor.store, (state) => state.deletion);
  const clearSelection = () => editor.selectItem(null);

  return (
    <Row fill gap={16} align="stretch" style={styles.panes}>
      <Column gap={12} style={isWide ? styles.sidePane : styles.fill}>
        <Outline editor={editor} header={<NameField editor={editor} />} />
        {deletion && (
          <Banner
            icon="trash-can-outline"
            message={t(`editor.deleted.${deletion.kind}`)}
            action={{ label: t("common:undo"), onPress: editor.undoDeletion }}
          />
        )}
      </Column>
      {isWide && (
        <Card isFlush style={styles.fill}>
          <FormPane key={selectedId} editor={editor} />
        </Card>
      )}
      {!isWide && selectedId !== null && (
        <Dialog
          title={t("common:edit")}
          onDismiss={clearSelection}
          actions={
            <Button
              variant="primary"
              label={t("common:done")}
              onPress={clearSelection}
            />
          }
        >
          <SelectionForm editor={editor} />
        </Dialog>
      )}
    </Row>
  );
}
