import type { Booking } from '@vigie/api';
import { useState, type ReactNode } from 'react';
import { useAccount, useSharePdf } from '../../data';
import { Choice, ConfirmSheet, useWords } from '../../ui';

interface Props {
  booking: Booking;
  hasPapers: boolean;
  onClose: () => void;
}

export function ShareSheet({ booking, hasPapers, onClose }: Props): ReactNode {
  const { t, language } = useWords();
  const [withPapers, setWithPapers] = useState(false);
  const share = useSharePdf(useAccount().api.getReportPdf, () => `Vigie-${booking.reference}.pdf`);

  return (
    <ConfirmSheet
      title={t('report.share.action')}
      text={t('report.share.text')}
      action={t('report.share.confirm')}
      command={share}
      onConfirm={async () =>
        (await share.run({ bookingId: booking.id, language, withPapers })) && onClose()
      }
      onClose={onClose}
    >
      {hasPapers && (
        <Choice
          role="checkbox"
          label={t('report.share.withPapers')}
          checked={withPapers}
          onPress={() => !share.busy && setWithPapers(!withPapers)}
        />
      )}
    </ConfirmSheet>
  );
}
