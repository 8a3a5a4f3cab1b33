import { findingsFor, type Checkpoint, type DraftAnswer } from '@vigie/domain';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { Button, Chip, dotted, Inline, Stack, Text, useWords } from '../../ui';
import { useWorkbench } from './workbench';

export function PointDetails({
  point,
  answer,
}: {
  point: Checkpoint;
  answer: DraftAnswer;
}): ReactNode {
  const { t } = useWords();
  const { inspection, cursor, wording, readOnly, write } = useWorkbench();
  const { findings, result, note } = answer;
  const reading = wording.reading(point, answer);

  if (readOnly) {
    const text = dotted(reading, ...findings.map(wording.finding), note);
    return text !== '' && <Text variant="callout">{text}</Text>;
  }

  const offered = findingsFor(point, result);
  const toggle = (id: string): boolean =>
    write(() =>
      inspection.change(point, {
        findings: findings.includes(id)
          ? findings.filter((other) => other !== id)
          : [...findings, id],
      }),
    );

  return (
    <>
      {offered.length > 0 && (
        <Inline gap="s" wrap>
          {offered.map((id) => (
            <Chip
              key={id}
              role="checkbox"
              label={wording.finding(id)}
              checked={findings.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </Inline>
      )}
      {note !== '' && <Text variant="callout">{note}</Text>}
      {point.reading && (
        <Stack align="flex-start">
          <Button
            kind="text"
            icon={Ruler}
            label={reading ?? t('inspection.addReading')}
            onPress={() => cursor.edit({ point, field: 'reading' })}
          />
        </Stack>
      )}
    </>
  );
}
