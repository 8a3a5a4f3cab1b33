import type { Booking } from '@vigie/api';
import { typedFields } from '@vigie/domain';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useAccount, useDraft, useMove } from '../../data';
import { ConfirmSheet, FormField, useDraftForm, useWords } from '../../ui';

const Form = v.object({ message: v.pipe(typedFields.note, v.nonEmpty('required')) });

export function DisputeSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactNode {
  const { t } = useWords();
  const dispute = useMove(useAccount().api.disputePrice);
  const { control, handleSubmit, discardDraft } = useDraftForm(
    useDraft(`dispute/${booking.id}`, { message: '' }),
    Form,
  );

  return (
    <ConfirmSheet
      title={t('booking.dispute.title')}
      text={t('booking.dispute.text')}
      action={t('booking.dispute.confirm')}
      command={dispute}
      onClose={onClose}
      onConfirm={handleSubmit(async ({ message }) => {
        if (!(await dispute.run({ bookingId: booking.id, message }))) return;
        discardDraft();
        onClose();
      })}
    >
      <FormField control={control} name="message" label={t('booking.dispute.message')} multiline />
    </ConfirmSheet>
  );
}
