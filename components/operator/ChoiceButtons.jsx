import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { Button } from '../common/Button';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  choice: { flexGrow: 1, paddingHorizontal: GAP.small },
});

/** A button for each of a few `values`, of which one is chosen. */
export function ChoiceButtons({ label, values, value, nameOf, onChange }) {
  return (
    <View role="group" aria-label={label} style={styles.line}>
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
