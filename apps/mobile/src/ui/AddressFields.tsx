import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormField } from './form';
import { Inline } from './layout';
import { useWords } from './words';

export const BILLING_ADDRESS = [
  'billingAddress.street',
  'billingAddress.postcode',
  'billingAddress.city',
] as const;

interface Props<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>;
  names: readonly [street: FieldPath<Typed>, postcode: FieldPath<Typed>, city: FieldPath<Typed>];
  label: string;
}

export function AddressFields<Typed extends FieldValues, Values>({
  control,
  names: [street, postcode, city],
  label,
}: Props<Typed, Values>): ReactNode {
  const { t } = useWords();
  return (
    <>
      <FormField control={control} name={street} label={label} autoComplete="street-address" />
      <Inline align="flex-start">
        <FormField
          grow
          control={control}
          name={postcode}
          label={t('settings.postcode')}
          inputMode="numeric"
          autoComplete="postal-code"
        />
        <FormField
          grow
          control={control}
          name={city}
          label={t('settings.city')}
          textContentType="addressCity"
        />
      </Inline>
    </>
  );
}
