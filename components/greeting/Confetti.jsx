import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONFETTI_COLORS } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { AnimatedView } from '../common/AnimatedView';

const BURSTS = 4;
const PIECES_IN_BURST = 14;
const BURST_SHARE_OF_SCREEN = 0.42;
const FLIGHT_MS = 3600;
const BURST_INTERVAL_MS = 220;

/** Evenly scattered numbers from 0 to 1, by multiples of an irrational. */
const scatter = (index, seed) => (index * Math.sqrt(seed)) % 1;

/**
 * A burst is shot from a lower corner, slows at the top and drifts down. It moves as one layer, so
 * its many pieces cost a cheap tablet only one animation. Lengths are percentages of its own size,
 * which lets every screen use the same keyframes.
 */
function burst(index) {
  const side = index % 2 ? -1 : 1;
  const wave = Math.floor(index / 2);
  const across = side * (40 + 50 * wave);
  const up = -(175 + 55 * wave);
  const at = (x, y, degrees, scale) => ({
    transform: [
      { translateX: `${x}%` },
      { translateY: `${y}%` },
      { rotate: `${side * degrees}deg` },
      { scale },
    ],
  });
  return {
    corner: side > 0 ? 'left' : 'right',
    flight: {
      keyframes: {
        from: { ...at(0, 0, 0, 0.2), easing: [0.1, 0.7, 0.3, 1] },
        '25%': { ...at(across, up, 90, 1), easing: [0.5, 0, 0.8, 0.7] },
        to: at(across * 1.25, 60, 280, 1.3),
      },
      animationDuration: FLIGHT_MS + 900 * scatter(index, 5),
      animationDelay: wave * BURST_INTERVAL_MS,
    },
    pieces: Array.from({ length: PIECES_IN_BURST }, (_, place) => {
      const piece = index * PIECES_IN_BURST + place;
      return {
        left: `${90 * scatter(piece, 14)}%`,
        top: `${90 * scatter(piece, 43)}%`,
        backgroundColor: CONFETTI_COLORS[piece % CONFETTI_COLORS.length],
        transform: [{ rotate: `${180 * scatter(piece, 13)}deg` }],
      };
    }),
  };
}

const ALL_BURSTS = Array.from({ length: BURSTS }, (_, index) => burst(index));

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  burst: { position: 'absolute', top: '100%' },
  piece: { position: 'absolute', width: 13, height: 24, borderRadius: 3 },
});

export const Confetti = memo(function Confetti() {
  const { height } = useTheme();
  const size = BURST_SHARE_OF_SCREEN * height;
  return (
    <View aria-hidden testID="confetti" style={styles.layer}>
      {ALL_BURSTS.map(({ corner, flight, pieces }, index) => (
        <AnimatedView
          key={index}
          animation={flight}
          style={[styles.burst, { [corner]: -size / 2, width: size, height: size }]}
        >
          {pieces.map((piece, place) => (
            <View key={place} style={[styles.piece, piece]} />
          ))}
        </AnimatedView>
      ))}
    </View>
  );
});
