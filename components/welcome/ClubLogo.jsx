import { useMemo } from 'react';
import { Image, View } from 'react-native';
import { CORNER, LOGO_BACKGROUND } from '../../constants/tokens';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppAvatar } from '../common/AppAvatar';

const useStyles = themedStyles(({ scale }) => ({
  place: { alignSelf: 'center', borderRadius: scale(CORNER.panel), marginBottom: scale(8) },
  plate: { padding: scale(10), backgroundColor: LOGO_BACKGROUND },
  photo: { borderRadius: scale(14) },
}));

/** The club's logo, whatever its shape, or a leaf if it has none. */
export function ClubLogo({ logo }) {
  const styles = useStyles();
  const { scale, landscape } = useTheme();
  const source = useMemo(() => logo && { uri: `data:${logo.type};base64,${logo.base64}` }, [logo]);
  if (!logo) return <AppAvatar icon="leaf" size={scale(88)} style={styles.place} />;

  const fit = Math.min(scale(460) / logo.width, scale(landscape ? 104 : 168) / logo.height);
  return (
    <View aria-hidden testID="logo" style={[styles.place, styles.plate]}>
      <Image
        source={source}
        fadeDuration={0}
        style={[
          logo.type === 'image/jpeg' && styles.photo,
          { width: fit * logo.width, height: fit * logo.height },
        ]}
      />
    </View>
  );
}
