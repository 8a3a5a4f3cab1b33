import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Booking } from '@vigie/api';
import { isOpen } from '@vigie/domain';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactNode } from 'react';
import {
  carName,
  dealOf,
  stageOf,
  useAccount,
  useBooking,
  useService,
  type Stage,
} from '../../data';
import {
  AwaitingScreen,
  OfflineNotice,
  Row,
  Rows,
  Screen,
  Text,
  useAnnouncement,
  useWords,
} from '../../ui';
import { Alerts } from './Alerts';
import { BuyerActions } from './BuyerActions';
import { Documents } from './Documents';
import { PricePanel } from './PricePanel';
import { Proposal } from './Proposal';
import { ReviewCard } from './ReviewCard';
import { SpecialistActions } from './SpecialistActions';
import { Timeline } from './Timeline';
import { useNextStep } from './use-next-step';
import { Visit } from './Visit';
import { Withdrawal } from './Withdrawal';

type Props = StaticScreenProps<{ bookingId: string }> & {
  /** Accept and Decline, the same as on the list of jobs. */
  RequestButtons: ComponentType<{ booking: Booking }>;
};

export const BookingScreen = observer(function BookingScreen({
  route,
  RequestButtons,
}: Props): ReactNode {
  const { t } = useWords();
  const { user } = useAccount();
  const { booking, query } = useBooking(route.params.bookingId);
  if (!booking) return <AwaitingScreen title={t('booking.title')} request={query} />;

  const deal = dealOf(booking);
  const ForSpecialist = booking.status === 'requested' ? RequestButtons : SpecialistActions;
  const Actions = user.role === 'buyer' ? BuyerActions : ForSpecialist;
  const hasActions =
    user.role === 'buyer'
      ? !NOTHING_FOR_BUYER.includes(stageOf(booking))
      : isOpen(booking.status) && booking.status !== 'price_confirmed';

  return (
    <Screen
      title={carName(booking)}
      footer={hasActions && <Actions booking={booking} />}
      onRefresh={query.refetch}
    >
      <NextStep booking={booking} />
      <OfflineNotice />
      <Alerts booking={booking} />
      <Proposal booking={booking} />
      <PlayTheSpecialist booking={booking} />
      {deal && <PricePanel deal={deal} booking={booking} />}
      <Documents booking={booking} />
      {deal && booking.outcomeNote !== '' && (
        <Rows>
          <Row
            title={t('booking.outcomeNote', { name: booking.specialist.firstName })}
            detail={booking.outcomeNote}
          />
        </Rows>
      )}
      <ReviewCard booking={booking} />
      <Timeline booking={booking} />
      <Visit booking={booking} />
      <Withdrawal booking={booking} />
    </Screen>
  );
});

const NOTHING_FOR_BUYER: readonly Stage[] = ['inspecting', 'charging', 'paid', 'free'];

function NextStep({ booking }: { booking: Booking }): ReactNode {
  const { t } = useWords();
  useAnnouncement(t(`status.${booking.status}`));
  return (
    <Text variant="title" aria-live="polite">
      {useNextStep(booking)}
    </Text>
  );
}

function PlayTheSpecialist({ booking }: { booking: Booking }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const isBuyer = useAccount().user.role === 'buyer';
  if (!useService()?.trial || !isBuyer || booking.status !== 'requested') return null;
  return (
    <Rows>
      <Row
        icon={FlaskConical}
        title={t('booking.playSpecialist', { name: booking.specialist.firstName })}
        onPress={() => navigation.navigate('Demo')}
      />
    </Rows>
  );
}
