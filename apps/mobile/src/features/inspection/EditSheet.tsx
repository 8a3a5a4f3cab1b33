import {
  optionalField,
  readingField,
  resultAfterReading,
  suggestedResult,
  typedFields,
  type Checkpoint,
  type ReadingSpec,
} from '@vigie/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useDraft } from '../../data';
import { Button, FormField, Sheet, useDraftForm, useTypedForm, useWords } from '../../ui';
import { useWorkbench } from './workbench';

/** Typing happens here and not in the row, which the list may hand to another point at any time. */
export const EditSheet = observer(function EditSheet(): ReactNode {
  const { editing } = useWorkbench().cursor;
  if (!editing) return null;
  const { point, field } = editing;
  return field === 'reading' && point.reading ? (
    <ReadingSheet point={point} spec={point.reading} />
  ) : (
    <NoteSheet point={point} />
  );
});

const NoteForm = v.object({ note: typedFields.note });

function NoteSheet({ point }: { point: Checkpoint }): ReactNode {
  const { t } = useWords();
  const { inspection, cursor, wording, write } = useWorkbench();
  const before = inspection.answerTo(point.code).note;
  const { control, handleSubmit, discardDraft } = useDraftForm(
    useDraft(`note/${inspection.bookingId}/${point.code}`, { note: before }),
    NoteForm,
  );

  // Closing saves too: a note is never lost to a stray tap.
  const save = handleSubmit(({ note }) => {
    if (note === before || write(() => inspection.change(point, { note }))) discardDraft();
    cursor.edit(null);
  });
  return (
    <Sheet
      title={wording.checkpoint(point).label}
      onClose={() => void save()}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormField control={control} name="note" label={t('inspection.note')} multiline autoFocus />
    </Sheet>
  );
}

function ReadingSheet({ point, spec }: { point: Checkpoint; spec: ReadingSpec }): ReactNode {
  const { t, format } = useWords();
  const { inspection, cursor, wording, write } = useWorkbench();
  const before = inspection.answerTo(point.code);
  const field = optionalField(readingField(spec));
  const { control, handleSubmit } = useTypedForm(v.object({ reading: field }), {
    reading: before.reading === null ? '' : format.number(before.reading),
  });
  const typed = v.safeParse(field, useWatch({ control, name: 'reading' }));
  const suggested =
    typed.success && typed.output !== null ? suggestedResult(spec, typed.output) : null;

  const save = handleSubmit(({ reading }) => {
    const result = resultAfterReading(spec, before, reading);
    if (reading !== before.reading) write(() => inspection.change(point, { reading, result }));
    cursor.edit(null);
  });
  return (
    <Sheet
      title={wording.checkpoint(point).label}
      onClose={() => void save()}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormField
        control={control}
        name="reading"
        label={t('inspection.reading')}
        hint={
          suggested
            ? t('inspection.suggests', { result: t(`inspection.results.${suggested}`) })
            : wording.checkpoint(point).hint
        }
        suffix={spec.unit}
        inputMode={spec.whole ? 'numeric' : 'decimal'}
        autoFocus
        onSubmitEditing={() => void save()}
      />
    </Sheet>
  );
}
