import type { Booking, CallOptions } from '@vigie/api';
import { chosen, typedFields, type EndReason } from '@vigie/domain';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useMove } from '../../data';
import { ConfirmSheet, FormChips, FormField, useTypedForm, useWords } from '../../ui';
import { useOtherParty } from './use-next-step';

interface Props<Reason> {
  booking: Booking;
  words: 'walkAway' | 'withdraw';
  reasons: readonly Reason[];
  send: (
    input: { bookingId: string; reason: Reason; note: string },
    options: CallOptions,
  ) => Promise<Booking>;
  onClose: () => void;
}

/** Ends a booking, with a reason for the other party. */
export function ReasonSheet<Reason extends EndReason>(props: Props<Reason>): ReactNode {
  const { booking, words, reasons, send, onClose } = props;
  const { t } = useWords();
  const end = useMove(send);
  const { control, handleSubmit } = useTypedForm(
    v.object({ reason: chosen(v.picklist<readonly EndReason[]>(reasons)), note: typedFields.note }),
    { reason: null, note: '' },
  );

  return (
    <ConfirmSheet
      destructive
      title={t(`booking.${words}.title`)}
      text={t(`booking.${words}.text`, { name: useOtherParty(booking).firstName })}
      action={t(`booking.${words}.confirm`)}
      command={end}
      onClose={onClose}
      onConfirm={handleSubmit(async ({ reason, note }) => {
        if (await end.run({ bookingId: booking.id, reason: reason as Reason, note })) onClose();
      })}
    >
      <FormChips
        control={control}
        name="reason"
        label={t('booking.reason')}
        options={reasons}
        labelOf={(reason: EndReason) => t(`booking.reasons.${reason}`)}
      />
      <FormField
        control={control}
        name="note"
        label={t('common.optional', { label: t('booking.reasonNote') })}
        multiline
      />
    </ConfirmSheet>
  );
}
