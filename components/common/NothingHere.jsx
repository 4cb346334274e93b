import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { Monogram } from './Monogram';
import { useTextSize, Words } from './Words';

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.wide,
    padding: GAP.loose,
  },
});

/** An empty or failed state: an icon, what is the matter, and as children what to do next. */
export function NothingHere({ icon, text, as = 'strong', heading, children }) {
  const size = 48 + 2 * useTextSize(as);
  return (
    <View style={styles.block}>
      <Monogram icon={icon} size={size} />
      <Words as={as} centred heading={heading}>
        {text}
      </Words>
      {children}
    </View>
  );
}
