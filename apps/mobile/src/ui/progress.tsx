import { radius } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Inline } from './layout';
import { useColors, type Icon } from './theme';

/** Decoration: the words beside it say the same. */
export function StepBar({ done, steps }: { done: number; steps: number }): ReactNode {
  const colors = useColors();
  return (
    <Inline gap="xs" aria-hidden>
      {Array.from({ length: steps }, (_, step) => (
        <View
          key={step}
          style={[styles.step, { backgroundColor: step < done ? colors.brand : colors.fill }]}
        />
      ))}
    </Inline>
  );
}

const SIDE = 34;
const STROKE = 3;
const RING = { cx: SIDE / 2, cy: SIDE / 2, r: (SIDE - STROKE) / 2, strokeWidth: STROKE };
const ROUND = 2 * Math.PI * RING.r;

interface RingProps {
  /** From 0 to 1. */
  share: number;
  icon: Icon;
  current: boolean;
}

export function ProgressRing({ share, icon: Glyph, current }: RingProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.ring}>
      <Svg viewBox={`0 0 ${SIDE} ${SIDE}`} style={styles.arc}>
        <Circle {...RING} stroke={colors.fill} fill={current ? colors.brandSoft : 'none'} />
        <Circle
          {...RING}
          stroke={colors.brand}
          fill="none"
          strokeDasharray={[share * ROUND, ROUND]}
        />
      </Svg>
      <View>
        <Glyph size={16} color={share > 0 || current ? colors.brand : colors.muted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 5, borderRadius: radius.capsule },
  ring: {
    width: '100%',
    maxWidth: SIDE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: { position: 'absolute', width: '100%', height: '100%', transform: [{ rotate: '-90deg' }] },
});
