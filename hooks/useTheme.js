import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { palettesOf, REFERENCE_SCREEN } from '../constants/tokens';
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

function buildTheme({ accent, dark, width, height, ...preferences }) {
  const screenRatio = Math.min(
    Math.max(width, height) / REFERENCE_SCREEN.long,
    Math.min(width, height) / REFERENCE_SCREEN.short,
  );
  const factor = clamp(screenRatio, 0.55, 1.3);
  const palettes = palettesOf(accent);
  const inPalette = (name) => ({
    ...preferences,
    dark: name !== 'light',
    palette: palettes[name],
    width,
    height,
    landscape: width > height,
    /** A kiosk length, scaled from the screen that it was drawn for to this one. */
    scale: (points) => Math.round(points * factor),
  });
  return {
    ...inPalette(dark ? 'dark' : 'light'),
    resting: inPalette('resting'),
    filled: inPalette('filled'),
  };
}

/**
 * Makes a theme from a club's `accent` and `theme`, and the system's settings. `screen` stands in for
 * this device's size, for a preview.
 */
export function useThemeOf({ accent, theme }, screen) {
  const systemScheme = useColorScheme();
  const dark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const window = useWindowDimensions();
  const { width, height } = screen ?? window;
  const textScale = screen ? 1 : clamp(systemTextScale(window.fontScale), 1, 2);
  const prefersReducedMotion = usePrefersReducedMotion();
  return useMemo(
    () => buildTheme({ accent, dark, width, height, textScale, prefersReducedMotion }),
    [accent, dark, width, height, textScale, prefersReducedMotion],
  );
}

export const useTheme = () => use(ThemeContext);

/** Makes a hook that gives `build(theme, variant)` as a style sheet, built once for each theme and any variant given. */
export function themedStyles(build) {
  const byTheme = new WeakMap();
  return function useStyles(variant) {
    const theme = useTheme();
    if (!byTheme.has(theme)) byTheme.set(theme, new Map());
    const sheets = byTheme.get(theme);
    if (!sheets.has(variant)) sheets.set(variant, StyleSheet.create(build(theme, variant)));
    return sheets.get(variant);
  };
}
