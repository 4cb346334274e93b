/** An iPad has no navigation bar, and expo-status-bar hides the one at the top. */
export const hideSystemBars = () => () => {};
