import type { sync as english } from "../en/sync";
import type { Translation } from "../Translation";

export const sync: Translation<typeof english> = {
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
};
