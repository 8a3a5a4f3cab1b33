import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Checkpoint } from '@vigie/domain';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { listContent, ListGap } from '../../ui';
import { PointCard } from './PointCard';
import { useWorkbench } from './workbench';

export const PointList = observer(function PointList(): ReactNode {
  const { inspection, cursor } = useWorkbench();
  const list = useRef<FlashListRef<Checkpoint>>(null);
  const points = cursor.only ?? inspection.checklist;
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (!loaded) return undefined;
    const show = (): void => {
      const index = points.findIndex(({ code }) => code === cursor.code);
      // Unanimated, the list stops short of a far row whose height it has only estimated.
      if (index >= 0)
        void list.current?.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
    };
    show();
    return reaction(() => cursor.target, show);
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
