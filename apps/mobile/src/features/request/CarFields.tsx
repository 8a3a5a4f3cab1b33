import { FUELS, GEARBOXES, typedFields } from '@vigie/domain';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import * as v from 'valibot';
import type { CarRequest, TypedRequest } from '../../data';
import { FormChips, FormField, Inline, Section, useWords } from '../../ui';

type Props = { control: Control<TypedRequest, unknown, CarRequest> };

export function CarFields({ control }: Props): ReactNode {
  const { t, format } = useWords();
  const [fuel, typedPrice] = useWatch({ control, name: ['fuel', 'askingPrice'] });
  const price = v.safeParse(typedFields.askingPrice, typedPrice);
  return (
    <>
      <Inline align="flex-start">
        <FormField
          grow
          control={control}
          name="make"
          label={t('request.make')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormField
          grow
          control={control}
          name="model"
          label={t('request.model')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Inline>
      <Inline align="flex-start">
        <FormField
          grow
          control={control}
          name="year"
          label={t('request.year')}
          inputMode="numeric"
        />
        <FormField
          grow
          control={control}
          name="askingPrice"
          label={t('request.askingPrice')}
          suffix="€"
          inputMode="decimal"
          hint={
            price.success
              ? t('request.understood', { amount: format.money(price.output) })
              : undefined
          }
        />
      </Inline>
      <FormChips
        control={control}
        name="fuel"
        label={t('request.fuel')}
        options={FUELS}
        labelOf={(option) => t(`car.fuel.${option}`)}
      />
      {fuel !== 'electric' && (
        <FormChips
          control={control}
          name="gearbox"
          label={t('request.gearbox')}
          options={GEARBOXES}
          labelOf={(option) => t(`car.gearbox.${option}`)}
        />
      )}
    </>
  );
}

export function OptionalFields({ control }: Props): ReactNode {
  const { t } = useWords();
  return (
    <Section title={t('request.extras')}>
      <Inline align="flex-start">
        <FormField
          grow
          control={control}
          name="mileage"
          label={t('request.mileage')}
          suffix="km"
          inputMode="numeric"
        />
        <FormField
          grow
          control={control}
          name="plate"
          label={t('request.plate')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Inline>
      <FormField
        control={control}
        name="listingUrl"
        label={t('request.listingUrl')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="sellerName"
        label={t('request.sellerName')}
        autoComplete="off"
      />
      <FormField
        control={control}
        name="sellerPhone"
        label={t('request.sellerPhone')}
        hint={t('request.sellerHint')}
        inputMode="tel"
        autoComplete="off"
      />
    </Section>
  );
}
