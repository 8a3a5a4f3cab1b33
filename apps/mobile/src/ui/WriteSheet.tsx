import { typedFields } from '@vigie/domain';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { FormField, useDraftForm, type Draft } from './form';
import { ConfirmSheet } from './Sheet';

const Form = v.object({ text: v.pipe(typedFields.note, v.nonEmpty('required')) });

interface Props {
  words: Record<'title' | 'text' | 'label' | 'confirm', string>;
  draft: Draft<{ text: string }>;
  /** `run` answers with null when the text was not sent. */
  command: { busy: boolean; error: Error | null; run: (text: string) => Promise<unknown> };
  onClose: () => void;
}

/** One text to write and send. Until it has gone, it is kept. */
export function WriteSheet({ words, draft, command, onClose }: Props): ReactNode {
  const { control, handleSubmit, discardDraft } = useDraftForm(draft, Form);
  const send = handleSubmit(async ({ text }) => {
    if ((await command.run(text)) === null) return;
    discardDraft();
    onClose();
  });
  return (
    <ConfirmSheet
      title={words.title}
      text={words.text}
      action={words.confirm}
      command={command}
      onClose={onClose}
      onConfirm={send}
    >
      <FormField control={control} name="text" label={words.label} multiline />
    </ConfirmSheet>
  );
}
