import { suggestMakes, suggestModels } from '@vigie/catalogue';
import { FUELS, GEARBOXES, typedFields } from '@vigie/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import type { CarRequest, TypedRequest } from '../../data';
import { Chip, FormChips, FormField, Inline, useWords } from '../../ui';

const SUGGESTED = 6;

type Form = UseFormReturn<TypedRequest, unknown, CarRequest>;

export function CarFields({ form }: { form: Form }): ReactNode {
  const { t, format } = useWords();
  const { control } = form;
  const [make, model, typedYear, fuel, typedPrice] = useWatch({
    control,
    name: ['make', 'model', 'year', 'fuel', 'askingPrice'],
  });
  const year = v.safeParse(typedFields.year, typedYear);
  const price = v.safeParse(typedFields.askingPrice, typedPrice);

  // The catalogue only suggests: whatever is typed stands.
  const makes = suggestMakes(make);
  const field = makes.includes(make) || makes.length === 0 || model !== '' ? 'model' : 'make';
  const names =
    field === 'make' ? makes : suggestModels(make, model, year.success ? year.output : undefined);
  const pick = (name: string): void => {
    if (field === 'model' && makes[0]) form.setValue('make', makes[0]);
    form.setValue(field, name, { shouldValidate: true });
    form.setFocus(field === 'make' ? 'model' : 'year');
  };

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
      {names.length > 0 && !names.includes(model) && (
        <Inline role="radiogroup" aria-label={t('request.suggestions')} gap="s" wrap>
          {names.slice(0, SUGGESTED).map((name) => (
            <Chip key={name} label={name} checked={false} onPress={() => pick(name)} />
          ))}
        </Inline>
      )}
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
