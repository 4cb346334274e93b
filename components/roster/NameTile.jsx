import { memo } from 'react';
import { View } from 'react-native';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { Monogram } from '../common/Monogram';
import { raisedSurface } from '../common/Panel';
import { Tappable } from '../common/Tappable';
import { textStyleOf, Words } from '../common/Words';

/** Every cell has one height, with room for two lines, so a row's place is known without measuring. */
export const cellHeightOf = (look) => 2 * textStyleOf('lead', look).lineHeight + look.fit(48);

const useStyles = stylesFromLook((look) => ({
  cell: { height: cellHeightOf(look), padding: look.fit(9) },
  deaf: { pointerEvents: 'none' },
  tile: {
    ...raisedSurface(look),
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: look.fit(18),
    paddingHorizontal: look.fit(20),
  },
  name: { flex: 1, minWidth: 0 },
}));

const LONG_NAME = 22;

export const NameTile = memo(function NameTile({ visit, deaf, onPress }) {
  const styles = useStyles();
  const { fit } = useLook();
  const name = visit.lastInitial ? `${visit.firstName} ${visit.lastInitial}.` : visit.firstName;
  const longestWord = Math.max(...visit.firstName.split(' ').map((word) => word.length));
  return (
    <View style={[styles.cell, deaf && styles.deaf]}>
      <Tappable onPress={() => onPress(visit)} style={styles.tile}>
        <Monogram name={visit.firstName} size={fit(72)} />
        <Words
          as={name.length > LONG_NAME || longestWord > LONG_NAME / 2 ? 'cue' : 'lead'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </Words>
      </Tappable>
    </View>
  );
});
