import { typeScale, type Palette } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fontFamily, useColors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Palette;
  strong?: boolean;
  centered?: boolean;
  /** Takes the room that is left in a row, and wraps inside it. */
  grow?: boolean;
  heading?: 1 | 2 | 3;
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  base: { fontFamily },
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
});

export function Text(props: Props): ReactNode {
  const {
    variant = 'body',
    color = 'ink',
    strong,
    centered,
    grow,
    heading,
    style,
    ...rest
  } = props;
  const colors = useColors();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        styles.base,
        variants[variant],
        strong && styles.strong,
        centered && styles.centered,
        grow && styles.grow,
        { color: colors[color] },
        style,
      ]}
      {...rest}
    />
  );
}
