import type { auth as english } from "../en/auth";
import type { Translation } from "../Translation";

export const auth: Translation<typeof english> = {
  brand: {
    headline: "Sal del centro con el informe terminado.",
    summary:
      "Completa listas de verificación sin cobertura, captura evidencias sobre la marcha y recoge firmas en el momento.",
  },
  form: {
    email: "Correo electrónico",
    emailInvalid: "Escribe una dirección de correo, como nombre@empresa.com.",
    password: "Contraseña",
    currentPassword: "Contraseña actual",
    newPassword: "Contraseña nueva",
    passwordHint: "Al menos 10 caracteres.",
    passwordTooShort: "Usa al menos 10 caracteres.",
    passwordTooLong:
      "Usa 72 caracteres como máximo; las letras acentuadas cuentan doble.",
    showPassword: "Mostrar contraseña",
    hidePassword: "Ocultar contraseña",
    name: "Tu nombre",
    nameHint: "Tus compañeros lo ven en auditorías e informes.",
  },
  signIn: {
    title: "Iniciar sesión",
    message: "Usa tu correo de trabajo para abrir tus auditorías.",
    submit: "Iniciar sesión",
    forgotPassword: "¿Olvidaste la contraseña?",
    invitationHint: "¿Primera vez? Usa tu código de invitación.",
    offline:
      "No tienes conexión. Quien ya haya iniciado sesión en este dispositivo puede entrar igualmente.",
    connectionNeeded: "Se necesita conexión para el primer inicio de sesión",
    waitSeconds_one:
      "Demasiados intentos. Vuelve a intentarlo en {{count}} segundo.",
    waitSeconds_other:
      "Demasiados intentos. Vuelve a intentarlo en {{count}} segundos.",
    waitMinutes_one:
      "Demasiados intentos. Vuelve a intentarlo en {{count}} minuto.",
    waitMinutes_other:
      "Demasiados intentos. Vuelve a intentarlo en {{count}} minutos.",
    sessionExpired:
      "Tu sesión ha terminado. Vuelve a iniciarla; tu trabajo sigue a salvo en este dispositivo.",
    companyAdded:
      "Se añadió {{company}}. Vuelve a iniciar sesión para abrirla.",
  },
  invitation: {
    title: "Aceptar invitación",
    message:
      "Escribe el código del correo de invitación y elige una contraseña.",
    code: "Código de invitación",
    submit: "Crear cuenta",
    accountExists:
      "Este correo ya tiene una cuenta. Inicia sesión y añade la empresa con su código.",
    existingAccount:
      "¿Ya tienes cuenta? Inicia sesión y escribe el código de la empresa en Ajustes, Configuración de empresas.",
  },
  reset: {
    title: "Restablecer contraseña",
    message:
      "Te enviaremos un código por correo. El trabajo de este dispositivo no cambia.",
    sendCode: "Enviar código",
    haveCode: "Ya tengo un código",
    codeSent:
      "Si {{email}} tiene una cuenta, busca el código en su bandeja de entrada.",
    code: "Código de restablecimiento",
    submit: "Guardar contraseña y entrar",
    requestAgain: "Pedir un código nuevo",
  },
  passwordChange: {
    title: "Cambiar contraseña",
    message:
      "Tus otros dispositivos te pedirán iniciar sesión de nuevo. Su trabajo sin enviar se conserva.",
    offline: "Para cambiar la contraseña se necesita conexión.",
    wrongPassword: "Esta no es tu contraseña actual.",
    done: "Se cambió tu contraseña.",
  },
  companies: {
    title: "Configuración de empresas",
    listTitle: "Tus empresas",
    unsent_one:
      "{{name}} tiene {{count}} cambio sin enviar. Cambia a esa empresa para sincronizar.",
    unsent_other:
      "{{name}} tiene {{count}} cambios sin enviar. Cambia a esa empresa para sincronizar.",
    switch: "Cambiar",
    add: "Añadir empresa",
    addMessage:
      "Tras añadir una empresa vuelves a iniciar sesión. Los cambios sin enviar se quedan en este dispositivo.",
    code: "Código de empresa",
    codeHint: "Está en el correo de invitación de la empresa.",
    offline: "Para añadir una empresa se necesita conexión.",
  },
  noCompany: {
    title: "Elige una empresa",
    joinTitle: "Únete a una empresa",
    message:
      "{{email}} no pertenece a ninguna empresa. Pide una invitación a un planificador.",
    removed: "Ya no eres miembro de {{company}}.",
    unsentKept_one:
      "Tu cambio sin enviar se queda en este dispositivo. Podrá enviarse si un planificador vuelve a invitarte.",
    unsentKept_other:
      "Tus {{count}} cambios sin enviar se quedan en este dispositivo. Podrán enviarse si un planificador vuelve a invitarte.",
  },
  logout: {
    button: "Cerrar sesión",
    title: "Hay trabajo sin sincronizar",
    message:
      "Los cambios que dejes en este dispositivo quedan cifrados hasta que vuelvas a iniciar sesión aquí. Tus compañeros aún no pueden verlos.",
    unsentCount_one: "{{count}} cambio sin enviar",
    unsentCount_other: "{{count}} cambios sin enviar",
    rejectedCount_one: "{{count}} cambio no se aceptó y se queda aquí",
    rejectedCount_other: "{{count}} cambios no se aceptaron y se quedan aquí",
    unsendableCount_one: "{{count}} cambio se queda aquí: ya no eres miembro",
    unsendableCount_other:
      "{{count}} cambios se quedan aquí: ya no eres miembro",
    offline:
      "No tienes conexión, así que estos cambios no pueden sincronizarse ahora.",
    syncFailed:
      "No se pudo sincronizar todo, así que tu sesión sigue abierta. El motivo está en Ajustes, Estado de sincronización.",
    syncAndLogOut: "Sincronizar y cerrar sesión",
    keepOnDevice: "Cerrar sesión y dejar en el dispositivo",
  },
};
