import { CHECK_RESULTS, type CheckResult } from '@vigie/domain';
import { radius, space, toneColors } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RESULT_TONES } from '../../data';
import { GLYPHS, Inline, Text, Touchable, useColors, useWords } from '../../ui';

interface Props {
  label: string;
  result: CheckResult | null;
  disabled: boolean;
  onChoose: (result: CheckResult) => void;
}

export function ResultButtons({ label, result, disabled, onChoose }: Props): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  return (
    <Inline role="radiogroup" aria-label={label} gap="s" align="stretch" wrap>
      {CHECK_RESULTS.map((option) => {
        const checked = option === result;
        const Glyph = GLYPHS[option];
        const ink = checked ? 'onSolid' : 'muted';
        const backgroundColor = checked
          ? toneColors(colors, RESULT_TONES[option]).strong
          : colors.fill;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={checked}
            disabled={disabled}
            onPress={() => onChoose(option)}
            style={[styles.button, { backgroundColor }]}
          >
            <Glyph size={20} color={colors[ink]} />
            <Text variant="caption" strong centered color={ink}>
              {t(`inspection.results.${option}`)}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 68,
    paddingHorizontal: 2,
    minHeight: 58,
    gap: 2,
    paddingVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
