import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Booking, Place } from '@vigie/api';
import { chosen, typedFields } from '@vigie/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { carName, useAccount, useBooking, useMove } from '../../data';
import {
  AwaitingScreen,
  Button,
  ErrorNotice,
  FormField,
  Screen,
  Text,
  useTypedForm,
  useWords,
} from '../../ui';
import { PlaceField } from './PlaceField';

const Form = v.object({ place: chosen(v.custom<Place>(Boolean)), street: typedFields.line });

export const AddressScreen = observer(function AddressScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const { t } = useWords();
  const { booking, query } = useBooking(route.params.bookingId);
  return booking ? (
    <AddressForm booking={booking} />
  ) : (
    <AwaitingScreen title={t('request.address.title')} request={query} />
  );
});

function AddressForm({ booking }: { booking: Booking }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const give = useMove(useAccount().api.giveAddress);
  const { control, handleSubmit, setValue } = useTypedForm(Form, {
    place: booking.place,
    street: booking.place.street ?? '',
  });
  const { field, fieldState } = useController({ control, name: 'place' });

  const save = handleSubmit(async ({ place, street }) => {
    if (await give.run({ bookingId: booking.id, location: { ...place, street } }))
      navigation.goBack();
  });
  const footer = (
    <>
      <ErrorNotice error={give.error} />
      <Button label={t('common.save')} busy={give.busy} onPress={save} />
    </>
  );
  return (
    <Screen title={t('request.address.title')} subtitle={carName(booking)} footer={footer}>
      <Text variant="title">{t('request.address.lead')}</Text>
      <PlaceField
        place={field.value}
        missing={fieldState.invalid}
        onChange={(place) => {
          field.onChange(place);
          if (place?.street) setValue('street', place.street);
        }}
      />
      <FormField control={control} name="street" label={t('request.street')} autoComplete="off" />
    </Screen>
  );
}
