import type { sync as english } from "../en/sync";
import type { Translation } from "../Translation";

export const sync: Translation<typeof english> = {
  title: "Sincronización",
  button: {
    label: "Sincronizar",
    pending_one: "{{count}} cambio por enviar",
    pending_other: "{{count}} cambios por enviar",
    problems_one: "{{count}} cambio requiere atención",
    problems_other: "{{count}} cambios requieren atención",
    offline:
      "No tienes conexión. Tu trabajo está guardado en este dispositivo.",
  },
  lastSync: {
    at: "Sincronizado {{time}}",
    offlineAt: "Sin conexión · sincronizado {{time}}",
    failedAt: "Error al sincronizar · última vez {{time}}",
    never: "Aún sin sincronizar",
  },
  status: {
    syncNow: "Sincronizar ahora",
    offline: "No tienes conexión",
    offlineHint:
      "Sigue trabajando. Todo queda guardado en este dispositivo y se podrá enviar cuando tengas conexión.",
    pushing: "Enviando tus cambios",
    pulling: "Recibiendo los últimos cambios",
    uploading: "Enviando fotos y grabaciones",
    failed: "La última sincronización falló",
    upToDate: "Todo está enviado",
    received_one: "{{count, number}} elemento recibido",
    received_other: "{{count, number}} elementos recibidos",
  },
  queue: {
    problems: "Requiere atención",
    waiting: "Pendiente de envío",
    retryAll: "Reintentar todo",
    emptyTitle: "No hay nada pendiente",
    emptyMessage:
      "El trabajo que haces sin conexión aparece aquí hasta que llega al servidor.",
    failed:
      "No se pudo enviar tras varios intentos. Está a salvo en este dispositivo.",
    rejected: "No aceptado. {{reason}}",
    late: "Recibido tras el cierre. Un planificador puede reabrir la auditoría y aplicarlo.",
    discard: "Descartar",
    discardTitle: "¿Descartar este cambio?",
    discardMessage:
      "Se elimina de este dispositivo de forma definitiva. Copia antes el texto que necesites.",
    uploading: "Enviando el archivo",
    editedAt: "Editado {{time}}",
    size: "{{megabytes, number}} MB",
  },
  refused: {
    message:
      "{{reason}} Lo que escribiste se conserva en la pantalla de sincronización.",
    view: "Ver",
    problem:
      "No se guardó. {{reason}} Este texto solo está en este dispositivo.",
  },
  change: {
    answer: "Respuesta",
    finding: "Hallazgo",
    signature: "Firma",
    system: "Sistema de gestión",
    template: "Versión de la lista",
    newAudit: "Auditoría nueva",
    audit: "Datos de la auditoría",
    auditStart: "Auditoría iniciada",
    auditClose: "Auditoría cerrada",
    auditReopen: "Auditoría reabierta",
    snapshotReview: "Conflicto revisado",
    action: "Acción correctiva",
    lateChangeApply: "Cambio tardío aplicado",
    viewHint: "Toca la foto para verla.",
    playHint: "Toca la grabación para reproducirla.",
    evidence: {
      text: "Evidencia de texto",
      photo: "Foto",
      video: "Vídeo",
      audio: "Grabación de audio",
    },
    file: {
      image: "Archivo de foto",
      video: "Archivo de vídeo",
      audio: "Archivo de audio",
    },
    deleted: {
      system: "Sistema de gestión eliminado",
      template: "Lista eliminada",
      audit: "Auditoría cancelada",
      finding: "Hallazgo eliminado",
      evidence: "Evidencia eliminada",
      signature: "Firma eliminada",
      action: "Acción correctiva eliminada",
    },
  },
  checklist: {
    read_one: "Leer {{count, number}} pregunta",
    read_other: "Leer {{count, number}} preguntas",
    saveAsDraft: "Guardar como borrador",
  },
  field: {
    title: "Título",
    site: "Centro",
    startDate: "Fecha de inicio",
    endDate: "Fecha de fin",
    objectives: "Objetivos",
    scope: "Alcance",
    criteria: "Criterios",
    participants: "Participantes",
    conclusion: "Conclusión",
    disagreements: "Discrepancias sin resolver",
    ownerName: "Responsable",
    ownerEmail: "Correo del responsable",
    dueDate: "Fecha límite",
    correction: "Corrección",
    rootCause: "Causa raíz",
    action: "Acción",
  },
  late: {
    title: "Recibido tras el cierre",
    notice_one: "{{count}} cambio llegó después de cerrar esta auditoría.",
    notice_other:
      "{{count}} cambios llegaron después de cerrar esta auditoría.",
    review: "Revisar",
    closedHint:
      "Estos cambios se conservan, pero no están en el informe. Un planificador puede reabrir la auditoría y aplicarlos.",
    openHint:
      "La auditoría vuelve a estar abierta. Los cambios que aplique un planificador aparecerán tras la próxima sincronización.",
    apply: "Aplicar",
    applyAll: "Aplicar todo",
    applied: "Aplicado",
    emptyTitle: "No llegó nada tarde",
    emptyMessage:
      "El trabajo que llega al servidor después del cierre se conserva aquí.",
  },
  reopen: {
    button: "Reabrir auditoría",
    message:
      "La auditoría se podrá editar y habrá que cerrarla de nuevo. El informe mostrará tu motivo.",
    reason: "Motivo",
    confirm: "Reabrir",
  },
};
