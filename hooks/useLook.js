import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { DRAWN_FOR, PALETTES } from '../constants/tokens';
import { systemTextScale } from '../services/device/textScale';

export const LookContext = createContext(null);

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

function usePrefersStillness() {
  const [still, setStill] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setStill);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setStill);
    return () => listener?.remove();
  }, []);
  return still;
}

/** Gathers the system's theme, size, text scale and motion setting. Called once, at the root. */
export function useSystemLook() {
  const dark = useColorScheme() === 'dark';
  const { width, height, fontScale } = useWindowDimensions();
  const still = usePrefersStillness();
  return useMemo(() => {
    const fit = Math.min(
      Math.max(width, height) / DRAWN_FOR.long,
      Math.min(width, height) / DRAWN_FOR.short,
    );
    const unit = clamp(fit, 0.55, 1.3);
    return {
      dark,
      palette: PALETTES[dark ? 'dark' : 'light'],
      width,
      height,
      landscape: width > height,
      still,
      textScale: clamp(systemTextScale(fontScale), 1, 2),
      /** A kiosk length, scaled from the screen that it was drawn for to this one. */
      fit: (points) => Math.round(points * unit),
    };
  }, [dark, width, height, fontScale, still]);
}

export const useLook = () => use(LookContext);

/** Makes a hook that gives `build(look)` as a style sheet, built once for each look. */
export function stylesFromLook(build) {
  const sheets = new WeakMap();
  return function useStyles() {
    const look = useLook();
    if (!sheets.has(look)) sheets.set(look, StyleSheet.create(build(look)));
    return sheets.get(look);
  };
}
