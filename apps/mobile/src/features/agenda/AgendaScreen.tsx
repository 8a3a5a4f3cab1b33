import { useNavigation } from '@react-navigation/native';
import type { OwnProfile } from '@vigie/api';
import { addDays, LIMITS, startsOn, type LocalDay } from '@vigie/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import {
  carName,
  OWN_PROFILE_KEY,
  useAccount,
  useBookings,
  useCommand,
  useNow,
  useOwnProfile,
} from '../../data';
import {
  Awaiting,
  Badge,
  Button,
  Choice,
  dotted,
  EmptyState,
  ErrorNotice,
  OfflineNotice,
  Row,
  Rows,
  Screen,
  Section,
  useWords,
} from '../../ui';
import { DaySheet } from './DaySheet';

const DAYS_AT_A_TIME = 14;

export function AgendaScreen(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const query = useOwnProfile();
  const profile = query.data?.profile;
  return (
    <Screen large title={t('agenda.title')} onRefresh={query.refetch}>
      <OfflineNotice />
      {profile === undefined && <Awaiting request={query} />}
      {profile === null && (
        <EmptyState icon={Calendar} title={t('agenda.noProfile')}>
          <Button
            kind="text"
            label={t('jobs.apply')}
            onPress={() => navigation.navigate('Apply')}
          />
        </EmptyState>
      )}
      {profile && <Usual profile={profile} />}
      {profile && <Days profile={profile} />}
    </Screen>
  );
}

function Usual({ profile }: { profile: OwnProfile }): ReactNode {
  const { t } = useWords();
  const { api, queryClient } = useAccount();
  const navigation = useNavigation();
  const pause = useCommand(async (available: boolean) =>
    queryClient.setQueryData(OWN_PROFILE_KEY, { profile: await api.setAvailable({ available }) }),
  );
  return (
    <>
      <ErrorNotice error={pause.error} />
      <Rows>
        <Choice
          role="checkbox"
          label={t('agenda.available')}
          detail={t('agenda.availableText')}
          checked={profile.available}
          onPress={() => pause.run(!profile.available)}
        />
        <Row
          icon={CalendarRange}
          title={t('onboarding.steps.week.title')}
          detail={t('agenda.perWeek', { count: profile.weeklySlots.length })}
          onPress={() => navigation.navigate('EditProfile', { step: 'week' })}
        />
      </Rows>
    </>
  );
}

const Days = observer(function Days({ profile }: { profile: OwnProfile }): ReactNode {
  const { t, format } = useWords();
  const { timeZone } = profile.base;
  const today = format.localDay(useNow(), timeZone);
  const jobs = useBookings().open?.filter(({ opinion }) => !opinion) ?? [];
  const [count, setCount] = useState(DAYS_AT_A_TIME);
  const [openDay, setOpenDay] = useState<LocalDay | null>(null);

  function dayRow(day: LocalDay): ReactNode {
    const hours = dotted(...startsOn(day, profile).map(format.timeOfDay)) || t('agenda.none');
    const booked = jobs.filter(({ slot }) => format.localDay(slot.start, timeZone) === day);
    const lines = booked.map((job) =>
      dotted(format.time(job.slot.start, timeZone), carName(job), job.place.label),
    );
    const isOff = profile.exceptions[day]?.off;
    return (
      <Row
        key={day}
        title={format.day(day, 'UTC')}
        detail={[...(isOff ? [] : [hours]), ...lines].join('\n')}
        trailing={isOff ? <Badge label={t('agenda.off')} /> : undefined}
        onPress={() => setOpenDay(day)}
      />
    );
  }

  return (
    <Section title={t('agenda.days')}>
      <Rows>{Array.from({ length: count }, (_, ahead) => dayRow(addDays(today, ahead)))}</Rows>
      {count < LIMITS.slotHorizonDays && (
        <Button
          kind="text"
          label={t('common.showMore')}
          onPress={() => setCount(Math.min(count + DAYS_AT_A_TIME, LIMITS.slotHorizonDays))}
        />
      )}
      {openDay && <DaySheet day={openDay} profile={profile} onClose={() => setOpenDay(null)} />}
    </Section>
  );
});
