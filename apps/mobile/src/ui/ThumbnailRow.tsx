import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Inline } from './layout';
import { PictureViewer } from './PictureViewer';
import { Thumbnail } from './Thumbnail';
import { useWords } from './words';

interface Props {
  pictures: readonly { id: string; uri: string | null | undefined; thumbnailUri?: string }[];
  caption: string;
  onRemove?: (id: string) => void;
}

/** A few pictures, each of which opens full screen. */
export function ThumbnailRow({ pictures, caption, onRemove }: Props): ReactNode {
  const { t } = useWords();
  const [openId, setOpenId] = useState<string | null>(null);
  if (pictures.length === 0) return null;

  const removeButton = ({ id }: { id: string }): ReactNode => (
    <Button
      kind="destructive"
      label={t('inspection.removePicture')}
      onPress={() => {
        setOpenId(null);
        onRemove?.(id);
      }}
    />
  );
  return (
    <Inline gap="s" wrap>
      {pictures.map(({ id, uri, thumbnailUri }, at) => (
        <Thumbnail
          key={id}
          uri={thumbnailUri ?? uri}
          label={t('common.picture', { index: at + 1, total: pictures.length, caption })}
          onPress={() => setOpenId(id)}
        />
      ))}
      {openId !== null && (
        <PictureViewer
          pictures={pictures.map((picture) => ({ ...picture, caption }))}
          firstId={openId}
          onClose={() => setOpenId(null)}
          actions={onRemove && removeButton}
        />
      )}
    </Inline>
  );
}
