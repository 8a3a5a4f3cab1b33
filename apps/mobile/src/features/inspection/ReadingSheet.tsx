import {
  optionalField,
  readingField,
  resultAfterReading,
  suggestedResult,
  type Checkpoint,
  type ReadingSpec,
} from '@vigie/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { Button, FormField, Sheet, useTypedForm, useWords } from '../../ui';
import { useWorkbench } from './workbench';

export function ReadingSheet({ point, spec }: { point: Checkpoint; spec: ReadingSpec }): ReactNode {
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
