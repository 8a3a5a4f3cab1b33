import type { DraftAnswer } from '@vigie/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button, Inline, Notice, useWords } from '../../ui';
import { useWorkbench } from './workbench';

/** Two devices disagree, and only the specialist can say which is right. */
export const Rival = observer(function Rival({ code }: { code: string }): ReactNode {
  const { t } = useWords();
  const { inspection, write, readOnly } = useWorkbench();
  const { fieldwork, bookingId } = inspection;
  const rival = fieldwork.answers.rivalOf(bookingId, code);
  if (!rival || readOnly) return null;

  const keep = (answer: DraftAnswer): boolean =>
    write(() => fieldwork.answers.give(bookingId, answer));
  return (
    <>
      <Notice
        tone="warning"
        text={
          rival.result
            ? t('inspection.rival', { result: t(`inspection.results.${rival.result}`) })
            : t('inspection.rivalCleared')
        }
      />
      <Inline gap="s">
        <Button
          grow
          kind="secondary"
          label={t('inspection.keepTheirs')}
          onPress={() => keep(rival)}
        />
        <Button
          grow
          kind="secondary"
          label={t('inspection.keepMine')}
          onPress={() => keep(inspection.answerTo(code))}
        />
      </Inline>
    </>
  );
});
