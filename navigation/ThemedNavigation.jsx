import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../hooks/useTheme';

const DOCUMENT_TITLE = { enabled: false };

function navigationTheme(dark, { brand, page, panel, text, border }) {
  const base = dark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: { ...base.colors, primary: brand, background: page, card: panel, text, border },
  };
}

/** React Navigation's container, in the app's colours. */
export function ThemedNavigation(props) {
  const { dark, palette } = useTheme();
  const theme = useMemo(() => navigationTheme(dark, palette), [dark, palette]);
  return <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE} {...props} />;
}
