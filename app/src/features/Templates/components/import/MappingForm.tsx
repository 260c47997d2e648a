import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Card } from "@/common/components/Card";
import { SwitchRow } from "@/common/components/ListRow";
import { SelectField } from "@/common/components/SelectField";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { countColumns } from "@/domain/checklistImport/detectColumns";
import { HEADER_SEARCH_ROW_COUNT } from "@/domain/checklistImport/detectHeader";
import {
  getColumnLabel,
  type ImportSource,
} from "@/domain/checklistImport/previewImport";
import {
  assignColumn,
  getHeaders,
  proposeMapping,
} from "@/domain/checklistImport/proposeMapping";
import type { Field, Mapping } from "@/domain/checklistImport/types";
import {
  LEGACY_ENCODINGS,
  type LegacyEncoding,
} from "@/domain/spreadsheet/workbook";

import { usePaneStyles } from "../../styles/usePaneStyles";

const NONE = "none";
const SAMPLE_LENGTH = 80;
const FIELD_ROWS: Field[][] = [
  ["question", "guidance"],
  ["section", "clause"],
  ["maxScore", "allowNA"],
];

const toOptionValue = (index: number | null) => String(index ?? NONE);
const toIndex = (value: string) => (value === NONE ? null : Number(value));

interface MappingFormProps {
  source: ImportSource;
  onChange: (source: ImportSource) => void;
  onChangeEncoding: (encoding: LegacyEncoding) => void;
  /** Rendered above the fields. */
  children: ReactNode;
}

export function MappingForm({
  source,
  onChange,
  onChangeEncoding,
  children,
}: MappingFormProps): ReactNode {
  const { t } = useTranslation("templates");
  const styles = usePaneStyles();
  const { workbook, sheet, mapping } = source;
  const headers = getHeaders(sheet, mapping.headerRowIndex);
  const dataRows = sheet.rows.slice((mapping.headerRowIndex ?? -1) + 1);

  const rowOptions = sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => ({
      value: String(index),
      label: t("import.row", { number: index + 1 }),
      description: row.filter(Boolean).join(" · ").slice(0, SAMPLE_LENGTH),
    }))
    .filter(({ description }) => description !== "");
  const columnOptions = Array.from(
    { length: countColumns(sheet.rows) },
    (_, index) => ({
      value: String(index),
      label: getColumnLabel(headers, index),
      description: dataRows
        .find((row) => row[index])
        ?.[index]?.slice(0, SAMPLE_LENGTH),
    }),
  );

  function changeMapping(changes: Partial<Mapping>): void {
    onChange({ ...source, mapping: { ...mapping, ...changes } });
  }

  function changeSheet(value: string): void {
    const chosenSheet = workbook.sheets[Number(value)] ?? sheet;
    onChange({
      workbook,
      sheet: chosenSheet,
      mapping: proposeMapping(chosenSheet),
    });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.paneContent}
    >
      {children}
      {workbook.legacyEncoding && (
        <SelectField
          label={t("import.encoding")}
          value={workbook.legacyEncoding}
          options={LEGACY_ENCODINGS.map((value) => ({
            value,
            label: t(`import.encodings.${value}`),
          }))}
          onChange={onChangeEncoding}
        />
      )}
      {workbook.sheets.length > 1 && (
        <SelectField
          label={t("import.sheet")}
          value={String(workbook.sheets.indexOf(sheet))}
          options={workbook.sheets.map(({ name }, index) => ({
            value: String(index),
            label: name,
          }))}
          onChange={changeSheet}
        />
      )}
      <SelectField
        label={t("import.headerRow")}
        value={toOptionValue(mapping.headerRowIndex)}
        options={[
          { value: NONE, label: t("import.noHeaderRow") },
          ...rowOptions,
        ]}
        onChange={(value) =>
          changeMapping(proposeMapping(sheet, toIndex(value)))
        }
      />
      <Text role="heading" variant="heading">
        {t("import.columns")}
      </Text>
      {FIELD_ROWS.map((fields) => (
        <Row key={fields.join()} gap={12} align="flex-start">
          {fields.map((field) => (
            <Column key={field} fill>
              <SelectField
                label={t(`import.fields.${field}`)}
                value={toOptionValue(mapping.columns[field])}
                options={[
                  { value: NONE, label: t("import.notUsed") },
                  ...columnOptions,
                ]}
                onChange={(value) =>
                  changeMapping({
                    columns: assignColumn(
                      mapping.columns,
                      field,
                      toIndex(value),
                    ),
                  })
                }
              />
            </Column>
          ))}
        </Row>
      ))}
      <Card isFlush>
        <SwitchRow
          title={t("import.hasHeadingRows")}
          value={mapping.hasHeadingRows}
          onChange={(hasHeadingRows) => changeMapping({ hasHeadingRows })}
        />
        <SwitchRow
          title={t("import.hasGuidanceRows")}
          hasDivider
          value={mapping.hasGuidanceRows}
          onChange={(hasGuidanceRows) => changeMapping({ hasGuidanceRows })}
        />
      </Card>
    </ScrollView>
  );
}
