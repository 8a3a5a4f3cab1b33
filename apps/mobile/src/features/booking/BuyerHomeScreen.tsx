import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBookings } from '../../data';
import {
  Awaiting,
  Button,
  CarPicture,
  EmptyState,
  OfflineNotice,
  Rows,
  Screen,
  Section,
  useWords,
} from '../../ui';
import { BookingTile, EndedRow, needsBuyer } from './BookingTile';

export const BuyerHomeScreen = observer(function BuyerHomeScreen(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const { open, ended, query, refresh, showMore } = useBookings();

  const groups = [
    { title: t('booking.home.yourTurn'), bookings: open?.filter(needsBuyer) ?? [] },
    {
      title: t('booking.home.underWay'),
      bookings: open?.filter((booking) => !needsBuyer(booking)) ?? [],
    },
  ].filter(({ bookings }) => bookings.length > 0);

  const book = (
    <Button
      icon={Plus}
      label={t('booking.home.book')}
      onPress={() => navigation.navigate('NewRequest')}
    />
  );
  return (
    <Screen large title={t('booking.home.title')} footer={book} onRefresh={refresh}>
      <OfflineNotice />
      {!open && <Awaiting request={query} />}
      {open?.length === 0 && ended.length === 0 && (
        <EmptyState
          picture={<CarPicture />}
          title={t('booking.home.empty')}
          text={t('booking.home.emptyText')}
        />
      )}
      {groups.map(({ title, bookings }) => (
        <Section key={title} title={title}>
          {bookings.map((booking) => (
            <BookingTile key={booking.id} booking={booking} />
          ))}
        </Section>
      ))}
      {ended.length > 0 && (
        <Section title={t('booking.home.ended')}>
          <Rows>
            {ended.map((booking) => (
              <EndedRow key={booking.id} booking={booking} />
            ))}
          </Rows>
        </Section>
      )}
      {showMore && <Button kind="text" label={t('common.showMore')} onPress={showMore} />}
    </Screen>
  );
});
