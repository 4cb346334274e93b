import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { Button } from '../common/Button';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  button: { flexGrow: 1, paddingHorizontal: GAP.medium, gap: GAP.small },
});

/** Buttons that share a line, and wrap. `buttons` holds the props of each, and other props go to all. */
export function ButtonRow({ buttons, style, ...shared }) {
  return (
    <View style={[styles.row, style]}>
      {buttons.filter(Boolean).map((button) => (
        <Button key={button.label} {...shared} {...button} style={[styles.button, button.style]} />
      ))}
    </View>
  );
}
