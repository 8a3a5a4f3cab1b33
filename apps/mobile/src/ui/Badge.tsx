import { radius, space, toneColors, type Tone } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Inline } from './layout';
import { Text } from './Text';
import { useColors, type Icon } from './theme';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function Badge({ label, tone = 'neutral', icon: Glyph }: Props): ReactNode {
  const { strong, soft } = toneColors(useColors(), tone);
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: soft }]}>
      {Glyph && <Glyph size={14} color={strong} />}
      <Text variant="footnote" strong style={[styles.label, { color: strong }]}>
        {label}
      </Text>
    </Inline>
  );
}

export function Avatar({
  name,
  uri,
  large,
}: {
  name: string;
  uri?: string | null;
  large?: boolean;
}): ReactNode {
  const initials = name.split(' ').map((word) => Array.from(word)[0] ?? '');
  const side = large ? 72 : 52;
  const shape = { width: side, height: side, backgroundColor: useColors().brandSoft };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Text color="brand" strong variant={large ? 'title' : 'body'} allowFontScaling={false}>
        {initials.slice(0, 1).concat(initials.slice(1).slice(-1)).join('')}
      </Text>
      {uri ? (
        <Image source={{ uri }} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.capsule,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
  avatar: {
    overflow: 'hidden',
    borderRadius: radius.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
