import type { team as english } from "../en/team";
import type { Translation } from "../Translation";

export const team: Translation<typeof english> = {
  title: "Equipo",
  memberCount_one: "{{count}} miembro",
  memberCount_other: "{{count}} miembros",
  ownName: "{{name}} (tú)",
  actionsFor: "Acciones para {{name}}",
  offline: {
    title: "No tienes conexión",
    message:
      "Para invitar a compañeros y modificar el equipo se necesita conexión.",
  },
  lastPlanner: {
    title: "Una empresa necesita un planificador",
    message:
      "El único planificador no puede salir ni cambiar de rol hasta que haya otro.",
  },
  invite: {
    action: "Invitar",
    title: "Invitar a un compañero",
    submit: "Enviar invitación",
    sent: "Invitación enviada a {{email}}.",
  },
  invitations: {
    title: "Invitaciones",
    expires: "Válida hasta el {{time}}",
    empty: "No hay invitaciones pendientes",
    emptyHint: "Las personas que invites aparecen aquí hasta que se unan.",
    resend: "Enviar de nuevo",
    resendHint: "El código anterior deja de funcionar.",
  },
  revoke: {
    action: "Revocar invitación",
    title: "¿Revocar esta invitación?",
    message: "{{email}} ya no podrá unirse con ella.",
    done: "Se revocó la invitación.",
  },
  role: {
    label: "Rol",
    hint: {
      auditor: "Realiza las auditorías que se le asignan.",
      planner:
        "Además crea listas de verificación, programa auditorías y gestiona el equipo.",
    },
    make: {
      auditor: "Hacer auditor",
      planner: "Hacer planificador",
    },
    done: {
      auditor: "{{name}} ahora es auditor.",
      planner: "{{name}} ahora es planificador.",
    },
    ownTitle: "¿Renunciar a tu rol de planificador?",
    ownMessage:
      "Solo verás las auditorías que tengas asignadas. Solo otro planificador puede deshacerlo.",
  },
  remove: {
    action: "Quitar de la empresa",
    title: "¿Quitar a {{name}}?",
    message:
      "Pierde el acceso de inmediato. Su trabajo sincronizado permanece en las auditorías; el que siga en su dispositivo solo podrá enviarse si vuelves a invitarle.",
    ownMessage:
      "Pierdes el acceso a esta empresa de inmediato. Solo otro planificador puede volver a invitarte.",
    confirm: "Quitar",
    done: "Se quitó a {{name}}.",
  },
};
