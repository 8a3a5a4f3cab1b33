import { space } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useColors } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
  align?: ViewStyle['alignItems'];
}

export function Stack({ gap = 'm', grow, align, style, ...rest }: Props): ReactNode {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

export function Inline({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  const row = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Stack align="center" style={[row, style]} {...rest} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().fill }} />;
}
