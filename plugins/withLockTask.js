const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const HOME = 'android.intent.category.HOME';
const named = (name) => ({ $: { 'android:name': name } });
const isHomeFilter = (filter) => filter.category?.some(({ $ }) => $['android:name'] === HOME);

/**
 * Marks the Android app for lock-task mode: it locks itself to the screen wherever the tablet's
 * device policy lists it. With `homeApp` it can also be chosen as the launcher, which Android
 * starts after a reboot.
 */
module.exports = function withLockTask(config, { homeApp = false } = {}) {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity.$['android:lockTaskMode'] = 'if_whitelisted';

    // Prebuild runs again over its own output, so the filter of an earlier run goes first.
    activity['intent-filter'] = activity['intent-filter'].filter((one) => !isHomeFilter(one));
    if (homeApp) {
      activity['intent-filter'].push({
        action: [named('android.intent.action.MAIN')],
        category: [named(HOME), named('android.intent.category.DEFAULT')],
      });
    }
    return mod;
  });
};
