// In development the page comes from Metro and not from our server, so `npm run dev` names that.
export const DEFAULT_SERVER_URL = __DEV__
  ? process.env.EXPO_PUBLIC_DEV_API_URL
  : window.location.origin;

export const CAN_CHOOSE_SERVER = false;
