import { useNavigation } from '@react-navigation/native';
import { TEST_CARDS, type TestCard } from '@vigie/api';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_KEY, useAccount, useCard, useCommand } from '../../data';
import {
  Button,
  Choice,
  ErrorNotice,
  IconButton,
  Notice,
  Row,
  Rows,
  Screen,
  Section,
  useWords,
} from '../../ui';

export function CardScreen(): ReactNode {
  const { t } = useWords();
  const { api, queryClient } = useAccount();
  const navigation = useNavigation();
  const card = useCard().data?.card;
  const [token, setToken] = useState<TestCard>('test_success');
  const save = useCommand(async (chosen: TestCard) => {
    queryClient.setQueryData(CARD_KEY, { card: await api.saveCard({ token: chosen }) });
    navigation.goBack();
  });

  const remove = useCommand(async () => {
    await api.removeCard({});
    queryClient.setQueryData(CARD_KEY, { card: null });
  });

  const footer = (
    <>
      <ErrorNotice error={save.error ?? remove.error} />
      <Button label={t('payment.save')} busy={save.busy} onPress={() => save.run(token)} />
    </>
  );
  return (
    <Screen large title={t('payment.title')} subtitle={t('payment.lead')} footer={footer}>
      {card && (
        <Rows>
          <Row
            icon={CreditCard}
            title={t('payment.saved', card)}
            detail={t('payment.expires', { month: card.expiryMonth, year: card.expiryYear })}
            trailing={
              <IconButton
                on="surface"
                icon={Trash2}
                label={t('payment.remove')}
                onPress={() => remove.run(null)}
              />
            }
          />
        </Rows>
      )}
      <Notice tone="brand" icon={FlaskConical} text={t('common.noMoneyMoves')} />
      <Section title={t('payment.testCards')}>
        <View role="radiogroup" aria-label={t('payment.testCards')}>
          <Rows>
            {TEST_CARDS.map((option) => (
              <Choice
                key={option}
                label={t(`payment.cards.${option}.title`)}
                detail={t(`payment.cards.${option}.text`)}
                checked={option === token}
                onPress={() => setToken(option)}
              />
            ))}
          </Rows>
        </View>
      </Section>
    </Screen>
  );
}
