import type { Checkpoint, CheckResult } from '@vigie/domain';
import { radius } from '@vigie/tokens';
import Pencil from 'lucide-react-native/icons/pencil';
import { compareStructural, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Inline, Stack, Text, useColors, useWords } from '../../ui';
import { Inspection } from './inspection';
import { PointDetails } from './PointDetails';
import { PointPictures } from './PointPictures';
import { ResultButtons } from './ResultButtons';
import { Rival } from './Rival';
import { useWorkbench } from './workbench';

/** Holds no state of its own: the list recycles it for other points. */
export const PointCard = observer(function PointCard({ point }: { point: Checkpoint }): ReactNode {
  const { t } = useWords();
  const { inspection, cursor, wording, readOnly, write } = useWorkbench();
  const { label, hint } = wording.checkpoint(point);
  // Compared by content, so that an acknowledgement from the server renders nothing.
  const answer = useMemo(
    () =>
      computed(
        () => {
          const { code, result, findings, reading, note } = inspection.answerTo(point.code);
          return { code, result, findings, reading, note };
        },
        { equals: compareStructural },
      ),
    [inspection, point],
  ).get();

  const choose = (result: CheckResult): void => {
    write(() => {
      inspection.change(point, { result });
      // A point that is fine needs nothing more, so the next one comes under the thumb.
      const next =
        result === 'ok' && answer.result === null ? inspection.nextMissing(point.code) : undefined;
      if (next) cursor.goTo(next.code);
      else cursor.stayOn(point.code);
    });
  };

  return (
    <View role="group" aria-label={label}>
      <Card>
        <Inline gap="s" align="flex-start">
          <Stack gap="none" grow>
            <Text strong>{label}</Text>
            <Text variant="callout" color="muted">
              {hint}
            </Text>
          </Stack>
          {!readOnly && (
            <IconButton
              on="surface"
              icon={Pencil}
              label={t('inspection.editNote')}
              onPress={() => cursor.edit({ point, field: 'note' })}
            />
          )}
        </Inline>
        <ResultButtons label={label} result={answer.result} disabled={readOnly} onChoose={choose} />
        <PointDetails point={point} answer={answer} />
        <PointPictures point={point} />
        <Rival code={point.code} />
        <Highlight code={point.code} />
      </Card>
    </View>
  );
});

/** Apart from the card, so that moving on renders two outlines and not two cards. */
const Highlight = observer(function Highlight({ code }: { code: string }): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const { inspection, cursor } = useWorkbench();
  const look = useMemo(
    () =>
      computed(() => {
        if (cursor.insisting && inspection.isMissing(code)) return 'defect';
        return cursor.code === code ? 'brand' : null;
      }),
    [inspection, cursor, code],
  ).get();
  if (!look) return null;

  return (
    <>
      {look === 'defect' && (
        <Text variant="callout" strong color="defect">
          {t(`inspection.${whatIsMissing(inspection, code)}`)}
        </Text>
      )}
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors[look] }]} />
    </>
  );
});

function whatIsMissing(
  inspection: Inspection,
  code: string,
): 'pictureRefused' | 'needsReason' | 'needsAnswer' {
  if (inspection.refusedAt.includes(code)) return 'pictureRefused';
  return inspection.answerTo(code).result === 'not_checked' ? 'needsReason' : 'needsAnswer';
}

const styles = StyleSheet.create({
  outline: { borderWidth: 2, borderRadius: radius.card, pointerEvents: 'none' },
});
