import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeContext } from '../../hooks/useTheme';

/** Puts a kiosk screen in another theme, whose page reaches past the safe area to the glass's edge. */
export function FullPage({ theme, children, ...view }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const style = {
    flex: 1,
    backgroundColor: theme.palette.page,
    ...{ marginTop: -top, marginRight: -right, marginBottom: -bottom, marginLeft: -left },
    ...{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
  };
  return (
    <ThemeContext value={theme}>
      <View style={style} {...view}>
        {children}
      </View>
    </ThemeContext>
  );
}
