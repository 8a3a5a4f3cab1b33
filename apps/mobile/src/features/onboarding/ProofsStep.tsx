import { LIMITS } from '@vigie/domain';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useCapture, useDocumentUris } from '../../data';
import { Button, ErrorNotice, Notice, ThumbnailRow, useIssueWording, useWords } from '../../ui';
import type { StepProps } from './application-form';

export function ProofsStep({ control }: StepProps): ReactNode {
  const { t } = useWords();
  const { field, fieldState } = useController({ control, name: 'proofIds' });
  const ids = field.value;
  const uris = useDocumentUris(ids);
  const { take, error } = useCapture((added) => field.onChange([...ids, ...added]));
  const missing = useIssueWording()(ids.length === 0 ? fieldState.error?.message : undefined);
  const room = LIMITS.documents - ids.length;

  return (
    <>
      <ThumbnailRow
        pictures={ids.map((id, at) => ({ id, uri: uris[at] }))}
        caption={t('onboarding.proof')}
        onRemove={(removed) => field.onChange(ids.filter((id) => id !== removed))}
      />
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
    </>
  );
}
