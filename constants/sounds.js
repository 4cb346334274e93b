export const SOUND_FILES = {
  success: require('../assets/sounds/success.wav'),
  goal: require('../assets/sounds/goal.wav'),
  refusal: require('../assets/sounds/refusal.wav'),
};
