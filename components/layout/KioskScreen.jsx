import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TOUCH_RULES } from '../../domain/touchRules.js';
import { msUntilAllReady } from '../../services/fingers';

const styles = StyleSheet.create({
  // With no touch action, a browser neither zooms nor takes a sliding finger for a scroll.
  screen: { flex: 1, overflow: 'hidden', userSelect: 'none', touchAction: 'none' },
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
    <SafeAreaView aria-disabled={!isReady} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}
