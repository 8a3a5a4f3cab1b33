import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useCapture, useDocumentUris } from '../../data';
import { Avatar, Button, ErrorNotice, FormField, Inline, useWords } from '../../ui';
import type { StepProps } from './application-form';

export function IdentityStep({ control }: StepProps): ReactNode {
  const { t } = useWords();
  const [firstName, lastName] = useWatch({ control, name: ['firstName', 'lastName'] });
  const { field: portrait } = useController({ control, name: 'portraitId' });
  const [uri] = useDocumentUris(portrait.value ? [portrait.value] : []);
  const { take, error } = useCapture(([id]) => portrait.onChange(id));

  return (
    <>
      <Inline>
        <Avatar large name={`${firstName} ${lastName}`} uri={uri} />
        {portrait.value ? (
          <Button
            kind="text"
            label={t('onboarding.removePhoto')}
            onPress={() => portrait.onChange(null)}
          />
        ) : (
          <Button
            kind="text"
            icon={Images}
            label={t('onboarding.addPhoto')}
            onPress={() => take('library', 1)}
          />
        )}
      </Inline>
      <ErrorNotice error={error} />
      <FormField
        control={control}
        name="firstName"
        label={t('auth.firstName')}
        autoComplete="given-name"
      />
      <FormField
        control={control}
        name="lastName"
        label={t('auth.lastName')}
        autoComplete="family-name"
      />
      <FormField
        control={control}
        name="phone"
        label={t('settings.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
