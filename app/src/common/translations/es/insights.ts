import type { insights as english } from "../en/insights";
import type { Translation } from "../Translation";

export const insights: Translation<typeof english> = {
  filter: {
    label: "{{name}}: {{value}}",
    period: "Periodo",
    system: "Sistema de gestión",
    site: "Centro",
    allTime: "Desde el inicio",
    allSystems: "Todos los sistemas",
    allSites: "Todos los centros",
    periods: {
      last3Months: "Últimos 3 meses",
      last12Months: "Últimos 12 meses",
      thisYear: "Este año",
      lastYear: "El año pasado",
    },
    showAll: "Ver todas las auditorías",
  },
  emptyTitle: "Las tendencias empiezan con tu primera auditoría",
  emptyMessage:
    "El cumplimiento, las puntuaciones, los hallazgos y las acciones vencidas aparecen aquí a medida que se planifican y realizan auditorías.",
  createAudit: "Crear auditoría",
  noMatchTitle: "Ninguna auditoría coincide con estos filtros",
  noMatchMessage: "Elige un periodo más largo, u otro sistema o centro.",
  emptyList: "Ahora no hay nada que mostrar aquí",
  overdueAudit: "Atrasada",
  auditCount_one: "{{count, number}} auditoría",
  auditCount_other: "{{count, number}} auditorías",
  completion: {
    figure: "Auditorías terminadas",
    title: "Cumplimiento del programa",
    finished: "Terminadas",
    inProgress: "En curso",
    overdue: "Atrasadas",
    audits: "Auditorías",
    summary:
      "{{system}}: {{finished}} de {{total}} terminadas. En curso: {{inProgress}}, atrasadas: {{overdue}}",
  },
  scores: {
    figure: "Puntuación media",
    title: "Evolución de la puntuación por centro",
    list: "Puntuaciones",
    none: "Sin datos",
    point: "{{month}} {{percent}} %",
    siteSummary: "{{site}}: {{percent}} % de media",
    moreSites_one: "{{count}} centro más: elígelo en el filtro de centro.",
    moreSites_other: "{{count}} centros más: elige uno en el filtro de centro.",
    empty:
      "Las puntuaciones aparecen al terminar una auditoría con preguntas puntuables.",
  },
  findings: {
    bySeverity: "Hallazgos por gravedad",
    byClause: "Hallazgos por cláusula",
    total_one: "hallazgo",
    total_other: "hallazgos",
    severityList: {
      major: "Hallazgos mayores",
      minor: "Hallazgos menores",
      observation: "Observaciones",
    },
    clauseSummary:
      "Cláusula {{clause}}, {{system}}: {{total}} en total. Mayores: {{major}}, menores: {{minor}}, observaciones: {{observation}}",
    showMore: "Ver más",
    empty: "Estas auditorías no tienen hallazgos.",
    emptyClauses: "Ningún hallazgo está en una pregunta con cláusula.",
  },
  repeats: {
    title: "Fallos más repetidos",
    list: "Fallo repetido",
    summary:
      "{{question}} {{clause}}: {{count}} auditorías con resultado no conforme",
    empty: "Ninguna pregunta fue no conforme en más de una auditoría.",
  },
  overdue: {
    title: "Acciones vencidas",
    range: "{{minDays}}–{{maxDays}} días",
    openRange: "{{minDays}}+ días",
    rangeList: "{{range}} de retraso",
    empty: "Ninguna acción correctiva de estas auditorías está vencida.",
  },
};
