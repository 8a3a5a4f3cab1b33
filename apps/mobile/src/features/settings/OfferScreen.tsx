import { useNavigation } from '@react-navigation/native';
import type { OwnProfile } from '@vigie/api';
import { exampleDeal, LIMITS, settle, typedFields } from '@vigie/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { OWN_PROFILE_KEY, useAccount, useCommand, useOwnProfile } from '../../data';
import {
  Awaiting,
  Button,
  ErrorNotice,
  FormField,
  Notice,
  Screen,
  useTypedForm,
  useWords,
} from '../../ui';

const Form = v.object({ rateBp: typedFields.commissionRate, radiusKm: typedFields.radiusKm });
const TYPICAL_ASKING_CENTS = 10_000_00;

export function OfferScreen(): ReactNode {
  const { t } = useWords();
  const query = useOwnProfile();
  const profile = query.data?.profile;
  if (profile) return <OfferForm profile={profile} />;
  return (
    <Screen title={t('settings.offer')}>
      {query.data ? <Notice text={t('jobs.noProfile')} /> : <Awaiting request={query} />}
    </Screen>
  );
}

function OfferForm({ profile }: { profile: OwnProfile }): ReactNode {
  const { t, format } = useWords();
  const { api, queryClient } = useAccount();
  const navigation = useNavigation();
  const { control, handleSubmit } = useTypedForm(Form, {
    rateBp: format.number(profile.rateBp / 100),
    radiusKm: String(profile.radiusKm),
  });
  const save = useCommand(async (offer: v.InferOutput<typeof Form>) => {
    queryClient.setQueryData(OWN_PROFILE_KEY, { profile: await api.updateOwnProfile(offer) });
    navigation.goBack();
  });

  const rate = v.safeParse(typedFields.commissionRate, useWatch({ control, name: 'rateBp' }));
  const example = rate.success ? settle(exampleDeal(TYPICAL_ASKING_CENTS, rate.output)) : null;
  const { rateBp, radiusKm } = LIMITS;

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button label={t('common.save')} busy={save.busy} onPress={handleSubmit(save.run)} />
    </>
  );
  return (
    <Screen large title={t('settings.offer')} subtitle={t('settings.offerLead')} footer={footer}>
      <FormField
        control={control}
        name="rateBp"
        label={t('settings.rate')}
        suffix="%"
        inputMode="decimal"
        hint={
          example
            ? t('settings.rateExample', {
                fee: format.money(example.feeCents),
                saving: format.money(example.savingCents),
              })
            : t('settings.rateHint', { min: format.rate(rateBp.min), max: format.rate(rateBp.max) })
        }
      />
      <FormField
        control={control}
        name="radiusKm"
        label={t('settings.radius')}
        suffix="km"
        inputMode="numeric"
        hint={t('settings.radiusHint', {
          commune: profile.commune,
          min: format.km(radiusKm.min),
          max: format.km(radiusKm.max),
        })}
      />
    </Screen>
  );
}
