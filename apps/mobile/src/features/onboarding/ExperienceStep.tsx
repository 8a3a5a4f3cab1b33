import { SPECIALTIES } from '@vigie/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormField, Toggles, useIssueWording, useWords } from '../../ui';
import type { StepProps } from './application-form';

export function ExperienceStep({ control }: StepProps): ReactNode {
  const { t } = useWords();
  const { field, fieldState } = useController({ control, name: 'specialties' });
  return (
    <>
      <FormField
        control={control}
        name="experienceYears"
        label={t('onboarding.years')}
        inputMode="numeric"
      />
      <Toggles
        label={t('onboarding.specialties')}
        error={useIssueWording()(fieldState.error?.message)}
        options={SPECIALTIES}
        labelOf={(specialty) => t(`specialists.specialty.${specialty}`)}
        value={field.value}
        onChange={field.onChange}
      />
      <FormField
        control={control}
        name="bio"
        label={t('onboarding.bio')}
        hint={t('onboarding.bioHint')}
        multiline
      />
    </>
  );
}
