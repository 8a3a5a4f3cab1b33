import type { Earnings } from '@vigie/api';
import { space } from '@vigie/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, dotted, Inline, Text, Touchable, useColors, useWords } from '../../ui';

const HEIGHT = 110;

/** One bar a month. The month that is chosen, the latest at first, is spelt out above them. */
export function MonthChart({ months }: Pick<Earnings, 'months'>): ReactNode {
  const { t, format } = useWords();
  const colors = useColors();
  const [chosenMonth, setChosenMonth] = useState<string>();
  const shown = months.find(({ month }) => month === chosenMonth) ?? months[months.length - 1];
  const highest = Math.max(1, ...months.map(({ cents }) => cents));
  const labelOf = ({ month, cents }: Earnings['months'][number]): string =>
    dotted(format.month(month), format.fee(cents));

  return (
    <Card>
      <Text strong>{shown && labelOf(shown)}</Text>
      <Inline role="radiogroup" aria-label={t('earnings.byMonth')} gap="none" align="stretch">
        {months.map((entry) => {
          const checked = entry === shown;
          const height = Math.max(3, (HEIGHT * entry.cents) / highest);
          const backgroundColor =
            entry.cents <= 0 ? colors.fill : checked ? colors.brand : colors.outline;
          return (
            <Touchable
              key={entry.month}
              role="radio"
              aria-checked={checked}
              aria-label={labelOf(entry)}
              onPress={() => setChosenMonth(entry.month)}
              style={styles.month}
            >
              <View style={[styles.bar, { height, backgroundColor }]} />
              <Text
                variant="caption"
                centered
                color={checked ? 'brand' : 'muted'}
                strong={checked}
                allowFontScaling={false}
              >
                {format.month(entry.month).charAt(0)}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: {
    flex: 1,
    height: HEIGHT + 22,
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: 3,
  },
  bar: { borderRadius: 4 },
});
