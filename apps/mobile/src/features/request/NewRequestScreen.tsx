import { useNavigation } from '@react-navigation/native';
import type { Place } from '@vigie/api';
import { useEffect, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { requestSchema, useAccount, useDeviceWrite, useNow } from '../../data';
import { Button, ErrorNotice, FormField, Screen, Text, useDraftForm, useWords } from '../../ui';
import { CarFields } from './CarFields';
import { OptionalFields } from './OptionalFields';
import { PlaceField } from './PlaceField';

export function NewRequestScreen(): ReactNode {
  const { t } = useWords();
  const { requestDraft } = useAccount();
  const navigation = useNavigation();
  const { write, error } = useDeviceWrite();
  const form = useDraftForm(requestDraft, requestSchema(useNow()));
  const { control, handleSubmit, setValue, getValues, formState } = form;
  const { field: place, fieldState } = useController({ control, name: 'place' });

  // An electric car has no gearbox to ask about.
  const isElectric = useWatch({ control, name: 'fuel' }) === 'electric';
  useEffect(() => {
    if (isElectric) setValue('gearbox', 'automatic', { shouldValidate: true });
  }, [isElectric, setValue]);

  const choosePlace = (chosen: Place | null): void => {
    place.onChange(chosen);
    if (chosen?.street) setValue('street', chosen.street);
    if (chosen && getValues('make') === '') form.setFocus('make');
  };

  const footer = (
    <>
      <ErrorNotice error={error} />
      {Object.keys(formState.errors).length > 0 && (
        <Text variant="footnote" color="defect" centered>
          {t('request.checkFields')}
        </Text>
      )}
      <Button
        label={t('request.find')}
        onPress={handleSubmit(
          () => write(() => requestDraft.set(getValues())) && navigation.navigate('Specialists'),
        )}
      />
    </>
  );
  return (
    <Screen large title={t('request.title')} subtitle={t('request.lead')} footer={footer}>
      <PlaceField
        ref={place.ref}
        autoFocus
        place={place.value}
        onChange={choosePlace}
        missing={fieldState.invalid}
      />
      {place.value && (
        <FormField
          control={control}
          name="street"
          label={t('common.optional', { label: t('request.street') })}
          hint={t('request.streetHint')}
          autoComplete="off"
        />
      )}
      <CarFields form={form} />
      <OptionalFields control={control} />
    </Screen>
  );
}
