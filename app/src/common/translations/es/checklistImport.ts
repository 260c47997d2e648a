import type { checklistImport as english } from "../en/checklistImport";
import type { Translation } from "../Translation";

export const checklistImport: Translation<typeof english> = {
  title: "Importar una lista",
  intro: {
    title: "Usa la lista que ya tienes",
    message:
      "Elige un archivo de Excel (.xlsx), CSV o TSV de hasta 10 MB y 5000 preguntas. Revisarás el resultado antes de guardar.",
  },
  chooseFile: "Elegir archivo",
  chooseOtherFile: "Elegir otro archivo",
  downloadExample: "Obtener un archivo de ejemplo",
  example: {
    name: "Lista de ejemplo",
    section: "Recepción",
    question: "¿Se inspecciona cada entrega antes de almacenarla?",
    guidance: "Pide los tres últimos albaranes.",
  },
  unreadable: "No se puede importar este archivo",
  sheet: "Hoja",
  encoding: "Juego de caracteres",
  headerRow: "Fila de encabezado",
  noHeaderRow: "Sin fila de encabezado",
  row: "Fila {{number}}",
  columns: "Columnas",
  notUsed: "Sin usar",
  hasHeadingRows: "Las secciones son filas de título",
  hasGuidanceRows: "La guía está bajo su pregunta",
  views: "Vista previa",
  settings: "Columnas",
  questions: "Preguntas {{count, number}}",
  warningCount: "Avisos {{count, number}}",
  skippedCount: "Filas omitidas {{count, number}}",
  noWarnings: "No hay avisos",
  noSkippedRows: "No se omitió ninguna fila",
  review_one: "{{count, number}} punto por revisar antes de guardar.",
  review_other: "{{count, number}} puntos por revisar antes de guardar.",
  reviewAction: "Ver",
  save_one: "Importar {{count, number}} pregunta",
  save_other: "Importar {{count, number}} preguntas",
  saved: "Se importó «{{name}}».",
  defaultSectionTitle: "General",
  rows_one: "fila {{numbers}}",
  rows_other: "filas {{numbers}}",
  moreRows: "{{numbers}} y {{count, number}} más",
  skippedRow: "Se omitió la fila {{number}} ({{reason}}): {{text}}",
  fields: {
    section: "Sección",
    clause: "Cláusula",
    question: "Pregunta",
    guidance: "Guía",
    maxScore: "Puntuación máxima",
    allowNA: "Permite N/A",
  },
  yes: "Sí",
  no: "No",
  encodings: {
    "windows-1252": "Europa occidental",
    "windows-1250": "Europa central",
    "windows-1251": "Cirílico",
    "windows-1253": "Griego",
    "windows-1254": "Turco",
    "windows-1257": "Báltico",
    macintosh: "Europa occidental (Mac)",
  },
  reasons: {
    title: "Sobre el encabezado",
    repeatedHeader: "Encabezado repetido",
    total: "Total",
    noQuestion: "Sin pregunta",
    emptySection: "Título sin preguntas",
  },
  warnings: {
    legacyEncoding:
      "El archivo no indica su juego de caracteres. Si las letras acentuadas se ven mal, elige otro.",
    otherSheets: "Las demás hojas no se importan: {{names}}.",
    noHeader:
      "No se usa ninguna fila de encabezado, así que la primera fila se lee como contenido.",
    guessedHeader:
      "La fila de encabezado no tiene nombres de columna conocidos. Comprueba que no sea una pregunta.",
    guessedColumn:
      "«{{field}}» se lee de la columna {{columnLabel}}. Comprueba que sea correcto.",
    unusedColumns: "Estas columnas no se importan: {{names}}.",
    guessedHeadings: "Se leen como títulos de sección: {{rows}}.",
    guidanceRows: "Se leen como guía de la pregunta anterior: {{rows}}.",
    regroupedSections:
      "Se mueven a una sección anterior con el mismo título: {{rows}}.",
    missingSection:
      "Se añade una sección general porque no se indica ninguna: {{rows}}.",
    missingClause:
      "Se importan como preguntas, pero al no tener cláusula pueden ser títulos o guías: {{rows}}.",
    alteredClause:
      "La hoja de cálculo puede haber convertido la cláusula en un número o una fecha: {{rows}}.",
    parentClauses:
      "Se importan como preguntas, pero sus cláusulas sugieren que son títulos: {{rows}}.",
    pairedClauses:
      "Cada cláusula tiene dos filas y la segunda puede ser una guía: {{rows}}.",
    invalidMaxScore:
      "Se importan sin puntuación porque el máximo no es un número entero de 1 a 10: {{rows}}.",
    invalidAllowNA:
      "Se permite N/A porque la celda no es un sí ni un no: {{rows}}.",
    truncatedText: "Se acorta el texto demasiado largo: {{rows}}.",
    duplicateQuestions: "La misma pregunta aparece antes: {{rows}}.",
    suspiciousText:
      "El texto tiene un error de fórmula o caracteres dañados: {{rows}}.",
    extraCells:
      "Hay más celdas que encabezados, así que los valores pueden estar en otra columna: {{rows}}.",
    hiddenRows: "Están ocultas en el archivo, pero se importan: {{rows}}.",
  },
  problems: {
    noQuestionColumn:
      "No hay ninguna columna asignada a las preguntas. Elige la columna que las contiene.",
    noQuestions:
      "No se encontraron preguntas. Revisa la hoja, la fila de encabezado y la columna de preguntas.",
    tooManyQuestions:
      "Una lista admite hasta 5000 preguntas. Divide el archivo.",
    tooMuchText:
      "Una lista admite hasta 12 MB de texto. Divide el archivo u omite la guía.",
    tooManySections:
      "Una lista admite hasta 1000 secciones. Revisa la columna de sección.",
  },
  errors: {
    empty: "El archivo está vacío.",
    tooLarge:
      "El archivo supera los 10 MB. Quita las imágenes y las demás hojas, o guarda la lista como CSV.",
    unpackedTooLarge:
      "El libro es demasiado grande al descomprimirlo. Copia la lista en un libro nuevo.",
    tooManyRows:
      "Una hoja tiene más de 20 000 filas. Copia la lista en un archivo aparte.",
    tooManyColumns:
      "Una hoja tiene más de 256 columnas. Copia la lista en un archivo aparte.",
    legacyExcel:
      "Es un archivo antiguo de Office, como .xls. Guárdalo como .xlsx o CSV.",
    encrypted:
      "El libro está protegido con contraseña. Guarda una copia sin ella.",
    openDocument:
      "Es un archivo de OpenDocument (.ods). Guárdalo como .xlsx o CSV.",
    unsupported:
      "No es un archivo de Excel (.xlsx), CSV ni TSV. Guárdalo como .xlsx o como CSV en UTF-8.",
    damaged:
      "El libro está dañado o incompleto. Ábrelo en tu programa de hojas de cálculo y guárdalo de nuevo.",
    invalidQuotes:
      "La fila {{rowNumber}} tiene unas comillas que no cierran su celda. Corrígelas o guarda el archivo como .xlsx.",
  },
};
