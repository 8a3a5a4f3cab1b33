import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Notification } from '@vigie/api';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactNode } from 'react';
import { refetch, useAccount, useNow } from '../../data';
import {
  Awaiting,
  Badge,
  Button,
  EmptyState,
  Row,
  Rows,
  Screen,
  Stack,
  Text,
  useWords,
} from '../../ui';
import { useInbox } from './use-inbox';

export function ActivityScreen(): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const { notifications, query } = useInbox();
  const fresh = useMarkRead(notifications);

  return (
    <Screen large title={t('activity.title')} onRefresh={query.refetch}>
      {!notifications && <Awaiting request={query} />}
      {notifications?.length === 0 && (
        <EmptyState icon={Bell} title={t('activity.empty')} text={t('activity.emptyText')} />
      )}
      {notifications && notifications.length > 0 && (
        <Rows>
          {notifications.map(({ id, car, kind, otherParty, createdAt, bookingId }) => (
            <Row
              key={id}
              title={car}
              detail={t(`activity.${kind}`, { name: otherParty })}
              onPress={() => navigation.navigate('Booking', { bookingId })}
              trailing={
                <Stack gap="xs" align="flex-end">
                  <Text variant="footnote" color="muted">
                    {format.stamp(createdAt, now)}
                  </Text>
                  {fresh.includes(id) && <Badge tone="brand" label={t('activity.unread')} />}
                </Stack>
              }
            />
          ))}
        </Rows>
      )}
      {query.hasNextPage && (
        <Button kind="text" label={t('common.showMore')} onPress={() => query.fetchNextPage()} />
      )}
    </Screen>
  );
}

/** Marks as read what is on the screen. Answers with the ids that were new on this visit. */
function useMarkRead(notifications: Notification[] | undefined): string[] {
  const { api, queryClient } = useAccount();
  const isFocused = useIsFocused();
  const [fresh, setFresh] = useState<string[]>([]);
  const unreadIds = (notifications ?? []).flatMap(({ id, read }) => (read ? [] : id)).join();

  useEffect(() => {
    const unread = unreadIds.split(',');
    const [upToId] = unread;
    setFresh((known) => (isFocused ? [...known, ...unread] : []));
    if (!isFocused || !upToId) return;
    // If this fails they stay unread, and are marked at the next visit.
    api.markNotificationsRead({ upToId }).then(
      () => refetch(queryClient, ['notifications']),
      () => undefined,
    );
  }, [api, queryClient, isFocused, unreadIds]);
  return fresh;
}
