import { typedFields, vatNumberOf } from '@vigie/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import {
  AddressFields,
  BILLING_ADDRESS,
  FormCheckbox,
  FormField,
  Notice,
  Rows,
  useWords,
} from '../../ui';
import type { StepProps } from './application-form';

export function BusinessStep({ control }: StepProps): ReactNode {
  const { t } = useWords();
  const [typedSiret, vatLiable] = useWatch({ control, name: ['siret', 'vatLiable'] });
  const siret = v.safeParse(typedFields.siret, typedSiret);
  return (
    <>
      <FormField control={control} name="legalName" label={t('onboarding.legalName')} />
      <FormField control={control} name="siret" label={t('onboarding.siret')} inputMode="numeric" />
      <AddressFields control={control} names={BILLING_ADDRESS} label={t('onboarding.address')} />
      <Rows>
        <FormCheckbox control={control} name="soleTrader" label={t('onboarding.soleTrader')} />
        <FormCheckbox control={control} name="vatLiable" label={t('onboarding.vatLiable')} />
      </Rows>
      {vatLiable && siret.success && (
        <Notice text={t('onboarding.vatNumber', { number: vatNumberOf(siret.output) })} />
      )}
    </>
  );
}
