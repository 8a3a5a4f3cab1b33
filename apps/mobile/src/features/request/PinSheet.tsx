import { useQuery } from '@tanstack/react-query';
import type { Place } from '@vigie/api';
import type { Point } from '@vigie/domain';
import { useState, type ReactNode } from 'react';
import { publicApi, useService } from '../../data';
import { Button, dotted, ErrorNotice, MapFrame, Sheet, Text, useWords } from '../../ui';

interface Props {
  place: Place;
  onChange: (place: Place) => void;
  onClose: () => void;
}

export function PinSheet({ place, onChange, onClose }: Props): ReactNode {
  const { t } = useWords();
  const [moved, setMoved] = useState<Point | null>(null);
  const { lat, lng } = moved ?? place;
  const under = useQuery({
    queryKey: ['place-at', lat, lng],
    queryFn: () => publicApi.getPlaceAt({ lat, lng }),
    enabled: moved !== null,
    networkMode: 'always',
  });
  const found = moved ? under.data : place;

  const confirm = (): void => {
    if (found) onChange(found);
    onClose();
  };
  const footer = under.error ? (
    <ErrorNotice error={under.error} />
  ) : (
    <Button label={t('request.pinConfirm')} busy={!found} onPress={confirm} />
  );
  return (
    <Sheet title={t('request.movePin')} onClose={onClose} footer={footer}>
      <MapFrame
        pins={[{ id: 'car', lat, lng, title: t('specialists.car'), main: true }]}
        tiles={useService()?.mapTiles}
        onMove={setMoved}
      />
      <Text variant="callout" color={moved ? 'ink' : 'muted'} aria-live="polite">
        {moved ? dotted(found?.street, found?.label) || '…' : t('request.pinText')}
      </Text>
    </Sheet>
  );
}
