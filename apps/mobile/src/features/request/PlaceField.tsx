import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Place } from '@vigie/api';
import { LIMITS } from '@vigie/domain';
import { errorMessage, fieldMessage } from '@vigie/i18n';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { publicApi } from '../../data';
import {
  dotted,
  Field,
  Row,
  Rows,
  Stack,
  Text,
  TextField,
  useWords,
  type TextFieldProps,
} from '../../ui';

interface Props {
  place: Place | null;
  onChange: (place: Place | null) => void;
  /** The form was sent without a place. */
  missing: boolean;
  ref: TextFieldProps['ref'];
}

export function PlaceField({ place, onChange, missing, ref }: Props): ReactNode {
  const { t, format } = useWords();
  const [typed, setTyped] = useState('');
  const q = typed.trim();
  const search = useQuery({
    queryKey: ['places', q],
    queryFn: ({ signal }) => publicApi.searchPlaces({ q }, { signal }),
    enabled: q !== '' && q.length <= LIMITS.addressLine,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  if (place) {
    return (
      <Field label={t('request.where')}>
        <Rows>
          <Row
            icon={MapPin}
            title={place.label}
            detail={dotted(place.postcode, place.department)}
            onPress={() => onChange(null)}
            trailing={
              <Text variant="callout" color="brand" strong>
                {t('request.changePlace')}
              </Text>
            }
          />
        </Rows>
      </Field>
    );
  }

  const found = q === '' ? undefined : search.data;
  function problem(): string | undefined {
    if (q.length > LIMITS.addressLine) return fieldMessage(t, format, 'line_too_long');
    if (search.isPaused) return t('errors.offline');
    if (search.error) return errorMessage(t, format, search.error);
    if (found?.abroad) return t('errors.france_only');
    // A number and a street are often typed before the town, so there is no rush to say so.
    if (found?.places.length === 0 && (missing || !/^\d/.test(q)))
      return t('request.placeNotFound');
    return missing ? t('request.choosePlace') : undefined;
  }

  return (
    <Stack gap="s">
      <TextField
        ref={ref}
        label={t('request.where')}
        placeholder={t('request.wherePlaceholder')}
        hint={t('request.whereHint')}
        error={problem()}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        autoComplete="off"
      />
      {found && found.places.length > 0 && (
        <Rows>
          {found.places.map((option) => (
            <Row
              key={option.inseeCode}
              icon={MapPin}
              title={option.label}
              detail={dotted(option.street, option.postcode, option.department)}
              onPress={() => onChange(option)}
              trailing={false}
            />
          ))}
        </Rows>
      )}
    </Stack>
  );
}
