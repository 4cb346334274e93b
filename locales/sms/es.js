// Model-written.
export const es = {
  securityCode: '%{code} es tu clave de seguridad de Club Kiosk. Dura %{minutes} minutos.',
};
