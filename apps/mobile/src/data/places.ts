import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Place } from '@vigie/api';
import { LIMITS } from '@vigie/domain';
import { errorMessage, fieldMessage, type Formatter } from '@vigie/i18n';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { publicApi } from './tokens';

interface PlaceSearch {
  value: string;
  onChangeText: (typed: string) => void;
  options: Place[];
  describe: (place: Place) => { title: string; detail: string };
  error: string | undefined;
}

/** Suggests places as someone types. `missing` says that their form was sent without one. */
export function usePlaceSearch(
  { t, format }: { t: TFunction; format: Formatter },
  missing: boolean,
): PlaceSearch {
  const [typed, setTyped] = useState('');
  const q = typed.trim();
  const search = useQuery({
    queryKey: ['places', q],
    queryFn: ({ signal }) => publicApi.searchPlaces({ q }, { signal }),
    enabled: q !== '' && q.length <= LIMITS.addressLine,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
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

  return {
    value: typed,
    onChangeText: setTyped,
    options: found?.places ?? [],
    error: problem(),
    describe: ({ label, street, postcode, department }) => ({
      title: label,
      detail: [street, postcode, department].filter(Boolean).join(' · '),
    }),
  };
}
