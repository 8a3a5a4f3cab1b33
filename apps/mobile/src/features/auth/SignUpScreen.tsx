import { LIMITS, typedFields } from '@vigie/domain';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { publicApi, useCommand, useDevice } from '../../data';
import { clientKind } from '../../platform/credentials';
import { Button, ErrorNotice, FormField, Screen, useTypedForm, useWords } from '../../ui';
import { EMAIL_INPUT } from './email-input';

const Form = v.object({
  firstName: typedFields.name,
  lastName: typedFields.name,
  email: typedFields.email,
  password: typedFields.password,
});

export function SignUpScreen(): ReactNode {
  const { t, language } = useWords();
  const { session } = useDevice();
  const { control, handleSubmit } = useTypedForm(Form, {
    firstName: '',
    lastName: '',
    email: '',
    password: '',
  });
  const signUp = useCommand(async (person: v.InferOutput<typeof Form>) =>
    session.signIn(await publicApi.signUp({ ...person, language, client: clientKind })),
  );
  const submit = (): void => void handleSubmit(signUp.run)();

  const footer = (
    <>
      <ErrorNotice error={signUp.error} />
      <Button label={t('auth.signUp')} busy={signUp.busy} onPress={submit} />
    </>
  );
  return (
    <Screen large title={t('auth.signUp')} footer={footer}>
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
      <FormField control={control} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
      <FormField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { min: LIMITS.password.min })}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
