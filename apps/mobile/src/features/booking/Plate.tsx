import { palettes } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';

/** Black on white between two blue bands, in the dark as in the light. */
export function Plate({ number }: { number: string }): ReactNode {
  return (
    <View style={styles.plate}>
      <Text variant="footnote" strong style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

const { brand, surface, ink, outline } = palettes.light;
const styles = StyleSheet.create({
  plate: {
    backgroundColor: brand,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: outline,
    paddingHorizontal: 7,
  },
  number: {
    backgroundColor: surface,
    color: ink,
    paddingHorizontal: 5,
    paddingVertical: 1,
    letterSpacing: 0.4,
  },
});
