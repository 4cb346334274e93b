import { useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { reportActivity } from '../../utils/userActivity';

/**
 * Android reports Backspace only when it removes text, so the field starts with spaces to remove.
 */
const SPARE_TEXT = ' '.repeat(200);

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});

/** Passes on a hardware keyboard's keys, through a field that never raises the on-screen one. */
export function HardwareKeys({ onKey, onEnter, onEscape }) {
  const length = useRef(SPARE_TEXT.length);

  function onChangeText(text) {
    const removed = Math.max(0, length.current - text.length);
    const added = text.slice(length.current).match(/[\d+]/g) ?? [];
    length.current = text.length;
    reportActivity();
    [...Array(removed).fill('delete'), ...added].forEach((key) => onKey?.(key));
  }

  return (
    <TextInput
      aria-hidden
      testID="hardware-keys"
      autoFocus
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      disableKeyboardShortcuts
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      defaultValue={SPARE_TEXT}
      onChangeText={onChangeText}
      onSubmitEditing={() => onEnter?.()}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onEscape?.()}
      style={styles.hidden}
    />
  );
}
