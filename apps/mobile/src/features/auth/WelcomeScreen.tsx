import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Handshake from 'lucide-react-native/icons/handshake';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useDevice, useService } from '../../data';
import { Button, CarPicture, Inline, Notice, Row, Rows, Screen, Text, useWords } from '../../ui';

const STEPS = [
  ['inspect', ClipboardCheck],
  ['negotiate', Handshake],
  ['pay', PiggyBank],
] as const;

export const WelcomeScreen = observer(function WelcomeScreen(): ReactNode {
  const { t, language } = useWords();
  const { session, chooseLanguage } = useDevice();
  const navigation = useNavigation();
  const isTrial = useService()?.trial;

  const footer = (
    <>
      <Button label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
      <Inline gap="none">
        <Button
          kind="text"
          grow
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        {isTrial && (
          <Button
            kind="text"
            grow
            label={t('auth.tryDemo')}
            onPress={() => navigation.navigate('Demo')}
          />
        )}
      </Inline>
    </>
  );
  return (
    <Screen title="Vigie" footer={footer}>
      <Inline>
        <Text variant="title" color="brand" grow>
          Vigie
        </Text>
        <Button
          kind="text"
          label={t('auth.otherLanguage')}
          onPress={() => chooseLanguage(language === 'fr' ? 'en' : 'fr')}
        />
      </Inline>
      {session.expired && <Notice tone="warning" text={t('auth.expired')} />}
      <CarPicture />
      <Text heading={1} variant="largeTitle" maxFontSizeMultiplier={1.4}>
        {t('auth.pitch')}
      </Text>
      <Rows>
        {STEPS.map(([step, icon]) => (
          <Row
            key={step}
            icon={icon}
            title={t(`auth.steps.${step}.title`)}
            detail={t(`auth.steps.${step}.text`)}
          />
        ))}
      </Rows>
    </Screen>
  );
});
