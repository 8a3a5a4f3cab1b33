import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { CarRequest, TypedRequest } from '../../data';
import { FormField, Inline, Section, useWords } from '../../ui';

const CODE = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function OptionalFields({
  control,
}: {
  control: Control<TypedRequest, unknown, CarRequest>;
}): ReactNode {
  const { t } = useWords();
  const questions = useWatch({ control, name: 'questions' });
  // Each question that is written brings the field for the next.
  const shown = questions.filter(
    (_, at) => questions.slice(Math.max(0, at - 1)).some(Boolean) || at === 0,
  );

  return (
    <Section title={t('request.extras')}>
      <FormField
        control={control}
        name="listingUrl"
        label={t('request.listingUrl')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Inline align="flex-start">
        <FormField
          grow
          control={control}
          name="engine"
          label={t('request.engine')}
          autoCorrect={false}
        />
        <FormField
          grow
          control={control}
          name="mileage"
          label={t('request.mileage')}
          suffix="km"
          inputMode="numeric"
        />
      </Inline>
      <FormField control={control} name="plate" label={t('request.plate')} {...CODE} />
      <FormField control={control} name="vin" label={t('request.vin')} {...CODE} />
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
      {shown.map((_, at) => (
        <FormField
          key={at}
          control={control}
          name={`questions.${at}`}
          label={t('request.question', { number: at + 1 })}
          hint={at === 0 ? t('request.questionHint') : undefined}
        />
      ))}
    </Section>
  );
}
