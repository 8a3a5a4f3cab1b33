import { contract, type Booking } from '@vigie/api';
import { space } from '@vigie/tokens';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { useAccount, useDeviceWrite, useDraft } from '../../data';
import {
  ConfirmSheet,
  Field,
  FormField,
  Inline,
  Touchable,
  useColors,
  useDraftForm,
  useIssueWording,
  useWords,
} from '../../ui';

const { rating, comment } = contract.leaveReview.input.entries;
const Form = v.object({ rating, comment });

export function ReviewSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const { outbox } = useAccount().fieldwork;
  const { write, error } = useDeviceWrite();
  const { control, handleSubmit, discardDraft } = useDraftForm(
    useDraft(`review/${booking.id}`, { rating: 0, comment: '' }),
    Form,
  );
  const { field, fieldState } = useController({ control, name: 'rating' });

  const send = handleSubmit((review) => {
    if (!write(() => outbox.add({ kind: 'review', bookingId: booking.id, review }))) return;
    discardDraft();
    onClose();
  });
  return (
    <ConfirmSheet
      title={t('review.title', { name: booking.specialist.firstName })}
      text={t('review.text')}
      action={t('review.send')}
      command={{ busy: false, error }}
      onConfirm={send}
      onClose={onClose}
    >
      <Field label={t('review.rating')} error={useIssueWording()(fieldState.error?.message)}>
        <Inline role="radiogroup" aria-label={t('review.rating')} gap="none">
          {[1, 2, 3, 4, 5].map((count) => (
            <Touchable
              key={count}
              role="radio"
              aria-label={t('review.stars', { count })}
              aria-checked={count === field.value}
              onPress={() => field.onChange(count)}
              style={{ padding: space.s }}
            >
              <Star
                size={32}
                color={count <= field.value ? colors.brand : colors.outline}
                fill={count <= field.value ? colors.brand : 'none'}
              />
            </Touchable>
          ))}
        </Inline>
      </Field>
      <FormField
        control={control}
        name="comment"
        label={t('common.optional', { label: t('review.comment') })}
        multiline
      />
    </ConfirmSheet>
  );
}
