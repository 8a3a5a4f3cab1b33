import { typedFields } from '@vigie/domain';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { publicApi, useCommand, useDevice } from '../../data';
import { clientKind } from '../../platform/credentials';
import { Button, ErrorNotice, FormField, Screen, useTypedForm, useWords } from '../../ui';
import { EMAIL_INPUT } from './email-input';

const Form = v.object({
  email: typedFields.email,
  password: v.pipe(v.string(), v.nonEmpty('required')),
});

export function SignInScreen(): ReactNode {
  const { t } = useWords();
  const { session } = useDevice();
  const { control, handleSubmit } = useTypedForm(Form, { email: '', password: '' });
  const signIn = useCommand(async (credentials: v.InferOutput<typeof Form>) =>
    session.signIn(await publicApi.signIn({ ...credentials, client: clientKind })),
  );
  const submit = (): void => void handleSubmit(signIn.run)();

  const footer = (
    <>
      <ErrorNotice error={signIn.error} />
      <Button label={t('auth.signIn')} busy={signIn.busy} onPress={submit} />
    </>
  );
  return (
    <Screen large title={t('auth.signIn')} footer={footer}>
      <FormField control={control} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
      <FormField
        control={control}
        name="password"
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
