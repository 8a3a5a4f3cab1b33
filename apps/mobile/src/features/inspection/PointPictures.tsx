import { useQueries } from '@tanstack/react-query';
import { ApiError } from '@vigie/api';
import type { Checkpoint } from '@vigie/domain';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { compareStructural, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { pictureCopy, type JobPicture } from '../../data';
import { serverAddress } from '../../platform/server-address';
import {
  Button,
  dotted,
  ErrorNotice,
  Inline,
  PictureViewer,
  Text,
  Thumbnail,
  useColors,
  useWords,
} from '../../ui';
import { addPictures } from './add-pictures';
import { useWorkbench } from './workbench';

/** A point's pictures, each with this device's copy or else the server's. For an observer. */
function usePicturesOf(
  point: Checkpoint,
): (JobPicture & { uri: string | undefined; caption: string })[] {
  const { inspection, wording } = useWorkbench();
  const pictures = useMemo(
    () =>
      computed(() => inspection.pictures.filter(({ code }) => code === point.code), {
        equals: compareStructural,
      }),
    [inspection, point],
  ).get();
  const copies = useQueries({
    queries: pictures.map(({ id }) => pictureCopy(inspection.fieldwork.pictures.files, id)),
  });
  const caption = wording.checkpoint(point).label;
  return pictures.map((picture, at) => {
    const copy = copies[at]?.data;
    return {
      ...picture,
      caption,
      uri: copy === null ? picture.url && serverAddress + picture.url : copy,
    };
  });
}

export const PointPictures = observer(function PointPictures({
  point,
}: {
  point: Checkpoint;
}): ReactNode {
  const { t } = useWords();
  const { cursor } = useWorkbench();
  const pictures = usePicturesOf(point);
  if (pictures.length === 0) return null;
  return (
    <Inline gap="s" wrap>
      {pictures.map(({ id, uri, caption, pending, refused }, at) => (
        <Thumbnail
          key={id}
          uri={uri}
          label={dotted(
            t('common.picture', { index: at + 1, total: pictures.length, caption }),
            pending && t('common.pending'),
            refused && t('inspection.pictureRefused'),
          )}
          mark={
            (pending === true || refused !== undefined) && (
              <UploadMark id={id} refused={refused !== undefined} />
            )
          }
          onPress={() => cursor.edit({ point, field: 'picture', pictureId: id })}
        />
      ))}
    </Inline>
  );
});

const UploadMark = observer(function UploadMark({
  id,
  refused,
}: {
  id: string;
  refused: boolean;
}): ReactNode {
  const { format } = useWords();
  const colors = useColors();
  const share = useWorkbench().inspection.fieldwork.pictures.progressOf(id);
  if (refused) return <CircleAlert size={16} color={colors.defect} />;
  if (share === undefined) return <CloudUpload size={16} color={colors.muted} />;
  return <Text variant="caption">{format.rate(Math.round(share * 100) * 100)}</Text>;
});

export const PointViewer = observer(function PointViewer({
  point,
  firstId,
}: {
  point: Checkpoint;
  firstId: string;
}): ReactNode {
  const { t } = useWords();
  const workbench = useWorkbench();
  const { inspection, cursor, write, readOnly } = workbench;
  const close = (): void => cursor.edit(null);

  const retake = async (picture: JobPicture): Promise<void> => {
    await addPictures(workbench, point, picture.kind === 'scan' ? 'scanner' : 'camera', picture);
    if (cursor.editing?.field === 'picture') close();
  };
  const remove = (picture: JobPicture): void => {
    write(() => inspection.fieldwork.pictures.remove(inspection.bookingId, picture));
    close();
  };
  const actions = (picture: JobPicture): ReactNode => (
    <>
      <ErrorNotice error={picture.refused ? new ApiError(picture.refused) : null} />
      <Inline gap="s">
        <Button
          grow
          kind="destructive"
          icon={Trash2}
          label={t('inspection.removePicture')}
          onPress={() => remove(picture)}
        />
        <Button
          grow
          kind="secondary"
          icon={Camera}
          label={t('inspection.retakePicture')}
          onPress={() => retake(picture)}
        />
      </Inline>
    </>
  );
  return (
    <PictureViewer
      pictures={usePicturesOf(point)}
      firstId={firstId}
      onClose={close}
      actions={readOnly ? undefined : actions}
    />
  );
});
