import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppAvatar } from '../common/AppAvatar';
import { AppPressable } from '../common/AppPressable';
import { AppText, textStyleOf } from '../common/AppText';
import { raisedSurface } from '../common/Panel';

/** Every cell has one height, with room for two lines, so a row's place is known without measuring. */
export const cellHeightOf = (theme) =>
  2 * textStyleOf('subheading', theme).lineHeight + theme.scale(48);

const useStyles = themedStyles((theme) => ({
  cell: { height: cellHeightOf(theme), padding: theme.scale(9) },
  disabled: { pointerEvents: 'none' },
  tile: {
    ...raisedSurface(theme),
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.scale(18),
    paddingHorizontal: theme.scale(20),
  },
  name: { flex: 1, minWidth: 0 },
}));

const LONG_NAME = 22;

export const NameTile = memo(function NameTile({ visit, disabled, onPress }) {
  const styles = useStyles();
  const { scale } = useTheme();
  const name = visit.lastInitial ? `${visit.firstName} ${visit.lastInitial}.` : visit.firstName;
  const longestWord = Math.max(...visit.firstName.split(' ').map((word) => word.length));
  return (
    <View style={[styles.cell, disabled && styles.disabled]}>
      <AppPressable onPress={() => onPress(visit)} style={styles.tile}>
        <AppAvatar name={visit.firstName} size={scale(72)} />
        <AppText
          as={name.length > LONG_NAME || longestWord > LONG_NAME / 2 ? 'label' : 'subheading'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </AppText>
      </AppPressable>
    </View>
  );
});
