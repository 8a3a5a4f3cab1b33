import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { SPECIALIST_SORTS, type SpecialistSort } from '@vigie/api';
import { LIMITS } from '@vigie/domain';
import List from 'lucide-react-native/icons/list';
import Map from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { carName, useAccount, type CarRequest } from '../../data';
import {
  AwaitingScreen,
  Button,
  EmptyState,
  hasMap,
  listContent,
  ListGap,
  Screen,
  Segmented,
  useWords,
} from '../../ui';
import { SpecialistMap } from './SpecialistMap';
import { SpecialistTile } from './SpecialistTile';

export function SpecialistsScreen({ request }: { request: CarRequest }): ReactNode {
  const { t, format } = useWords();
  const { api } = useAccount();
  const navigation = useNavigation();
  const [sort, setSort] = useState<SpecialistSort>('distance');
  const [onMap, setOnMap] = useState(false);
  const { lat, lng, commune } = request.place;

  const limit = onMap ? LIMITS.pageSize : undefined;
  const search = useInfiniteQuery({
    queryKey: ['specialists', lat, lng, sort, limit],
    initialPageParam: 0,
    queryFn: ({ pageParam }) => api.searchSpecialists({ lat, lng, sort, limit, offset: pageParam }),
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
  });
  const title = t('specialists.title');
  const pages = search.data?.pages;
  if (!pages) return <AwaitingScreen title={title} request={search} />;

  const count = pages[0]?.total ?? 0;
  if (count === 0) {
    const footer = (
      <>
        <Button
          label={t('specialists.changeLocation')}
          onPress={() => navigation.dispatch(StackActions.popTo('NewRequest'))}
        />
        <Button
          kind="text"
          label={t('common.retry')}
          busy={search.isFetching}
          onPress={() => search.refetch()}
        />
      </>
    );
    return (
      <Screen large title={title} footer={footer}>
        <EmptyState icon={MapPinOff} title={t('specialists.empty')} />
      </Screen>
    );
  }

  const sorts = (
    <Segmented
      label={t('specialists.sortBy')}
      options={SPECIALIST_SORTS}
      labelOf={(option) => t(`specialists.sort.${option}`)}
      value={sort}
      onChange={setSort}
    />
  );
  const subtitle = t('specialists.found', {
    count,
    place: format.atPlace(commune),
    car: carName(request),
  });
  const specialists = pages.flatMap((page) => page.specialists);
  const toggle = {
    icon: onMap ? List : Map,
    label: t(onMap ? 'specialists.showList' : 'specialists.showMap'),
    onPress: () => setOnMap(!onMap),
  };
  const header = { large: true, title, subtitle, action: hasMap ? toggle : undefined };
  if (onMap)
    return (
      <Screen {...header}>
        <SpecialistMap specialists={specialists} request={request} />
      </Screen>
    );

  return (
    <Screen {...header} list pinned={sorts}>
      <FlashList
        key={search.isPlaceholderData ? 'previous' : sort}
        data={specialists}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SpecialistTile specialist={item} request={request} />}
        ItemSeparatorComponent={ListGap}
        contentContainerStyle={listContent}
        onEndReached={() =>
          search.hasNextPage && void search.fetchNextPage({ cancelRefetch: false })
        }
      />
    </Screen>
  );
}
