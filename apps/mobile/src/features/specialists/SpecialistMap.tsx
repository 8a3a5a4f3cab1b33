import type { SpecialistCard } from '@vigie/api';
import { useState, type ReactNode } from 'react';
import { useService, type CarRequest } from '../../data';
import { MapFrame, Notice, useWords } from '../../ui';
import { SpecialistTile } from './SpecialistTile';

interface Props {
  specialists: readonly SpecialistCard[];
  request: CarRequest;
}

const townOf = ({ communeCentre: { lat, lng } }: SpecialistCard): string => `${lat} ${lng}`;

/** One pin for each town: a specialist's own address is never given out. */
export function SpecialistMap({ specialists, request }: Props): ReactNode {
  const { t } = useWords();
  const [town, setTown] = useState<string>();
  const towns = new Map(specialists.map((specialist) => [townOf(specialist), specialist]));
  const pins = [...towns].map(([id, { commune, communeCentre }]) => ({
    id,
    title: commune,
    ...communeCentre,
  }));
  const { lat, lng } = request.place;
  const there = specialists.filter((specialist) => townOf(specialist) === town);

  return (
    <>
      <MapFrame
        pins={[{ id: 'car', lat, lng, title: t('specialists.car'), main: true }, ...pins]}
        tiles={useService()?.mapTiles}
        onPinPress={setTown}
      />
      {there.length === 0 && <Notice text={t('specialists.mapHint')} />}
      {there.map((specialist) => (
        <SpecialistTile key={specialist.id} specialist={specialist} request={request} />
      ))}
    </>
  );
}
