import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useAccount, useNow, type CarRequest } from '../../data';
import { Button, CarPicture, EmptyState, Screen, useWords } from '../../ui';

/** Gives a screen the car that the buyer has described. Reached by a link without one, it asks for it. */
export function withCarRequest<Props extends object>(
  Content: ComponentType<Props & { request: CarRequest }>,
): (props: Props) => ReactNode {
  return function WithCarRequest(props) {
    const { t } = useWords();
    const { requestDraft } = useAccount();
    const navigation = useNavigation();
    const now = useNow();
    // Read once: the draft is cleared when the booking is made, while these screens slide away.
    const [request] = useState(() => requestDraft.read(now));
    if (request) return <Content {...props} request={request} />;

    const describe = (): void => navigation.dispatch(StackActions.popTo('NewRequest'));
    return (
      <Screen
        title={t('request.title')}
        footer={<Button label={t('request.describe')} onPress={describe} />}
      >
        <EmptyState
          picture={<CarPicture />}
          title={t('request.noCar')}
          text={t('request.noCarText')}
        />
      </Screen>
    );
  };
}
