import type { Place } from '@vigie/api';
import { exampleDeal, LIMITS, settle, typedFields } from '@vigie/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { usePlaceSearch } from '../../data';
import { FormField, PickField, useWords } from '../../ui';
import type { StepProps } from './application-form';

const TYPICAL_ASKING_CENTS = 10_000_00;

export function OfferStep({ control }: StepProps): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const { field: base, fieldState } = useController({ control, name: 'base' });
  const search = usePlaceSearch(words, fieldState.invalid);
  // Only the town is kept, so a street that was typed with it is not offered.
  const towns = new Map(
    search.options.map((place) => [place.inseeCode, { ...place, street: null }]),
  );

  const rate = v.safeParse(typedFields.commissionRate, useWatch({ control, name: 'rateBp' }));
  const example = rate.success ? settle(exampleDeal(TYPICAL_ASKING_CENTS, rate.output)) : null;
  const { rateBp, radiusKm } = LIMITS;

  return (
    <>
      <PickField<Place>
        {...search}
        options={[...towns.values()]}
        icon={MapPin}
        label={t('onboarding.base')}
        hint={t('onboarding.baseHint')}
        picked={base.value}
        onPick={base.onChange}
      />
      <FormField
        control={control}
        name="radiusKm"
        label={t('onboarding.radius')}
        suffix="km"
        inputMode="numeric"
        hint={t('onboarding.radiusHint', {
          min: format.km(radiusKm.min),
          max: format.km(radiusKm.max),
        })}
      />
      <FormField
        control={control}
        name="rateBp"
        label={t('onboarding.rate')}
        suffix="%"
        inputMode="decimal"
        hint={
          example
            ? t('onboarding.rateExample', {
                fee: format.money(example.feeCents),
                saving: format.money(example.savingCents),
              })
            : t('onboarding.rateHint', {
                min: format.rate(rateBp.min),
                max: format.rate(rateBp.max),
              })
        }
      />
    </>
  );
}
