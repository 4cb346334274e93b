import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TOUCH_RULES } from '../../domain/touchRules.js';
import { fingerDown, fingerUp, msUntilAllReady } from '../../services/fingers';
import { touchHandlers } from '../../utils/touchHandlers';

const styles = StyleSheet.create({
  // With no touch action, a browser neither zooms nor takes a sliding finger for a scroll.
  screen: { flex: 1, overflow: 'hidden', userSelect: 'none', touchAction: 'none' },
});

// On Android, while a thumb rests beside the controls, every other finger is reported here.
const STRAY_FINGERS = touchHandlers({
  onDown: (finger) => fingerDown(null, finger),
  onUp: fingerUp,
});

/**
 * Holds one kiosk screen. In a browser it is marked as disabled for the moment that some of it ignores
 * touches, so that software that taps on a person's behalf knows to wait.
 */
export function KioskScreen({ children }) {
  const [isReady, setReady] = useState(Platform.OS !== 'web');
  useEffect(() => {
    // A list adds its controls over several frames, so each wait ends with another look.
    let timer = setTimeout(function look() {
      const wait = msUntilAllReady();
      if (wait > 0) timer = setTimeout(look, wait);
      else setReady(true);
    }, TOUCH_RULES.types.echoMs / 2);
    return () => clearTimeout(timer);
  }, []);
  return (
    <SafeAreaView aria-disabled={!isReady} style={styles.screen} {...STRAY_FINGERS}>
      {children}
    </SafeAreaView>
  );
}
