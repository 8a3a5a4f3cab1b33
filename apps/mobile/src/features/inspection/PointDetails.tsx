import { findingsFor, isAboutPapers, type Checkpoint, type DraftAnswer } from '@vigie/domain';
import Camera from 'lucide-react-native/icons/camera';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { Button, Chip, dotted, IconButton, Inline, Stack, Text, useWords } from '../../ui';
import { addPictures } from './add-pictures';
import { useWorkbench } from './workbench';

export function PointDetails({
  point,
  answer,
}: {
  point: Checkpoint;
  answer: DraftAnswer;
}): ReactNode {
  const { t } = useWords();
  const workbench = useWorkbench();
  const { inspection, cursor, wording, readOnly, write } = workbench;
  const { findings, result, note } = answer;
  const reading = wording.reading(point, answer);

  if (readOnly) {
    const text = dotted(reading, ...findings.map(wording.finding), note);
    return text !== '' && <Text variant="callout">{text}</Text>;
  }

  const isFinding = result === 'warning' || result === 'defect';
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
      {(point.reading !== undefined || isFinding || isAboutPapers(point.code)) && (
        <Inline gap="s">
          <Stack grow align="flex-start">
            {point.reading && (
              <Button
                kind="text"
                icon={Ruler}
                label={reading ?? t('inspection.addReading')}
                onPress={() => cursor.edit({ point, field: 'reading' })}
              />
            )}
            {isAboutPapers(point.code) && (
              <Button
                kind="text"
                icon={ScanLine}
                label={t('inspection.scan')}
                onPress={() => addPictures(workbench, point, 'scanner')}
              />
            )}
          </Stack>
          {isFinding && (
            <IconButton
              on="surface"
              icon={Camera}
              label={t('inspection.takePhoto')}
              onPress={() => addPictures(workbench, point, 'camera')}
            />
          )}
        </Inline>
      )}
    </>
  );
}
