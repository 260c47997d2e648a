import type { history as english } from "../en/history";
import type { Translation } from "../Translation";

export const history: Translation<typeof english> = {
  title: "Historial",
  hint: "Este dispositivo guarda los últimos 50 cambios. Las respuestas sustituidas por otra persona se conservan siempre.",
  emptyTitle: "Aún no hay copias",
  emptyMessage:
    "Cada respuesta que guardas deja aquí una copia de toda la auditoría.",
  entry: {
    save: "Pregunta {{number}} guardada",
    conflict: "Pregunta {{number}}: respuesta sustituida",
    beforeRestore: "Antes de restaurar",
    restore_one: "{{count}} respuesta restaurada",
    restore_other: "{{count}} respuestas restauradas",
  },
  preview: {
    title: "¿Restaurar esta copia?",
    readOnlyTitle: "Copia",
    same: "Las respuestas son las mismas que en esta copia.",
    differences_one:
      "{{count}} respuesta es distinta. Tus respuestas actuales se guardan en una copia nueva.",
    differences_other:
      "{{count}} respuestas son distintas. Tus respuestas actuales se guardan en una copia nueva.",
    now: "Ahora",
    inSnapshot: "En esta copia",
    replaceColleague: "Sustituir la respuesta de {{name}}",
    restore: "Restaurar",
    restored: "Copia restaurada",
  },
  conflict: {
    banner: "{{name}} también respondió a esta pregunta.",
    ownBanner: "También respondiste a esta pregunta en otro dispositivo.",
    compare: "Comparar",
    title: "Dos respuestas a la pregunta\u00a0{{number}}",
    hint: "Conserva una. La otra queda en el historial.",
    current: "Respuesta actual",
    displaced: "Respuesta sustituida",
    keep: "Conservar esta respuesta",
    notice_one: "{{count}} pregunta tiene respuestas de dos auditores.",
    notice_other: "{{count}} preguntas tienen respuestas de dos auditores.",
  },
};
