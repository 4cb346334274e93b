import Constants from 'expo-constants';

/** The server that the app uses until it is given another. A build may have none. */
export const DEFAULT_SERVER_URL = Constants.expoConfig.extra.apiUrl || null;

export const CAN_CHOOSE_SERVER = true;
