import type { NumberedLine } from '@vigie/i18n/checklist';
import { CAR_DIAGRAM, placePins } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { fontFamily, useColors, useWords } from '../../ui';

export function CarDiagram({ findings }: { findings: readonly NumberedLine[] }): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const { width, height, shapes, pinRadius } = CAR_DIAGRAM;
  return (
    <View
      role="img"
      accessible
      aria-label={t('report.diagram')}
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {shapes.map(({ path, fill }) => (
          <Path
            key={path}
            d={path}
            fill={fill ? colors[fill] : 'none'}
            stroke={colors.outline}
            strokeWidth={1.2}
            strokeLinejoin="round"
          />
        ))}
        {placePins(findings).map(({ x, y, number, result }) => (
          <G key={number} transform={`translate(${x} ${y})`}>
            <Circle r={pinRadius} fill={colors[result]} stroke={colors.surface} strokeWidth={2} />
            <SvgText
              dy={4.2}
              fontFamily={fontFamily}
              fontSize={12}
              fontWeight="700"
              textAnchor="middle"
              fill={colors.onSolid}
            >
              {number}
            </SvgText>
          </G>
        ))}
      </Svg>
    </View>
  );
}
