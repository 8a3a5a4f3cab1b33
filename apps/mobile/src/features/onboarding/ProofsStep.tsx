import { LIMITS } from '@vigie/domain';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  Button,
  ErrorNotice,
  Inline,
  Notice,
  PictureViewer,
  Thumbnail,
  useIssueWording,
  useWords,
} from '../../ui';
import type { StepProps } from './application-form';
import { useCapture, useDocumentUris } from './use-documents';

export function ProofsStep({ control }: StepProps): ReactNode {
  const { t } = useWords();
  const { field, fieldState } = useController({ control, name: 'proofIds' });
  const ids = field.value;
  const uris = useDocumentUris(ids);
  const { take, error } = useCapture((added) => field.onChange([...ids, ...added]));
  const missing = useIssueWording()(ids.length === 0 ? fieldState.error?.message : undefined);
  const [openId, setOpenId] = useState<string | null>(null);

  const caption = t('onboarding.proof');
  const proofs = ids.map((id, at) => ({ id, caption, uri: uris[at] }));
  const room = LIMITS.proofs - ids.length;
  const remove = (removed: string): void => {
    field.onChange(ids.filter((id) => id !== removed));
    setOpenId(null);
  };

  return (
    <>
      <Inline gap="s" wrap>
        {proofs.map(({ id, uri }, at) => (
          <Thumbnail
            key={id}
            uri={uri}
            label={t('common.picture', { index: at + 1, total: ids.length, caption })}
            onPress={() => setOpenId(id)}
          />
        ))}
      </Inline>
      {missing && <Notice tone="defect" text={missing} />}
      <ErrorNotice error={error} />
      {room > 0 && (
        <Button
          kind="secondary"
          icon={ScanLine}
          label={t('inspection.scan')}
          onPress={() => take('scanner', room)}
        />
      )}
      {room > 0 && (
        <Button
          kind="secondary"
          icon={Images}
          label={t('inspection.choosePhoto')}
          onPress={() => take('library', room)}
        />
      )}
      {openId !== null && (
        <PictureViewer
          pictures={proofs}
          firstId={openId}
          onClose={() => setOpenId(null)}
          actions={({ id }) => (
            <Button
              kind="destructive"
              label={t('inspection.removePicture')}
              onPress={() => remove(id)}
            />
          )}
        />
      )}
    </>
  );
}
