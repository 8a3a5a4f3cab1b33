import type { Report } from '@vigie/api';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import type { ReactNode } from 'react';
import { Card, Inline, Text, useColors, useWords } from '../../ui';

export function Verdict({ report, signature }: { report: Report; signature?: string }): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const tone = report.opinion === 'favourable' ? 'ok' : 'defect';
  const Glyph = tone === 'ok' ? BadgeCheck : BadgeX;
  return (
    <Card tone={tone}>
      <Inline gap="s">
        <Glyph size={28} color={colors[tone]} />
        <Text heading={2} variant="title" color={tone} grow>
          {t(`report.verdict.${report.opinion}`)}
        </Text>
      </Inline>
      {/* At the top it is a glimpse; the signed one, at the end, is whole. */}
      <Text variant="callout" numberOfLines={signature ? undefined : 4}>
        {report.summary}
      </Text>
      {signature !== undefined && (
        <Text variant="footnote" strong>
          {signature}
        </Text>
      )}
    </Card>
  );
}
