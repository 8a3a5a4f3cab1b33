import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { OwnProfile } from '@vigie/api';
import type { ReactNode } from 'react';
import { useAccount, useOwnProfile } from '../../data';
import { AwaitingScreen, Button, ErrorNotice, Screen, useTypedForm, useWords } from '../../ui';
import { ApplicationForm, typedFrom } from './application-form';
import { ApplyScreen } from './ApplyScreen';
import { STEPS, type StepName } from './steps';
import { useSaveApplication } from './use-save-application';

/** One step of the application, on its own, for a specialist who already has a profile. */
export function EditProfileScreen({ route }: StaticScreenProps<{ step: StepName }>): ReactNode {
  const { t } = useWords();
  const query = useOwnProfile();
  const { step } = route.params;
  const profile = query.data?.profile;
  if (!query.data)
    return <AwaitingScreen title={t('settings.specialistProfile')} request={query} />;
  return profile && step in STEPS ? <StepForm step={step} profile={profile} /> : <ApplyScreen />;
}

function StepForm({ step, profile }: { step: StepName; profile: OwnProfile }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { control, handleSubmit } = useTypedForm(
    ApplicationForm,
    typedFrom(useAccount().user, profile, format),
  );
  const save = useSaveApplication(() => navigation.goBack());
  const { Fields } = STEPS[step];

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button label={t('common.save')} busy={save.busy} onPress={handleSubmit(save.run)} />
    </>
  );
  return (
    <Screen
      large
      title={t(`onboarding.steps.${step}.title`)}
      subtitle={t(`onboarding.steps.${step}.lead`)}
      footer={footer}
    >
      <Fields control={control} />
    </Screen>
  );
}
