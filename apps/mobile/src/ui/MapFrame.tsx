import { radius } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapProps } from '../platform/map-types';
import { PinMap } from '../platform/PinMap';
import { useColors } from './theme';
import { useWords } from './words';

export { hasMap } from '../platform/PinMap';

export function MapFrame(props: Omit<MapProps, 'label' | 'colors'>): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  return (
    <View
      style={{
        height: 320,
        borderRadius: radius.card,
        overflow: 'hidden',
        backgroundColor: colors.fill,
      }}
    >
      <PinMap label={t('common.map')} colors={colors} {...props} />
    </View>
  );
}
