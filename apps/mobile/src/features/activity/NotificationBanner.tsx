import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { Stored, useAccount, useDeviceWrite } from '../../data';
import { Banner, useWords } from '../../ui';
import { useInbox } from './use-inbox';

/** Shows the newest unread notification once, whether it came over the socket or was waiting. */
export const NotificationBanner = observer(function NotificationBanner(): ReactNode {
  const { t } = useWords();
  const { storage } = useAccount();
  const navigation = useNavigation();
  const [shown] = useState(() => new Stored<string | null>(storage, 'last-banner', null));
  const [newest] = useInbox().notifications ?? [];
  const { write } = useDeviceWrite();

  const id = newest?.id ?? null;
  const dismiss = useCallback(() => void write(() => shown.set(id)), [write, shown, id]);
  if (!newest || newest.read || id === shown.value) return null;

  return (
    <Banner
      title={newest.car}
      text={t(`activity.${newest.kind}`, { name: newest.otherParty })}
      onDismiss={dismiss}
      onPress={() => {
        dismiss();
        navigation.navigate('Booking', { bookingId: newest.bookingId });
      }}
    />
  );
});
