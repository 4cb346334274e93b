import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, REFERENCE_SCREEN } from '../constants/tokens';
import { systemTextScale } from '../services/device/textScale';

export const ThemeContext = createContext(null);

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

function usePrefersReducedMotion() {
  const [prefersReducedMotion, setPrefersReducedMotion] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setPrefersReducedMotion);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setPrefersReducedMotion,
    );
    return () => listener?.remove();
  }, []);
  return prefersReducedMotion;
}

/** Gathers the system's theme, size, text scale and motion setting. Called once, at the root. */
export function useSystemTheme() {
  const dark = useColorScheme() === 'dark';
  const { width, height, fontScale } = useWindowDimensions();
  const prefersReducedMotion = usePrefersReducedMotion();
  return useMemo(() => {
    const screenRatio = Math.min(
      Math.max(width, height) / REFERENCE_SCREEN.long,
      Math.min(width, height) / REFERENCE_SCREEN.short,
    );
    const factor = clamp(screenRatio, 0.55, 1.3);
    return {
      dark,
      palette: PALETTES[dark ? 'dark' : 'light'],
      width,
      height,
      landscape: width > height,
      prefersReducedMotion,
      textScale: clamp(systemTextScale(fontScale), 1, 2),
      /** A kiosk length, scaled from the screen that it was drawn for to this one. */
      scale: (points) => Math.round(points * factor),
    };
  }, [dark, width, height, fontScale, prefersReducedMotion]);
}

export const useTheme = () => use(ThemeContext);

/** Makes a hook that gives `build(theme)` as a style sheet, built once for each theme. */
export function themedStyles(build) {
  const sheets = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
}
