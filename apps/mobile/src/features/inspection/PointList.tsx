import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Checkpoint } from '@vigie/domain';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { listContent, ListGap } from '../../ui';
import { bringIntoView } from './bring-into-view';
import { PointCard } from './PointCard';
import { useWorkbench } from './workbench';

export const PointList = observer(function PointList(): ReactNode {
  const { inspection, cursor } = useWorkbench();
  const list = useRef<FlashListRef<Checkpoint>>(null);
  const points = cursor.only ?? inspection.checklist;
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (!loaded) return undefined;
    // One scroll at a time: two at once fight over the list's estimates.
    let scrolling = Promise.resolve();
    let stopped = false;
    const wantedIndex = (): number =>
      stopped ? -1 : points.findIndex(({ code }) => code === cursor.code);
    const stopWatching = reaction(
      () => cursor.target,
      () => {
        scrolling = scrolling.then(() =>
          list.current ? bringIntoView(list.current, wantedIndex) : undefined,
        );
      },
      { fireImmediately: true },
    );
    return () => {
      stopped = true;
      stopWatching();
    };
  }, [cursor, points, loaded]);

  return (
    <FlashList
      ref={list}
      data={points}
      keyExtractor={({ code }) => code}
      renderItem={renderPoint}
      ItemSeparatorComponent={ListGap}
      contentContainerStyle={listContent}
      onLoad={() => setLoaded(true)}
    />
  );
});

function renderPoint({ item }: { item: Checkpoint }): ReactElement {
  return <PointCard point={item} />;
}
