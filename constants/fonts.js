export const FONT_FILES = {
  'Inter-Medium': require('../assets/fonts/Inter-Medium.ttf'),
  'Inter-Bold': require('../assets/fonts/Inter-Bold.ttf'),
  KioskGlyphs: require('../assets/fonts/Ionicons.ttf'),
};
