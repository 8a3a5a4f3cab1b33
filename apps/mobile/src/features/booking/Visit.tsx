import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@vigie/api';
import Calendar from 'lucide-react-native/icons/calendar';
import CarFront from 'lucide-react-native/icons/car-front';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Phone from 'lucide-react-native/icons/phone';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { carName, useCan } from '../../data';
import { dotted, Row, Rows, Section, Text, useWords } from '../../ui';
import { useOtherParty } from './use-next-step';

/** A device without a phone or a browser has nothing to open, and the row shows the number anyway. */
function opening(url: string | null): (() => unknown) | undefined {
  return url === null ? undefined : () => Linking.openURL(url).catch(() => undefined);
}

export function Visit({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const { vehicle, place, seller } = booking;
  const navigation = useNavigation();
  const can = useCan(booking);
  const one = { bookingId: booking.id };
  const other = useOtherParty(booking);
  const otherRole = other === booking.buyer ? 'buyer' : 'specialist';
  const phone = (number: string | null): string | null => number && format.phone(number);

  return (
    <Section title={t('booking.visit')}>
      <Rows>
        <Row
          icon={Calendar}
          title={format.slot(booking.slot.start, place)}
          {...(can('proposeSlot') && {
            detail: t('booking.proposeSlot'),
            onPress: () => navigation.navigate('Reschedule', one),
          })}
        />
        <Row
          icon={MapPin}
          title={place.label}
          detail={dotted(
            place.street ?? (can('giveAddress') && t('booking.giveAddress')),
            place.postcode,
            format.distance(booking.distanceKm),
          )}
          onPress={can('giveAddress') ? () => navigation.navigate('Address', one) : undefined}
        />
        <Row
          icon={CarFront}
          title={dotted(carName(booking), vehicle.year)}
          detail={dotted(
            t(`car.fuel.${vehicle.fuel}`),
            t(`car.gearbox.${vehicle.gearbox}`),
            vehicle.mileageKm !== null && format.km(vehicle.mileageKm),
            vehicle.engine,
            vehicle.plate,
            vehicle.vin,
          )}
        />
        <Row
          icon={Tag}
          title={dotted(t('money.asking'), format.money(booking.askingCents))}
          detail={t('booking.rateOfSaving', { rate: format.rate(booking.rateBp) })}
        />
        <Row
          icon={other.phone ? Phone : UserRound}
          title={other.name}
          detail={dotted(t(`booking.roles.${otherRole}`), phone(other.phone))}
          onPress={opening(other.phone && `tel:${other.phone}`)}
        />
        {(seller.name ?? seller.phone) !== null && (
          <Row
            icon={seller.phone ? Phone : UserRound}
            title={seller.name ?? t('booking.seller')}
            detail={dotted(seller.name && t('booking.seller'), phone(seller.phone))}
            onPress={opening(seller.phone && `tel:${seller.phone}`)}
          />
        )}
        {booking.questions.length > 0 && (
          <Row
            icon={MessageCircleQuestionMark}
            title={t('booking.questions')}
            detail={booking.questions.join('\n')}
          />
        )}
        {vehicle.listingUrl !== null && (
          <Row
            icon={ExternalLink}
            title={t('booking.listing')}
            detail={vehicle.listingUrl.split('/')[2]}
            onPress={opening(vehicle.listingUrl)}
          />
        )}
      </Rows>
      <Text variant="footnote" color="muted" centered selectable>
        {t('booking.reference', { reference: booking.reference })}
      </Text>
    </Section>
  );
}
