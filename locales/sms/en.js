export const en = {
  securityCode: '%{code} is your Club Kiosk security code. It lasts %{minutes} minutes.',
};
