/** The `import` group of the `templates` namespace. */
export const checklistImport = {
  title: "Import a checklist",
  intro: {
    title: "Start from your spreadsheet",
    message:
      "Choose an Excel (.xlsx), CSV or TSV file of up to 10\u00a0MB and 5,000 questions. You check the result before anything is saved.",
  },
  chooseFile: "Choose file",
  chooseOtherFile: "Choose another file",
  downloadExample: "Get an example file",
  example: {
    name: "Example checklist",
    section: "Receiving",
    question: "Is each delivery inspected before storage?",
    guidance: "Ask for the last three delivery notes.",
  },
  unreadable: "This file cannot be imported",
  sheet: "Sheet",
  encoding: "Character set",
  headerRow: "Header row",
  noHeaderRow: "No header row",
  row: "Row {{number}}",
  columns: "Columns",
  notUsed: "Not used",
  hasHeadingRows: "Sections are heading rows",
  hasGuidanceRows: "Guidance is below its question",
  views: "Preview",
  settings: "Columns",
  questions: "Questions {{count, number}}",
  warningCount: "Warnings {{count, number}}",
  skippedCount: "Skipped rows {{count, number}}",
  noWarnings: "No warnings",
  noSkippedRows: "No row was skipped",
  review_one: "{{count, number}} point to check before you save.",
  review_other: "{{count, number}} points to check before you save.",
  reviewAction: "Show",
  save_one: "Import {{count, number}} question",
  save_other: "Import {{count, number}} questions",
  saved: "“{{name}}” was imported.",
  defaultSectionTitle: "General",
  rows_one: "row {{numbers}}",
  rows_other: "rows {{numbers}}",
  moreRows: "{{numbers}} and {{count, number}} more",
  skippedRow: "Row {{number}} was skipped ({{reason}}): {{text}}",
  fields: {
    section: "Section",
    clause: "Clause",
    question: "Question",
    guidance: "Guidance",
    maxScore: "Max score",
    allowNA: "Allow N/A",
  },
  yes: "Yes",
  no: "No",
  encodings: {
    "windows-1252": "Western European",
    "windows-1250": "Central European",
    "windows-1251": "Cyrillic",
    "windows-1253": "Greek",
    "windows-1254": "Turkish",
    "windows-1257": "Baltic",
    macintosh: "Western European (Mac)",
  },
  reasons: {
    title: "Above the header",
    repeatedHeader: "Repeated header",
    total: "Total",
    noQuestion: "No question",
    emptySection: "Heading without questions",
  },
  warnings: {
    legacyEncoding:
      "The file does not state its character set. If accented letters look wrong, choose another one.",
    otherSheets: "Other sheets are not imported: {{names}}.",
    noHeader: "No header row is used, so the first row is read as content.",
    guessedHeader:
      "The header row has no familiar column names. Check that it is not a question.",
    guessedColumn:
      "“{{field}}” is read from column {{columnLabel}}. Check that this is right.",
    unusedColumns: "These columns are not imported: {{names}}.",
    guessedHeadings: "Read as section headings: {{rows}}.",
    guidanceRows: "Read as guidance for the question above: {{rows}}.",
    regroupedSections:
      "Moved up to an earlier section with the same title: {{rows}}.",
    missingSection:
      "No section is named before {{rows}}, so a general one is added.",
    missingClause:
      "Imported as questions, but with no clause they may be headings or guidance: {{rows}}.",
    alteredClause:
      "The spreadsheet may have changed the clause into a number or a date: {{rows}}.",
    parentClauses:
      "Imported as questions, but their clauses suggest headings: {{rows}}.",
    pairedClauses:
      "Each clause has two rows, and the second may be guidance: {{rows}}.",
    invalidMaxScore:
      "Imported without a score, because the maximum is not a whole number from 1 to 10: {{rows}}.",
    invalidAllowNA:
      "N/A is allowed, because the cell is neither a yes nor a no: {{rows}}.",
    truncatedText: "Text that is too long is shortened: {{rows}}.",
    duplicateQuestions: "The same question appears earlier: {{rows}}.",
    suspiciousText:
      "The text has a formula error or damaged characters: {{rows}}.",
    extraCells:
      "There are more cells than headers, so values may be in the wrong column: {{rows}}.",
    hiddenRows: "Hidden in the file, but imported: {{rows}}.",
  },
  problems: {
    noQuestionColumn:
      "No column is set for the questions. Choose the column that holds them.",
    noQuestions:
      "No questions were found. Check the sheet, the header row and the question column.",
    tooManyQuestions:
      "A checklist holds up to 5,000 questions. Split the file.",
    tooMuchText:
      "A checklist holds up to 12 MB of text. Split the file, or leave out the guidance.",
    tooManySections:
      "A checklist holds up to 1,000 sections. Check the section column.",
  },
  errors: {
    empty: "The file is empty.",
    tooLarge:
      "The file is larger than 10 MB. Remove pictures and other sheets, or save the checklist as CSV.",
    unpackedTooLarge:
      "The workbook is too large once unpacked. Copy the checklist into a new workbook.",
    tooManyRows:
      "A sheet has more than 20,000 rows. Copy the checklist into a file of its own.",
    tooManyColumns:
      "A sheet has more than 256 columns. Copy the checklist into a file of its own.",
    legacyExcel:
      "This is an older Office file, such as .xls. Save it as .xlsx or CSV.",
    encrypted:
      "The workbook is protected by a password. Save a copy without one.",
    openDocument:
      "This is an OpenDocument file (.ods). Save it as .xlsx or CSV.",
    unsupported:
      "This is not an Excel (.xlsx), CSV or TSV file. Save it as .xlsx or as CSV in UTF-8.",
    damaged:
      "The workbook is damaged or incomplete. Open it in your spreadsheet program and save it again.",
    invalidQuotes:
      "Row {{rowNumber}} has a quotation mark that does not end its cell. Correct it, or save the file as .xlsx.",
  },
};
