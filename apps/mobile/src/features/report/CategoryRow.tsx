import type { CheckCategory } from '@vigie/domain';
import type { ReportLine } from '@vigie/i18n/checklist';
import { space } from '@vigie/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { GLYPHS, Inline, Row, Stack, Text, useColors, useWords } from '../../ui';
import { LineRow } from './LineRow';

export function CategoryRow({
  category,
  lines,
}: {
  category: CheckCategory;
  lines: readonly ReportLine[];
}): ReactNode {
  const { t } = useWords();
  const { muted } = useColors();
  const [expanded, setExpanded] = useState(false);
  const Chevron = expanded ? ChevronUp : ChevronDown;
  return (
    <>
      <Row
        icon={GLYPHS[category]}
        title={t(`inspection.categories.${category}`)}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        trailing={
          <Inline gap="s">
            <Text variant="callout" color="muted">
              {t('report.points', { total: lines.length })}
            </Text>
            <Chevron size={20} color={muted} />
          </Inline>
        }
      />
      {expanded && (
        <Stack style={{ paddingBottom: space.l }}>
          {lines.map((line) => (
            <LineRow key={line.code} line={line} />
          ))}
        </Stack>
      )}
    </>
  );
}
