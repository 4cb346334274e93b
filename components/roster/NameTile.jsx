import { memo } from 'react';
import { Platform, View } from 'react-native';
import { shortName } from '../../domain/names.js';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppAvatar } from '../common/AppAvatar';
import { AppText, roleThatFits, textStyleOf } from '../common/AppText';
import { KioskPressable } from '../common/KioskPressable';
import { raisedSurface } from '../common/Panel';

/** Every cell has one height, with room for two lines, so a row's place is known without measuring. */
export const cellHeightOf = (theme) =>
  2 * textStyleOf('subheading', theme).lineHeight + theme.scale(48);

const useStyles = themedStyles((theme, columns) => ({
  cell: { width: `${100 / columns}%`, height: cellHeightOf(theme), padding: theme.scale(9) },
  disabled: { pointerEvents: 'none' },
  tile: {
    ...raisedSurface(theme),
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.scale(18),
    paddingHorizontal: theme.scale(20),
  },
  wholeName: { flex: 1 },
  name: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  firstName: { flexShrink: 1, minWidth: 0 },
  initial: { flexShrink: 0 },
}));

const ROLES = ['subheading', 'label'];

/** What of a cell's width is not the name's: its share of the margins, the padding and the avatar. */
const AROUND_NAME = 172;

function TileName({ visit, columns }) {
  const styles = useStyles(columns);
  const theme = useTheme();
  const { firstName } = visit;
  const name = shortName(visit);
  const roleFor = (letters) =>
    roleThatFits(ROLES, letters, theme.width / columns - theme.scale(AROUND_NAME), theme);
  if (roleFor(name.length) === ROLES[0]) {
    return (
      <AppText as={ROLES[0]} style={styles.wholeName}>
        {name}
      </AppText>
    );
  }

  // The initial is a text of its own, so that a long first name is cut and not the initial.
  const initial = name.slice(firstName.length);
  const longestLine = Math.max(
    firstName.length / 2,
    ...firstName.split(' ').map((word) => word.length),
  );
  const role = roleFor(longestLine + initial.length);
  return (
    <View style={styles.name}>
      <AppText as={role} numberOfLines={2} style={styles.firstName}>
        {firstName}
      </AppText>
      <AppText as={role} style={styles.initial}>
        {initial}
      </AppText>
    </View>
  );
}

export const NameTile = memo(function NameTile({ visit, columns, disabled, onPress }) {
  const styles = useStyles(columns);
  const theme = useTheme();
  return (
    <View style={[styles.cell, disabled && styles.disabled]}>
      <KioskPressable
        effect="signsOut"
        // A browser joins the two texts into a name by itself.
        aria-label={Platform.OS === 'web' ? undefined : shortName(visit)}
        onPress={() => onPress(visit)}
        style={styles.tile}
      >
        <AppAvatar name={visit.firstName} size={theme.scale(72)} />
        <TileName visit={visit} columns={columns} />
      </KioskPressable>
    </View>
  );
});
