import { useId, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { CORNER, GAP, THUMB_SIZE } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { noteInput } from '../../utils/personInput';
import { Glyph } from '../common/Glyph';
import { Tappable } from '../common/Tappable';
import { textStyleOf, Words } from '../common/Words';
import { OVERLAY_ID } from './Overlay';

const useStyles = stylesFromLook((look) => ({
  field: { gap: GAP.hair + 2 },
  box: {
    minHeight: THUMB_SIZE + GAP.hair,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: look.palette.outline,
    backgroundColor: look.palette.panel,
  },
  focused: { borderColor: look.palette.brand, boxShadow: `0 0 0 1px ${look.palette.brand}` },
  wrong: {
    borderColor: look.palette.tones.danger.ink,
    boxShadow: `0 0 0 1px ${look.palette.tones.danger.ink}`,
  },
  inside: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: GAP.base,
    paddingVertical: GAP.tight,
  },
  // The box shows the focus. A line height would put iOS's text off centre.
  input: {
    ...textStyleOf('plain', look),
    lineHeight: undefined,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  opener: { flexDirection: 'row', alignItems: 'center', gap: GAP.tight },
  shown: { flex: 1 },
  icon: { marginLeft: GAP.base },
  action: { width: THUMB_SIZE, height: THUMB_SIZE, alignItems: 'center', justifyContent: 'center' },
}));

/** A button at the end of a field's box. */
export function FieldAction({ icon, label, onPress }) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={useStyles().action}>
      <Glyph name={icon} color={useLook().palette.softInk} />
    </Tappable>
  );
}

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
  const { palette } = useLook();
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
        <Words as="note" soft aria-hidden>
          {label}
        </Words>
      )}
      <View style={[styles.box, focused && styles.focused, error && styles.wrong]}>
        {icon && (
          <View style={styles.icon}>
            <Glyph name={icon} color={palette.softInk} />
          </View>
        )}
        {onOpen ? (
          <Tappable
            {...described}
            ref={inputRef}
            role="combobox"
            aria-haspopup="dialog"
            aria-expanded={isOpen}
            aria-controls={isOpen ? OVERLAY_ID : undefined}
            accessibilityValue={{ text: value }}
            onPress={onOpen}
            style={[styles.inside, styles.opener]}
          >
            <Words style={styles.shown}>{value}</Words>
            <Glyph name={openIcon} color={palette.softInk} />
          </Tappable>
        ) : (
          <TextInput
            {...described}
            ref={inputRef}
            aria-invalid={Boolean(error)}
            allowFontScaling={false}
            autoComplete="off"
            autoCorrect={false}
            placeholderTextColor={palette.softInk}
            value={value}
            onChangeText={(text) => {
              // An on-screen keyboard makes no touches.
              noteInput();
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
        <Words
          key={error ? 'error' : 'hint'}
          id={noteId}
          as="note"
          soft
          {...(error && { role: 'alert', color: palette.tones.danger.ink })}
        >
          {note}
        </Words>
      )}
    </View>
  );
}
