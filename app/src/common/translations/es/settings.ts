import type { settings as english } from "../en/settings";
import type { Translation } from "../Translation";

export const settings: Translation<typeof english> = {
  version: "Clausemark {{version}}",
  account: {
    editProfile: "Editar perfil",
  },
  company: {
    code: "Código de empresa {{code}}",
    setupHint: "Cambia de empresa o añade una",
    teamHint: "Invita a compañeros y asigna sus roles",
  },
  sync: {
    title: "Sincronización y archivos",
    automatic: "Sincronizar automáticamente",
    automaticHint: "Siempre que haya conexión",
    status: "Estado de sincronización",
    statusHint: "Cambios pendientes, subidas y errores",
  },
  mediaQuality: {
    title: "Calidad de fotos y vídeos",
    low: "Ahorro de datos",
    lowHint: "Fotos más pequeñas y vídeo a 480p, para conexiones lentas",
    standard: "Estándar",
    standardHint: "Documentos legibles y vídeo a 720p",
    high: "Alta",
    highHint: "El máximo detalle y vídeo a 1080p, en archivos más grandes",
  },
  display: {
    title: "Pantalla e informes",
    system: "Como el dispositivo",
  },
  language: {
    title: "Idioma",
    mail: "Idioma de los correos",
    en: "English",
    es: "Español",
  },
  theme: {
    title: "Tema",
    light: "Claro",
    dark: "Oscuro",
  },
  paperSize: {
    title: "Tamaño del papel",
    a4: "A4",
    letter: "Carta",
  },
};
