import type { Checkpoint } from '@vigie/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ConfirmSheet, useWords } from '../../ui';
import { addPictures } from './add-pictures';
import { NoteSheet } from './NoteSheet';
import { PointViewer } from './PointPictures';
import { ReadingSheet } from './ReadingSheet';
import { useWorkbench } from './workbench';

/** Typing happens here and not in the row, which the list may hand to another point at any time. */
export const EditSheet = observer(function EditSheet(): ReactNode {
  const { editing } = useWorkbench().cursor;
  if (!editing) return null;
  const { point } = editing;
  switch (editing.field) {
    case 'note':
      return <NoteSheet point={point} />;
    case 'reading':
      return point.reading && <ReadingSheet point={point} spec={point.reading} />;
    case 'picture':
      return <PointViewer point={point} firstId={editing.pictureId} />;
    case 'denied':
      return <CameraDenied point={point} />;
  }
});

function CameraDenied({ point }: { point: Checkpoint }): ReactNode {
  const { t } = useWords();
  const workbench = useWorkbench();
  const close = (): void => workbench.cursor.edit(null);
  return (
    <ConfirmSheet
      title={t('inspection.cameraDenied')}
      text={t('inspection.cameraDeniedText')}
      action={t('inspection.choosePhoto')}
      onConfirm={() => addPictures(workbench, point, 'library').then(close)}
      onClose={close}
    />
  );
}
