import { ApiError, type Booking } from '@vigie/api';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useAccount, useCommand } from '../../data';
import { serverAddress } from '../../platform/server-address';
import { sharePdf } from '../../platform/share-file';
import { Choice, ConfirmSheet, useWords } from '../../ui';

const POLL_MS = 500;
const MOST_POLLS = 240;

interface Props {
  booking: Booking;
  hasPapers: boolean;
  onClose: () => void;
}

export function ShareSheet({ booking, hasPapers, onClose }: Props): ReactNode {
  const { t, language } = useWords();
  const { api } = useAccount();
  const [withPapers, setWithPapers] = useState(false);
  const isOpen = useRef(true);
  useEffect(() => () => void (isOpen.current = false), []);

  const share = useCommand(async (edition: { withPapers: boolean }) => {
    for (let polls = 0; polls < MOST_POLLS; polls++) {
      const { url } = await api.getReportPdf({ ...edition, bookingId: booking.id, language });
      // Whoever has closed the sheet is not to be surprised by the system's a minute later.
      if (!isOpen.current) return;
      if (url) return sharePdf(serverAddress + url, `Vigie-${booking.reference}.pdf`).then(onClose);
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    }
    throw new ApiError('internal');
  });

  return (
    <ConfirmSheet
      title={t('report.share.action')}
      text={t('report.share.text')}
      action={t('report.share.confirm')}
      command={share}
      onConfirm={() => share.run({ withPapers })}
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
