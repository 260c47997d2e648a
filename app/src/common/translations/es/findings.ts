import type { findings as english } from "../en/findings";
import type { Translation } from "../Translation";

export const findings: Translation<typeof english> = {
  title: "Hallazgos",
  finding: "Hallazgo",
  description: "Descripción del hallazgo",
  descriptionPlaceholder: "¿Qué viste y qué requisito incumple?",
  severity: "Gravedad",
  add: "Añadir hallazgo",
  addAnother: "Añadir otro hallazgo",
  dictate: "Dictar hallazgo",
  addGeneral: "Añadir hallazgo general",
  general: "Hallazgo general",
  generalTitle: "Hallazgos generales",
  generalHint: "Pertenecen al conjunto de la auditoría, no a una pregunta.",
  required:
    "Un resultado no conforme necesita un hallazgo. Descríbelo o cambia el resultado.",
  emptyDescription:
    "Un hallazgo necesita descripción, así que se conserva la última redacción.",
  needsReview: "Por revisar",
  needsReviewHint:
    "El resultado no conforme de este hallazgo se sustituyó por la respuesta de otra persona.",
  actions: "Acciones del hallazgo {{reference}}",
  discard: "Descartar hallazgo",
  delete: "Eliminar hallazgo",
  deleteTitle: "¿Eliminar el hallazgo {{reference}}?",
  deleteMessage:
    "Desaparecerá del informe de forma definitiva. Sus evidencias se conservan en la pregunta.",
  deleted_one: "{{count}} hallazgo eliminado",
  deleted_other: "{{count}} hallazgos eliminados",
  deletedHint:
    "Estas redacciones no figuran en el informe. Para volver a usar una, cópiala en un hallazgo nuevo.",
  revisions: "Redacciones anteriores",
  currentRevision: "Actual",
  filter: "Filtrar por gravedad",
  all: "Todos",
  emptyTitle: "Todavía no hay hallazgos",
  emptyMessage:
    "Un hallazgo aparece aquí en cuanto lo describes en una pregunta.",
  emptyClosed: "Esta auditoría se cerró sin hallazgos.",
  noMatch: "No hay hallazgos de esta gravedad",
};
