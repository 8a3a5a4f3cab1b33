import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { keptOffline, useAccount, useCommand, useService } from '../../data';
import { shareCsv } from '../../platform/share-file';
import {
  Awaiting,
  Button,
  Card,
  dotted,
  EmptyState,
  ErrorNotice,
  Ledger,
  OfflineNotice,
  Row,
  Rows,
  Screen,
  Section,
  Text,
  useWords,
} from '../../ui';
import { MonthChart } from './MonthChart';

export function EarningsScreen(): ReactNode {
  const { t, format } = useWords();
  const { api } = useAccount();
  const navigation = useNavigation();
  const testPayments = useService()?.testPayments;
  // Under the key of the lists of bookings, so that news of any booking fetches these again.
  const totals = useQuery({
    ...keptOffline,
    queryKey: ['bookings', 'earnings'],
    queryFn: () => api.getEarnings({}),
  });
  const paid = useInfiniteQuery({
    ...keptOffline,
    queryKey: ['bookings', 'paid'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) => api.listPaidJobs({ cursor: pageParam }),
    getNextPageParam: (page) => page.nextCursor,
  });
  const exporting = useCommand(async () =>
    shareCsv((await api.exportAccounts({})).csv, 'vigie-factures.csv'),
  );

  const header = {
    large: true,
    title: t('earnings.title'),
    onRefresh: () => Promise.all([totals.refetch(), paid.refetch()]),
  };
  const jobs = paid.data?.pages.flatMap((page) => page.jobs);
  if (!totals.data || !jobs?.length) {
    return (
      <Screen {...header}>
        {totals.data && jobs ? (
          <EmptyState icon={Wallet} title={t('earnings.empty')} text={t('earnings.emptyText')} />
        ) : (
          <Awaiting request={totals.data ? paid : totals} />
        )}
      </Screen>
    );
  }

  const { owedCents, receivedCents, refundedCents, months } = totals.data;
  const lines = [
    [t('earnings.owed'), format.fee(owedCents)],
    [t('earnings.refunded'), format.fee(refundedCents)],
  ] as const;
  return (
    <Screen {...header} subtitle={testPayments ? t('common.noMoneyMoves') : undefined}>
      <OfflineNotice />
      <Card>
        <Ledger groups={[lines]} total={[t('earnings.received'), format.fee(receivedCents)]} />
      </Card>
      <Section title={t('earnings.byMonth')}>
        <MonthChart months={months} />
      </Section>
      <Section title={t('earnings.jobs')}>
        <Rows>
          {jobs.map((job) => (
            <Row
              key={job.id}
              title={job.car}
              detail={dotted(
                format.date(job.paidAt),
                t('booking.invoice', { number: job.invoiceNumber }),
                !job.received && t('earnings.jobOwed'),
                job.refundedCents > 0 &&
                  t('earnings.jobRefunded', { amount: format.fee(job.refundedCents) }),
              )}
              trailing={<Text strong>{format.fee(job.shareCents - job.refundedCents)}</Text>}
              onPress={() => navigation.navigate('Booking', { bookingId: job.bookingId })}
            />
          ))}
        </Rows>
        {paid.hasNextPage && (
          <Button kind="text" label={t('common.showMore')} onPress={() => paid.fetchNextPage()} />
        )}
      </Section>
      <ErrorNotice error={exporting.error} />
      <Button
        kind="secondary"
        icon={Download}
        label={t('earnings.export')}
        busy={exporting.busy}
        onPress={() => exporting.run(null)}
      />
    </Screen>
  );
}
