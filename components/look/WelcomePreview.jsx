import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { CORNER, REFERENCE_SCREEN } from '../../constants/tokens';
import { cleanName } from '../../domain/names.js';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { ThemeContext, themedStyles, useThemeOf } from '../../hooks/useTheme';
import { selectClub } from '../../redux/slices/club';
import { InLanguage } from '../layout/InLanguage';
import { WelcomeView } from '../welcome/WelcomeView';

const TABLET = { width: REFERENCE_SCREEN.long, height: REFERENCE_SCREEN.short };

const useStyles = themedStyles(({ palette }) => ({
  frame: {
    aspectRatio: TABLET.width / TABLET.height,
    overflow: 'hidden',
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
  },
  tablet: { ...TABLET, position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none' },
}));

/** The welcome screen in a `look` that is not saved yet, shrunk to the room that it has. */
export function WelcomePreview({ look }) {
  const t = useOperatorTexts();
  const styles = useStyles();
  const theme = useThemeOf(look, TABLET);
  const { name } = useSelector(selectClub);
  const [scale, setScale] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('look.preview')}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / TABLET.width)}
    >
      <ThemeContext value={theme}>
        <InLanguage
          aria-hidden
          inert
          language={look.language ?? t.language}
          style={[styles.tablet, { backgroundColor: theme.palette.page, transform: [{ scale }] }]}
        >
          <WelcomeView clubName={name} logo={look.logo} notice={cleanName(look.notice)} />
        </InLanguage>
      </ThemeContext>
    </View>
  );
}
