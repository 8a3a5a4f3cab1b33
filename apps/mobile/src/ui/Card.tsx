import { radius, space, toneColors, type Tone } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => unknown;
  tone?: Tone;
}

export function Card({ children, onPress, tone }: Props): ReactNode {
  const colors = useColors();
  const style = [
    styles.card,
    { backgroundColor: tone ? toneColors(colors, tone).soft : colors.surface },
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="s">
      <Text heading={2} variant="callout" color="muted" strong>
        {title}
      </Text>
      <Stack>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.l, gap: space.m },
});
