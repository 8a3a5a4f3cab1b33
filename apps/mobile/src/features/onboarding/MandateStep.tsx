import type { ReactNode } from 'react';
import { Card, FormCheckbox, Text, useWords } from '../../ui';
import type { StepProps } from './application-form';

export function MandateStep({ control }: StepProps): ReactNode {
  const { t } = useWords();
  return (
    <Card>
      <Text>{t('onboarding.mandateText')}</Text>
      <FormCheckbox control={control} name="acceptsMandate" label={t('onboarding.acceptMandate')} />
    </Card>
  );
}
