import { useId, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { CORNER, GAP, MIN_TOUCH_SIZE } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { reportActivity } from '../../utils/userActivity';
import { AppIcon } from '../common/AppIcon';
import { AppPressable } from '../common/AppPressable';
import { AppText, textStyleOf } from '../common/AppText';
import { DIALOG_ID } from './Dialog';

const useStyles = themedStyles((theme) => ({
  field: { gap: GAP.tiny + 2 },
  box: {
    minHeight: MIN_TOUCH_SIZE + GAP.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: theme.palette.fieldBorder,
    backgroundColor: theme.palette.panel,
  },
  focused: { borderColor: theme.palette.brand, boxShadow: `0 0 0 1px ${theme.palette.brand}` },
  wrong: {
    borderColor: theme.palette.tones.danger.text,
    boxShadow: `0 0 0 1px ${theme.palette.tones.danger.text}`,
  },
  inside: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: GAP.base,
    paddingVertical: GAP.small,
  },
  // The browser's focus outline is off because the box shows the focus. A line height would put the
  // text off centre on iOS.
  input: {
    ...textStyleOf('plain', theme),
    lineHeight: undefined,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  opener: { flexDirection: 'row', alignItems: 'center', gap: GAP.small },
  shown: { flex: 1 },
  icon: { marginLeft: GAP.base },
}));

/**
 * The one field: a label, a box, and under it the error or else the hint. It takes typing, or with
 * `onOpen` it shows `value` and opens a picker. With an `icon` the label is only spoken.
 */
export function Field({
  label,
  value,
  error,
  hint,
  icon,
  action,
  onChange,
  onEnter,
  onOpen,
  isOpen,
  openIcon = 'chevron-down',
  inputRef,
  style,
  ...input
}) {
  const styles = useStyles();
  const { palette } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const note = error ?? hint;
  useAnnouncement(error);

  const described = Platform.select({
    web: { 'aria-label': label, 'aria-describedby': noteId },
    default: { 'aria-label': label, accessibilityHint: note },
  });

  return (
    <View style={[styles.field, style]}>
      {!icon && (
        <AppText as="note" soft aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, focused && styles.focused, error && styles.wrong]}>
        {icon && (
          <View style={styles.icon}>
            <AppIcon name={icon} color={palette.softText} />
          </View>
        )}
        {onOpen ? (
          <AppPressable
            {...described}
            ref={inputRef}
            role="combobox"
            aria-haspopup="dialog"
            aria-expanded={isOpen}
            aria-controls={isOpen ? DIALOG_ID : undefined}
            accessibilityValue={{ text: value }}
            onPress={onOpen}
            style={[styles.inside, styles.opener]}
          >
            <AppText style={styles.shown}>{value}</AppText>
            <AppIcon name={openIcon} color={palette.softText} />
          </AppPressable>
        ) : (
          <TextInput
            {...described}
            ref={inputRef}
            aria-invalid={Boolean(error)}
            allowFontScaling={false}
            autoComplete="off"
            autoCorrect={false}
            placeholderTextColor={palette.softText}
            value={value}
            onChangeText={(text) => {
              // An on-screen keyboard makes no touches.
              reportActivity();
              onChange(text);
            }}
            onSubmitEditing={() => onEnter?.()}
            blurOnSubmit={false}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.inside, styles.input]}
            {...input}
          />
        )}
        {action}
      </View>
      {note && (
        <AppText
          key={error ? 'error' : 'hint'}
          id={noteId}
          as="note"
          soft
          {...(error && { role: 'alert', color: palette.tones.danger.text })}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}
