// Model-written, for Brazil.
export const pt = {
  securityCode: '%{code}: sua senha de acesso ao Club Kiosk. Vale por %{minutes} minutos.',
};
