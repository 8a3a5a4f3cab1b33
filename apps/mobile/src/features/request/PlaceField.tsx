import type { Place } from '@vigie/api';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Map from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { publicApi, useCommand, usePlaceSearch } from '../../data';
import { currentLocation } from '../../platform/location';
import {
  Button,
  ErrorNotice,
  Notice,
  hasMap,
  PickField,
  Stack,
  useWords,
  type TextFieldProps,
} from '../../ui';
import { PinSheet } from './PinSheet';

interface Props extends Pick<TextFieldProps, 'ref' | 'autoFocus'> {
  place: Place | null;
  onChange: (place: Place | null) => void;
  /** The form was sent without a place. */
  missing: boolean;
}

export function PlaceField({ place, onChange, missing, ...input }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const search = usePlaceSearch(words, missing);
  const [pinning, setPinning] = useState(false);
  const [unlocated, setUnlocated] = useState(false);
  const locate = useCommand(async () => {
    const point = await currentLocation();
    setUnlocated(point === null);
    if (point) onChange(await publicApi.getPlaceAt(point));
  });

  return (
    <Stack gap="xs">
      <PickField
        {...input}
        {...search}
        icon={MapPin}
        label={t('request.where')}
        placeholder={t('request.wherePlaceholder')}
        hint={place ? undefined : t('request.whereHint')}
        // The street has a field of its own, where it can be corrected.
        picked={place && { ...place, street: null }}
        onPick={onChange}
      />
      {!place && unlocated && <Notice tone="warning" text={t('request.noLocation')} />}
      {!place && <ErrorNotice error={locate.error} />}
      <Stack align="flex-start">
        {!place && (
          <Button
            kind="text"
            icon={LocateFixed}
            label={t('request.useLocation')}
            busy={locate.busy}
            onPress={() => locate.run(null)}
          />
        )}
        {place && hasMap && (
          <Button
            kind="text"
            icon={Map}
            label={t('request.movePin')}
            onPress={() => setPinning(true)}
          />
        )}
      </Stack>
      {place && pinning && (
        <PinSheet place={place} onChange={onChange} onClose={() => setPinning(false)} />
      )}
    </Stack>
  );
}
