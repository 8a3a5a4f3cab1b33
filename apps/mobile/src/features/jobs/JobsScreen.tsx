import type { Booking } from '@vigie/api';
import Wrench from 'lucide-react-native/icons/wrench';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBookings, useNow } from '../../data';
import {
  Awaiting,
  Button,
  EmptyState,
  OfflineNotice,
  Rows,
  Screen,
  Section,
  useWords,
} from '../../ui';
import { JobTile, PastJobRow } from './JobTile';
import { RequestTile } from './RequestTile';
import { Standing } from './Standing';

const GROUPS = ['requests', 'today', 'upcoming', 'negotiations'] as const;

export const JobsScreen = observer(function JobsScreen(): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const { open, ended, query, refresh, showMore } = useBookings();

  function groupOf({ status, slot, place, opinion }: Booking): (typeof GROUPS)[number] {
    if (status === 'requested') return 'requests';
    if (opinion) return 'negotiations';
    const isDue = format.daysAhead(slot.start, place.timeZone, now) <= 0;
    return isDue || status === 'in_progress' ? 'today' : 'upcoming';
  }
  const soonestFirst = [...(open ?? [])].sort((a, b) => a.slot.start.localeCompare(b.slot.start));
  const groups = GROUPS.map((group) => ({
    group,
    jobs: soonestFirst.filter((job) => groupOf(job) === group),
  }));

  return (
    <Screen large title={t('jobs.title')} onRefresh={refresh}>
      <OfflineNotice />
      <Standing />
      {!open && <Awaiting request={query} />}
      {open?.length === 0 && (
        <EmptyState icon={Wrench} title={t('jobs.empty')} text={t('jobs.emptyText')} />
      )}
      {groups
        .filter(({ jobs }) => jobs.length > 0)
        .map(({ group, jobs }) => (
          <Section key={group} title={t(`jobs.${group}`, { count: jobs.length })}>
            {jobs.map((job) =>
              group === 'requests' ? (
                <RequestTile key={job.id} booking={job} />
              ) : (
                <JobTile key={job.id} booking={job} />
              ),
            )}
          </Section>
        ))}
      {ended.length > 0 && (
        <Section title={t('jobs.past')}>
          <Rows>
            {ended.map((job) => (
              <PastJobRow key={job.id} booking={job} />
            ))}
          </Rows>
        </Section>
      )}
      {showMore && <Button kind="text" label={t('common.showMore')} onPress={showMore} />}
    </Screen>
  );
});
