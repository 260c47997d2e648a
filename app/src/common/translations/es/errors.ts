import type { errors as english } from "../en/errors";
import type { Translation } from "../Translation";

export const errors: Translation<typeof english> = {
  unknown:
    "Algo salió mal. El trabajo guardado está a salvo; inténtalo de nuevo.",
  network:
    "No se puede conectar con el servidor. Comprueba la conexión e inténtalo de nuevo.",
  invalid_request:
    "El servidor no aceptó estos datos. Revísalos e inténtalo de nuevo.",
  body_too_large: "Es demasiado grande para enviarlo.",
  unauthenticated: "Tu sesión ha terminado. Vuelve a iniciar sesión.",
  invalid_credentials: "El correo o la contraseña no son correctos.",
  invalid_code: "El código es incorrecto, ya se usó o ha caducado.",
  invalid_password:
    "Usa una contraseña de 10 a 72 caracteres; las letras acentuadas cuentan doble.",
  forbidden: "Tu rol no lo permite.",
  not_a_member: "Ya no eres miembro de esta empresa.",
  not_found: "Este elemento ya no existe.",
  unknown_company: "Ninguna empresa con este código te ha invitado.",
  already_member: "Esta persona ya es miembro.",
  last_planner: "Una empresa necesita al menos un planificador.",
  rate_limited:
    "Demasiados intentos. Espera unos minutos e inténtalo de nuevo.",
  epoch_changed:
    "El servidor se restauró desde una copia. Sincroniza de nuevo para reenviar tu trabajo.",
  hash_mismatch: "El archivo se dañó por el camino. Inténtalo de nuevo.",
  unsupported_media: "Este tipo de archivo no es compatible.",
  speech_not_configured: "El dictado no está configurado en este servidor.",
  speech_failed: "No se pudo transcribir la grabación.",
  unavailable: "El servidor está ocupado. Inténtalo de nuevo en un momento.",
  internal: "El servidor tuvo un problema. Inténtalo de nuevo en un momento.",
  invalid_change: "Algunos de estos valores no están permitidos.",
  not_assigned: "No tienes asignada esta auditoría.",
  edited_elsewhere: "Otra persona cambió antes el mismo campo.",
  evidence_removed: "Esta evidencia se quitó en otro dispositivo.",
  question_changed:
    "La auditoría se inició con otra versión de la lista, sin esta pregunta.",
  audit_closed: "La auditoría está cerrada.",
  audit_cancelled: "La auditoría se canceló.",
  audit_started: "La auditoría ya empezó y su lista no se puede cambiar.",
  action_verified: "La acción ya está verificada. Reábrela para modificarla.",
  audit_has_work: "La auditoría ya contiene trabajo y no se puede cancelar.",
  in_use: "Una auditoría lo utiliza y no se puede eliminar.",
  content_changed:
    "La auditoría cambió después de tu revisión. Revísala y ciérrala de nuevo.",
  questions_to_do: "Aún quedan preguntas pendientes.",
  finding_missing: "Un resultado no conforme no tiene hallazgo.",
  signature_missing: "La auditoría necesita una firma.",
  na_not_allowed: "Esta pregunta no se puede marcar como N/A.",
  score_not_allowed: "Esta respuesta no admite puntuación.",
  score_out_of_range: "La puntuación está fuera del rango de esta pregunta.",
  text_required: "Hay un campo obligatorio vacío.",
  text_too_long: "El texto es demasiado largo.",
  invalid_dates: "La fecha de fin es anterior a la de inicio.",
  storage_full:
    "No hay espacio libre suficiente en este dispositivo. Libera espacio e inténtalo de nuevo.",
  file_not_uploaded:
    "Este archivo sigue en el dispositivo que lo capturó. Aparecerá aquí cuando ese dispositivo se sincronice.",
  unplayable_recording:
    "La aplicación se cerró durante una grabación y no se pudo reproducir. Si el reintento falla, descártala y vuelve a grabarla.",
  unreadable_image: "No se pudo procesar esta imagen.",
};
