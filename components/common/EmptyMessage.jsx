import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { AppAvatar } from './AppAvatar';
import { AppText, useTextSize } from './AppText';

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.large,
    padding: GAP.extraLarge,
  },
});

/** An empty or failed state: an icon, what is the matter, and as children what to do next. */
export function EmptyMessage({ icon, text, as = 'strong', heading, children }) {
  const size = 48 + 2 * useTextSize(as);
  return (
    <View style={styles.block}>
      <AppAvatar icon={icon} size={size} />
      <AppText as={as} centred heading={heading}>
        {text}
      </AppText>
      {children}
    </View>
  );
}
