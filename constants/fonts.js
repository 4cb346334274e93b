export const FONT_FILES = {
  'Inter-Medium': require('../assets/fonts/Inter-Medium.ttf'),
  'Inter-Bold': require('../assets/fonts/Inter-Bold.ttf'),
  KioskIcons: require('../assets/fonts/Ionicons.ttf'),
};
