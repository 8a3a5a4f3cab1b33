import { useNavigation } from '@react-navigation/native';
import { LANGUAGES, type Language } from '@vigie/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import UserRound from 'lucide-react-native/icons/user-round';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount, useCard, useDevice, useOwnProfile, useService } from '../../data';
import {
  Avatar,
  Card,
  dotted,
  Inline,
  Row,
  Rows,
  Screen,
  Section,
  Segmented,
  Stack,
  Text,
  useWords,
} from '../../ui';
import { SignOutButton } from './SignOutButton';

const PROFILE_STEPS = ['offer', 'identity', 'experience', 'business', 'proofs'] as const;

export const SettingsScreen = observer(function SettingsScreen(): ReactNode {
  const { t, format, language } = useWords();
  const { chooseLanguage } = useDevice();
  const { user, api } = useAccount();
  const navigation = useNavigation();
  const card = useCard().data?.card;
  const profile = useOwnProfile().data?.profile;
  const isTrial = useService()?.trial;

  const changeLanguage = (chosen: Language): void => {
    chooseLanguage(chosen);
    // The screens follow the device's choice; the account's is only for what the server writes.
    api.updateMe({ language: chosen }).catch(() => undefined);
  };

  return (
    <Screen large title={t('settings.title')}>
      <Card>
        <Inline>
          <Avatar name={`${user.firstName} ${user.lastName}`} />
          <Stack gap="none" grow>
            <Text variant="title">{`${user.firstName} ${user.lastName}`}</Text>
            <Text variant="callout" color="muted">
              {user.email}
            </Text>
          </Stack>
        </Inline>
      </Card>
      <Rows>
        <Row
          icon={UserRound}
          title={t('settings.profile')}
          detail={user.phone && format.phone(user.phone)}
          onPress={() => navigation.navigate('Profile')}
        />
        {user.role === 'buyer' && (
          <Row
            icon={CreditCard}
            title={t('payment.title')}
            detail={card && t('payment.saved', card)}
            onPress={() => navigation.navigate('Card')}
          />
        )}
        {isTrial && (
          <Row
            icon={FlaskConical}
            title={t('demo.title')}
            detail={t('demo.row')}
            onPress={() => navigation.navigate('Demo')}
          />
        )}
      </Rows>
      {profile && (
        <Section title={t('settings.specialistProfile')}>
          <Rows>
            {PROFILE_STEPS.map((step) => (
              <Row
                key={step}
                title={t(`onboarding.steps.${step}.title`)}
                detail={
                  step === 'offer'
                    ? dotted(
                        format.rate(profile.rateBp),
                        format.km(profile.radiusKm),
                        profile.base.label,
                      )
                    : null
                }
                onPress={() => navigation.navigate('EditProfile', { step })}
              />
            ))}
          </Rows>
        </Section>
      )}
      <Section title={t('settings.language')}>
        <Segmented
          label={t('settings.language')}
          options={LANGUAGES}
          labelOf={(option) => t(`settings.languages.${option}`)}
          value={language}
          onChange={changeLanguage}
        />
      </Section>
      <SignOutButton />
    </Screen>
  );
});
