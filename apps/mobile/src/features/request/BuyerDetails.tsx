import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import UserRound from 'lucide-react-native/icons/user-round';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount, useCard } from '../../data';
import { Badge, dotted, Row, Rows, Section, useWords } from '../../ui';

export const BuyerDetails = observer(function BuyerDetails(): ReactNode {
  const { t, format } = useWords();
  const { phone, billingAddress } = useAccount().user;
  const navigation = useNavigation();
  const card = useCard().data?.card;
  const toAdd = <Badge tone="brand" label={t('request.confirm.toAdd')} />;
  const details = phone && billingAddress && dotted(format.phone(phone), billingAddress.city);

  return (
    <Section title={t('request.confirm.you')}>
      <Rows>
        <Row
          icon={UserRound}
          title={t('request.confirm.details')}
          detail={details}
          trailing={details ? undefined : toAdd}
          onPress={() => navigation.navigate('Profile')}
        />
        <Row
          icon={CreditCard}
          title={t('payment.title')}
          detail={card && t('payment.saved', card)}
          trailing={card === null ? toAdd : undefined}
          onPress={() => navigation.navigate('Card')}
        />
      </Rows>
    </Section>
  );
});
