import { typedFields, type Checkpoint } from '@vigie/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useDraft } from '../../data';
import { Button, FormField, Sheet, useDraftForm, useWords } from '../../ui';
import { addPictures } from './add-pictures';
import { useWorkbench } from './workbench';

const NoteForm = v.object({ note: typedFields.note });

export function NoteSheet({ point }: { point: Checkpoint }): ReactNode {
  const { t } = useWords();
  const workbench = useWorkbench();
  const { inspection, cursor, wording, write } = workbench;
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
  // The sheet stays until the camera has gone: iOS closes whatever a closing sheet has opened.
  const photograph = async (source: 'camera' | 'library'): Promise<void> => {
    await addPictures(workbench, point, source);
    if (cursor.editing?.field === 'note') await save();
  };
  return (
    <Sheet
      title={wording.checkpoint(point).label}
      onClose={() => void save()}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormField control={control} name="note" label={t('inspection.note')} multiline />
      <Button
        kind="secondary"
        icon={Camera}
        label={t('inspection.takePhoto')}
        onPress={() => photograph('camera')}
      />
      <Button
        kind="secondary"
        icon={Images}
        label={t('inspection.choosePhoto')}
        onPress={() => photograph('library')}
      />
    </Sheet>
  );
}
