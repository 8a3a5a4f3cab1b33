import { radius, size, space, type Palette } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from './Text';
import { useColors, type Icon } from './theme';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ink: 'onSolid', ground: 'brand' },
  secondary: { ink: 'ink', ground: 'fill' },
  destructive: { ink: 'defect', ground: 'defectSoft' },
  text: { ink: 'brand', ground: null },
} as const satisfies Record<string, { ink: keyof Palette; ground: keyof Palette | null }>;

const DISABLED = { ink: 'muted', ground: 'fill' } as const;

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: Icon;
  /** Shows progress, and ignores a second tap. */
  busy?: boolean;
  /** Whoever sets this says why, beside the button. */
  disabled?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Glyph,
  busy,
  disabled,
  grow,
}: Props): ReactNode {
  const colors = useColors();
  const { ink, ground } = disabled ? DISABLED : KINDS[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={busy === true || disabled}
      aria-busy={busy}
      aria-label={label}
      style={[
        styles.button,
        ground && { backgroundColor: colors[ground], minHeight: size.button },
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        Glyph && <Glyph size={20} color={colors[ink]} />
      )}
      <Text strong centered color={ink} variant={ground ? 'body' : 'callout'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: () => unknown;
  /** What it sits on. */
  on?: 'canvas' | 'surface';
  selected?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon: Glyph, label, onPress, on = 'canvas', selected } = props;
  const colors = useColors();
  const ground = selected ? colors.brand : on === 'canvas' ? colors.surface : colors.fill;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.round, { backgroundColor: ground }]}
    >
      <Glyph size={21} color={selected ? colors.onSolid : colors.ink} />
    </Touchable>
  );
}

const centred = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.capsule,
} as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.s,
    minHeight: size.target,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  round: { ...centred, width: size.target, height: size.target },
});
