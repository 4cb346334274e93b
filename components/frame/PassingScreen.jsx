import { Pressable, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { useTexts } from '../../hooks/useTexts';
import { useTimeout } from '../../hooks/useTimeout';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';
import { Stage } from './Stage';

const RUN_OUT = css.keyframes({
  from: { transform: [{ scaleX: 1 }] },
  to: { transform: [{ scaleX: 0 }] },
});

const useStyles = stylesFromLook(({ fit, palette }) => ({
  screen: { flex: 1, userSelect: 'none' },
  result: { gap: fit(28) },
  finish: { alignSelf: 'center', padding: fit(16) },
  fuse: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: fit(8),
    backgroundColor: palette.brand,
    transformOrigin: 'left',
  },
}));

/** A result that screen readers say as `spoken`, and that leaves after `ms` or a tap anywhere. */
export function PassingScreen({ ms, spoken, onDone, backdrop, children }) {
  const t = useTexts();
  const styles = useStyles();
  const { still } = useLook();
  useTimeout(ms, onDone);
  useAnnouncement(spoken);
  const burn = {
    animationName: RUN_OUT,
    animationDuration: ms,
    animationTimingFunction: 'linear',
    animationFillMode: 'forwards',
  };
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onDone()} style={styles.screen}>
      {backdrop}
      <Stage>
        <View role="alert" style={styles.result}>
          {children}
        </View>
        <Tappable onPress={onDone} style={styles.finish}>
          <Words as="aside" soft centred>
            {t('greeting.finish')}
          </Words>
        </Tappable>
      </Stage>
      {!still && <Animated.View style={[styles.fuse, burn]} />}
    </Pressable>
  );
}
