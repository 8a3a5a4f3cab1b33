import { useNavigation } from '@react-navigation/native';
import { typedFields } from '@vigie/domain';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useAccount, useCommand } from '../../data';
import {
  AddressFields,
  BILLING_ADDRESS,
  Button,
  ErrorNotice,
  FormField,
  Inline,
  Screen,
  useTypedForm,
  useWords,
} from '../../ui';

const Form = v.object({
  firstName: typedFields.name,
  lastName: typedFields.name,
  phone: typedFields.phone,
  billingAddress: v.object({
    street: typedFields.line,
    postcode: typedFields.postcode,
    city: typedFields.line,
  }),
});

export function ProfileScreen(): ReactNode {
  const { t, format } = useWords();
  const account = useAccount();
  const navigation = useNavigation();
  const { firstName, lastName, phone, billingAddress } = account.user;
  const { control, handleSubmit } = useTypedForm(Form, {
    firstName,
    lastName,
    phone: phone ? format.phone(phone) : '',
    billingAddress: billingAddress ?? { street: '', postcode: '', city: '' },
  });
  const save = useCommand(async (details: v.InferOutput<typeof Form>) => {
    account.update(await account.api.updateMe(details));
    navigation.goBack();
  });

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button label={t('common.save')} busy={save.busy} onPress={handleSubmit(save.run)} />
    </>
  );
  return (
    <Screen
      large
      title={t('settings.profile')}
      subtitle={t('settings.profileLead')}
      footer={footer}
    >
      <Inline align="flex-start">
        <FormField
          grow
          control={control}
          name="firstName"
          label={t('auth.firstName')}
          autoComplete="given-name"
        />
        <FormField
          grow
          control={control}
          name="lastName"
          label={t('auth.lastName')}
          autoComplete="family-name"
        />
      </Inline>
      <FormField
        control={control}
        name="phone"
        label={t('settings.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <AddressFields control={control} names={BILLING_ADDRESS} label={t('settings.street')} />
    </Screen>
  );
}
