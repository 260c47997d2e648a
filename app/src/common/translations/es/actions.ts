import type { actions as english } from "../en/actions";
import type { Translation } from "../Translation";

export const actions: Translation<typeof english> = {
  action: "Acción correctiva",
  add: "Añadir acción correctiva",
  state: {
    open: "Abierta",
    overdue: "Vencida",
    done: "Realizada",
    verified: "Eficacia verificada",
  },
  due: "Vence el {{date}}",
  dueToday: "Vence hoy",
  daysLate_one: "{{count}} día de retraso",
  daysLate_other: "{{count}} días de retraso",
  list: {
    filter: "Filtrar acciones",
    search: "Buscar acción, persona o centro",
    filters: {
      mine: "Mías",
      open: "Abiertas",
      overdue: "Vencidas",
      toVerify: "Por verificar",
      finished: "Terminadas",
    },
    empty: {
      mine: "No tienes nada asignado",
      open: "No hay acciones abiertas",
      overdue: "No hay nada vencido",
      toVerify: "No tienes nada por verificar",
      finished: "Todavía no se ha verificado ninguna acción",
    },
    emptyTitle: "Todavía no hay acciones correctivas",
    emptyMessage:
      "Añade una a un hallazgo, con responsable y fecha límite, y síguela aquí hasta que se verifique.",
    openPlan: "Abrir el plan de auditorías",
    noMatch: "Ninguna de estas acciones coincide con la búsqueda",
  },
  form: {
    owner: "Responsable",
    externalOwner: "Otra persona",
    externalOwnerHint: "Alguien sin cuenta, con su nombre y su correo",
    ownerName: "Nombre del responsable",
    ownerEmail: "Correo del responsable",
    ownerRequired: "Elige quién se encarga.",
    dueDate: "Fecha límite",
    mailHint:
      "El responsable recibe un correo cuando otra persona le asigna la acción y cuando vence.",
    assign: "Asignar",
    change: "Cambiar responsable o fecha",
  },
  fields: {
    correction: "Corrección",
    rootCause: "Causa raíz",
    action: "Acción",
  },
  placeholders: {
    correction: "¿Qué se hizo de inmediato para corregirlo?",
    rootCause: "¿Por qué ocurrió?",
    action: "¿Qué evitará que vuelva a ocurrir?",
  },
  detail: {
    finding: "Hallazgo",
    findingDeleted: "Este hallazgo se eliminó después de añadir la acción.",
    response: "Respuesta",
    notRecorded: "Sin registrar",
    evidence: "Evidencias",
    evidenceHint: "Muestra que la acción se llevó a cabo y que funciona.",
    progress: "Avance",
    awaitsOwner: "A la espera del responsable",
    awaitsVerification: "Un auditor comprueba que ha funcionado",
    readOnly:
      "Solo el responsable, los auditores y los planificadores pueden cambiar esta acción.",
    locked:
      "Esta acción está verificada, así que su texto y sus evidencias están bloqueados.",
    unavailableTitle: "Esta acción no está disponible",
    unavailableMessage: "Se eliminó o se asignó a otra persona.",
  },
  steps: {
    markDone: "Marcar como realizada",
    verify: "Verificar eficacia",
    verifyTitle: "¿Ha funcionado esta acción?",
    verifyMessage:
      "Se registrará su eficacia como verificada a tu nombre, y su texto y sus evidencias quedarán bloqueados.",
    confirmVerify: "Verificar",
    sendBack: "Devolver",
    reopen: "Reabrir",
    reopenTitle: "¿Abrir de nuevo esta acción?",
    reopenMessage:
      "{{owner}} tendrá que marcarla otra vez como realizada y se borrará el registro de quién la terminó. Añade un texto en Evidencias para indicar qué falta.",
  },
  openAudit: "Abrir la auditoría",
  delete: "Eliminar acción",
  deleteTitle: "¿Eliminar esta acción correctiva?",
  deleteMessage:
    "Desaparecerá del informe de forma definitiva, con sus evidencias. El hallazgo se conserva.",
  previous: {
    audit: "Auditoría anterior",
    title: "La última vez",
    result: {
      none: "Sin responder la última vez · {{month}}",
      positive: "Conforme la última vez · {{month}}",
      negative: "No conforme la última vez · {{month}}",
      na: "N/A la última vez · {{month}}",
    },
    findingCount_one: "{{count}} hallazgo",
    findingCount_other: "{{count}} hallazgos",
    openActionCount_one: "{{count}} acción abierta",
    openActionCount_other: "{{count}} acciones abiertas",
  },
};
