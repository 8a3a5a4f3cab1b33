import { useNavigation } from '@react-navigation/native';
import type { OwnProfile } from '@vigie/api';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount, useDeviceWrite, useDraft, useOwnProfile } from '../../data';
import {
  AwaitingScreen,
  Button,
  ErrorNotice,
  Screen,
  StepBar,
  Text,
  useDraftForm,
  useWords,
} from '../../ui';
import { ApplicationForm, typedFrom } from './application-form';
import { STEP_NAMES, STEPS, type StepName } from './steps';
import { useSaveApplication } from './use-save-application';

export function ApplyScreen(): ReactNode {
  const { t } = useWords();
  const query = useOwnProfile();
  return query.data ? (
    <Wizard profile={query.data.profile} />
  ) : (
    <AwaitingScreen title={t('jobs.apply')} request={query} />
  );
}

/** What is typed and the step that is reached both stay on the device, so it can be left at any time. */
const Wizard = observer(function Wizard({ profile }: { profile: OwnProfile | null }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { write, error } = useDeviceWrite();
  const reached = useDraft<StepName>('application-step', 'identity');
  const form = useDraftForm(
    useDraft('application', typedFrom(useAccount().user, profile, format)),
    ApplicationForm,
  );
  const save = useSaveApplication(() => {
    form.discardDraft();
    navigation.goBack();
    reached.clear();
  });

  const name = reached.value;
  const at = STEP_NAMES.indexOf(name);
  const [previous, next] = [STEP_NAMES[at - 1], STEP_NAMES[at + 1]];
  const goTo = (step: StepName): boolean => write(() => reached.set(step));

  async function goOn(): Promise<void> {
    if (!(await form.trigger(STEPS[name].names, { shouldFocus: true }))) return;
    if (name === 'proofs' && form.getValues('proofIds').length === 0)
      form.setError('proofIds', { message: 'proof_needed' });
    else if (next) goTo(next);
    else {
      await form.handleSubmit(save.run, (errors) =>
        goTo(STEP_NAMES.find((step) => STEPS[step].names.some((field) => field in errors)) ?? name),
      )();
    }
  }

  const footer = (
    <>
      <ErrorNotice error={error ?? save.error} />
      <Button
        label={t(next ? 'onboarding.next' : 'onboarding.send')}
        busy={save.busy}
        onPress={goOn}
      />
      {previous && (
        <Button kind="text" label={t('onboarding.previous')} onPress={() => goTo(previous)} />
      )}
    </>
  );
  const { Fields } = STEPS[name];
  return (
    <Screen
      key={name}
      title={t(`onboarding.steps.${name}.title`)}
      subtitle={t('onboarding.stepOf', { step: at + 1, steps: STEP_NAMES.length })}
      footer={footer}
    >
      <StepBar done={at + 1} steps={STEP_NAMES.length} />
      <Text color="muted">{t(`onboarding.steps.${name}.lead`)}</Text>
      <Fields control={form.control} />
    </Screen>
  );
});
