import type { ReportLine } from '@vigie/i18n/checklist';
import { radius, toneColors } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RESULT_TONES } from '../../data';
import { GLYPHS, Inline, Stack, Text, useColors, useWords } from '../../ui';
import { PictureStrip } from './Gallery';

/** One checkpoint. A finding carries its number on the diagram; any other, its result's icon. */
export function LineRow({ line, number }: { line: ReportLine; number?: number }): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const { strong, soft } = toneColors(colors, RESULT_TONES[line.result]);
  const Glyph = GLYPHS[line.result];
  return (
    <Inline align="flex-start">
      <View style={[styles.mark, { backgroundColor: number ? strong : soft }]}>
        {number ? (
          <Text variant="footnote" strong color="onSolid" allowFontScaling={false}>
            {number}
          </Text>
        ) : (
          <Glyph size={16} color={strong} />
        )}
      </View>
      <Stack gap="none" grow>
        <Text variant="callout" strong>
          {line.label}
        </Text>
        <Text variant="callout" color="muted">
          <Text variant="callout" style={{ color: strong }}>
            {t(`inspection.results.${line.result}`)}
          </Text>
          {line.detail !== '' && ` · ${line.detail}`}
        </Text>
        <PictureStrip code={line.code} kind="photo" />
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 28,
    height: 28,
    marginTop: 6,
    borderRadius: radius.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
