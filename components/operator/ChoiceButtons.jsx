import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  label: { width: '100%' },
  choice: { flexGrow: 1, paddingHorizontal: GAP.medium },
});

/** A button for each of a few `values`, of which one is chosen. The `label` is only spoken, unless `showsLabel`. */
export function ChoiceButtons({ label, showsLabel, values, value, nameOf, onChange }) {
  return (
    <View role="group" aria-label={label} style={styles.line}>
      {showsLabel && (
        <AppText as="note" soft aria-hidden style={styles.label}>
          {label}
        </AppText>
      )}
      {values.map((each) => (
        <Button
          key={String(each)}
          variant="plain"
          chosen={each === value}
          label={nameOf(each)}
          onPress={() => onChange(each)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}
