import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { contract, type Booking } from '@vigie/api';
import { LIMITS } from '@vigie/domain';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Images from 'lucide-react-native/icons/images';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import {
  carName,
  forgetDocuments,
  sendDocuments,
  useAccount,
  useBooking,
  useCapture,
  useCommand,
  useDocumentUris,
  useDraft,
} from '../../data';
import {
  AwaitingScreen,
  Button,
  ErrorNotice,
  FormField,
  PickField,
  Screen,
  Text,
  ThumbnailRow,
  useDraftForm,
  useWords,
} from '../../ui';
import { claimsKey, usePoints } from './use-claims';

const { description, code, pictureIds } = contract.fileClaim.input.entries;
const Form = v.object({ description, code, pictureIds });
const BLANK: v.InferInput<typeof Form> = { description: '', code: null, pictureIds: [] };

const plain = (text: string): string =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();

export const ClaimScreen = observer(function ClaimScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const { t } = useWords();
  const { booking, query } = useBooking(route.params.bookingId);
  return booking ? (
    <ClaimForm booking={booking} />
  ) : (
    <AwaitingScreen title={t('guarantee.form.title')} request={query} />
  );
});

function ClaimForm({ booking }: { booking: Booking }): ReactNode {
  const { t } = useWords();
  const { api, queryClient } = useAccount();
  const navigation = useNavigation();
  const bookingId = booking.id;
  const { control, handleSubmit, discardDraft } = useDraftForm(
    useDraft(`claim/${bookingId}`, BLANK),
    Form,
  );

  const points = usePoints(booking);
  const [search, setSearch] = useState('');
  const { field: point } = useController({ control, name: 'code' });
  const { field: photos } = useController({ control, name: 'pictureIds' });
  const uris = useDocumentUris(photos.value);
  const { take, error } = useCapture((added) => photos.onChange([...photos.value, ...added]));
  const room = LIMITS.documents - photos.value.length;

  const file = useCommand(async (claim: v.InferOutput<typeof Form>, options) => {
    await sendDocuments(api, 'claim', claim.pictureIds);
    queryClient.setQueryData(
      claimsKey(bookingId),
      await api.fileClaim({ ...claim, bookingId }, options),
    );
    discardDraft();
    navigation.dispatch(StackActions.popTo('Guarantee', { bookingId }));
    await forgetDocuments(claim.pictureIds);
  });

  const footer = (
    <>
      <ErrorNotice error={file.error ?? error} />
      <Button label={t('guarantee.form.send')} busy={file.busy} onPress={handleSubmit(file.run)} />
    </>
  );
  return (
    <Screen title={t('guarantee.form.title')} subtitle={carName(booking)} footer={footer}>
      <Text variant="title">{t('guarantee.form.lead')}</Text>
      <FormField
        control={control}
        name="description"
        label={t('guarantee.form.description')}
        multiline
      />
      <PickField
        icon={ClipboardCheck}
        label={t('common.optional', { label: t('guarantee.form.point') })}
        hint={point.value ? undefined : t('guarantee.form.pointHint')}
        value={search}
        onChangeText={setSearch}
        options={
          plain(search).length < 2
            ? []
            : points.filter(({ title, detail }) =>
                plain(`${title} ${detail}`).includes(plain(search)),
              )
        }
        describe={({ title, detail }) => ({ title, detail })}
        picked={points.find((other) => other.code === point.value) ?? null}
        onPick={(picked) => point.onChange(picked?.code ?? null)}
      />
      <ThumbnailRow
        pictures={photos.value.map((id, at) => ({ id, uri: uris[at] }))}
        caption={t('guarantee.form.photo')}
        onRemove={(removed) => photos.onChange(photos.value.filter((id) => id !== removed))}
      />
      {room > 0 && (
        <Button
          kind="secondary"
          icon={Camera}
          label={t('inspection.takePhoto')}
          onPress={() => take('camera', 1)}
        />
      )}
      {room > 0 && (
        <Button
          kind="secondary"
          icon={Images}
          label={t('inspection.choosePhoto')}
          onPress={() => take('library', room)}
        />
      )}
    </Screen>
  );
}
