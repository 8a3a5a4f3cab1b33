import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from './theme';

/** A car from the side, under a magnifying glass. */
export function CarPicture(): ReactNode {
  const colors = useColors();
  const line = {
    stroke: colors.ink,
    strokeWidth: 2.5,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  } as const;
  return (
    <Svg aria-hidden width="100%" height={150} viewBox="0 0 320 150">
      <Path d="M8 133h304" stroke={colors.fill} strokeWidth={5} strokeLinecap="round" />
      <G {...line}>
        <Path
          d="M27 113c-5-7-6-22 1-28 9-7 33-12 59-15 16-15 33-27 56-29 24-2 56-2 78 2 15 3 30 16 42 28 10 3 16 9 17 19 1 9 0 18-4 23z"
          fill={colors.surface}
        />
        <Path
          d="M101 72c13-12 26-21 44-23h19v23zM172 49c15 0 32 0 45 2 10 3 18 11 26 19l-71 2z"
          fill={colors.brandSoft}
        />
        <Path d="M168 78v30M148 83h10M28 92l19-5" fill="none" />
        {[78, 229].map((cx) => (
          <G key={cx}>
            <Circle cx={cx} cy={112} r={19} fill={colors.ink} />
            <Circle cx={cx} cy={112} r={9} fill={colors.surface} stroke="none" />
          </G>
        ))}
      </G>
      <Path d="M283 66l19 20" stroke={colors.brand} strokeWidth={9} strokeLinecap="round" />
      <Circle cx={260} cy={41} r={31} fill={colors.brand} stroke={colors.canvas} strokeWidth={4} />
      <Path d="M247 42l9 9 17-19" {...line} fill="none" stroke={colors.onSolid} strokeWidth={6} />
    </Svg>
  );
}
