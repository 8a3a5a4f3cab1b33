import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Booking } from '@vigie/api';
import { isLargeSaving, negotiatedPriceUpTo, typedFields } from '@vigie/domain';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { carName, useAccount, useBooking, useCan, useDeviceWrite, useDraft } from '../../data';
import {
  AwaitingScreen,
  Button,
  ErrorNotice,
  FormField,
  Notice,
  Screen,
  Text,
  useDraftForm,
  useWords,
} from '../../ui';
import { LargeSavingSheet } from './LargeSavingSheet';
import { PricePanel } from './PricePanel';

export const PriceScreen = observer(function PriceScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const { t } = useWords();
  const { booking, query } = useBooking(route.params.bookingId);
  return booking ? (
    <PriceForm booking={booking} />
  ) : (
    <AwaitingScreen title={t('booking.price.title')} request={query} />
  );
});

function PriceForm({ booking }: { booking: Booking }): ReactNode {
  const { t, format } = useWords();
  const { outbox } = useAccount().fieldwork;
  const navigation = useNavigation();
  const can = useCan(booking);
  const { write, error } = useDeviceWrite();
  const [doubtful, setDoubtful] = useState(false);
  const { id: bookingId, askingCents, rateBp } = booking;

  // A price that the server refused is still here to be put right.
  const last = outbox.find(bookingId, 'price')?.price ?? booking;
  const priceField = negotiatedPriceUpTo(askingCents);
  const { control, handleSubmit, discardDraft } = useDraftForm(
    useDraft(`price/${bookingId}`, {
      negotiatedCents: last.negotiatedCents === null ? '' : format.typedMoney(last.negotiatedCents),
      outcomeNote: last.outcomeNote,
    }),
    v.object({ negotiatedCents: priceField, outcomeNote: typedFields.note }),
  );
  const typed = v.safeParse(priceField, useWatch({ control, name: 'negotiatedCents' }));
  const deal = typed.success ? { askingCents, rateBp, negotiatedCents: typed.output } : null;

  const send = (largeSavingConfirmed: boolean): unknown =>
    handleSubmit((price) => {
      if (isLargeSaving({ askingCents, ...price }) && !largeSavingConfirmed) setDoubtful(true);
      else if (
        write(() =>
          outbox.add({ kind: 'price', bookingId, price: { ...price, largeSavingConfirmed } }),
        )
      ) {
        discardDraft();
        navigation.dispatch(StackActions.popTo('Booking', { bookingId }));
      }
    })();

  const footer = can('enterPrice') ? (
    <>
      <ErrorNotice error={error} />
      <Button label={t('booking.price.send')} onPress={() => send(false)} />
    </>
  ) : (
    <Notice tone="warning" text={t('errors.move_not_allowed')} />
  );
  return (
    <Screen title={t('booking.price.title')} subtitle={carName(booking)} footer={footer}>
      <Text variant="title">{t('booking.price.lead', { name: booking.buyer.firstName })}</Text>
      <FormField
        control={control}
        name="negotiatedCents"
        label={t('money.negotiated')}
        hint={t('booking.price.hint', { asking: format.money(askingCents) })}
        suffix="€"
        inputMode="decimal"
      />
      <FormField
        control={control}
        name="outcomeNote"
        label={t('common.optional', { label: t('booking.price.note') })}
        multiline
      />
      {deal && <PricePanel deal={deal} booking={booking} />}
      {doubtful && deal && (
        <LargeSavingSheet
          deal={deal}
          onConfirm={() => send(true)}
          onClose={() => setDoubtful(false)}
        />
      )}
    </Screen>
  );
}
