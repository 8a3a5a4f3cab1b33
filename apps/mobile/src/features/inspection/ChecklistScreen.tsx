import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Booking } from '@vigie/api';
import { checklistWording } from '@vigie/i18n/checklist';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { carName, useBooking, useCan, useDeviceWrite, useDraft } from '../../data';
import {
  AwaitingScreen,
  Button,
  dotted,
  ErrorNotice,
  Inline,
  Notice,
  Screen,
  Stack,
  useWords,
} from '../../ui';
import { Cursor } from './cursor';
import { EditSheet } from './EditSheet';
import { useInspection } from './inspection';
import { PointList } from './PointList';
import { SectionRings, SyncLine } from './Progress';
import { WorkbenchContext } from './workbench';

export const ChecklistScreen = observer(function ChecklistScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const { t } = useWords();
  const { booking, query } = useBooking(route.params.bookingId);
  return booking ? (
    <Checklist booking={booking} />
  ) : (
    <AwaitingScreen title={t('inspection.title')} request={query} />
  );
});

const Checklist = observer(function Checklist({ booking }: { booking: Booking }): ReactNode {
  const { t, language } = useWords();
  const navigation = useNavigation();
  const inspection = useInspection(booking);
  const { bookingId, fieldwork, missing, checklist } = inspection;
  const place = useDraft<string | null>(`place/${bookingId}`, null);
  const [cursor] = useState(() => new Cursor(place));
  const readOnly = !useCan(booking)('submitReport');
  const { write, error, report } = useDeviceWrite();
  const workbench = useMemo(
    () => ({
      inspection,
      cursor,
      readOnly,
      write,
      report,
      wording: checklistWording(language, inspection.car),
    }),
    [inspection, cursor, readOnly, write, report, language],
  );
  const pulled = useQuery({
    queryKey: ['answers', bookingId],
    queryFn: () => fieldwork.pull(bookingId).then(() => null),
    enabled: !readOnly,
  });

  // On a first visit, the place to start depends on what other devices have answered.
  const settled = pulled.fetchStatus !== 'fetching' || pulled.failureCount > 0;
  useEffect(() => {
    if (settled && cursor.code === null) write(() => cursor.goTo(inspection.nextMissing()?.code));
  }, [settled, cursor, inspection, write]);

  const finish = (): void => {
    const [first] = missing;
    if (first) write(() => cursor.insistOn(first.code));
    else navigation.navigate('Opinion', { bookingId });
  };
  const footer = readOnly ? (
    <Notice text={t('inspection.closed')} />
  ) : (
    <>
      <ErrorNotice error={error} />
      {cursor.insisting && missing.length > 0 && (
        <Notice tone="defect" text={t('inspection.missing', { count: missing.length })} />
      )}
      <Inline gap="s">
        {missing.length > 0 && (
          <Button
            grow
            kind="secondary"
            icon={ArrowDown}
            label={t('inspection.next')}
            onPress={() =>
              write(() => cursor.goTo(inspection.nextMissing(cursor.code ?? undefined)?.code))
            }
          />
        )}
        <Button grow label={t('inspection.finish')} onPress={finish} />
      </Inline>
    </>
  );

  const category = checklist.find(({ code }) => code === cursor.code)?.category;
  return (
    <WorkbenchContext value={workbench}>
      <Screen
        list
        title={`${checklist.length - missing.length}/${checklist.length}`}
        subtitle={dotted(carName(booking), category && t(`inspection.categories.${category}`))}
        action={{
          icon: ListFilter,
          label: t(cursor.only ? 'inspection.showAll' : 'inspection.onlyMissing'),
          selected: cursor.only !== null,
          onPress: () => cursor.showOnly(cursor.only || missing.length === 0 ? null : missing),
        }}
        pinned={
          <Stack gap="none">
            <SectionRings />
            {!readOnly && <SyncLine />}
          </Stack>
        }
        footer={footer}
      >
        <PointList />
      </Screen>
      <EditSheet />
    </WorkbenchContext>
  );
});
