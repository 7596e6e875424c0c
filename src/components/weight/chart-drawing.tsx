import { memo } from 'react';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import type { WeightChart } from '@/domain/chart/weight-chart';
import { fontFamilies } from '@/ui/theme';
import { useColors } from '@/ui/use-theme';

/** Memoised, so that moving a finger over the chart redraws only the cursor. */
export const ChartDrawing = memo(function ChartDrawing({
  chart,
}: Readonly<{ chart: WeightChart }>) {
  const colors = useColors();
  const { timeAxis, weightAxis, markers, top, bottom, height } = chart;
  const tickProps = {
    fill: colors.softText,
    fontFamily: fontFamilies.regular,
    fontSize: 12,
  };
  return (
    <G>
      <Path
        d={weightAxis.ticks
          .map(({ y }) => `M${timeAxis.left} ${y}H${timeAxis.right}`)
          .join('')}
        stroke={colors.mutedSurface}
      />
      {weightAxis.ticks.map(({ y, label }) => (
        <SvgText key={label} {...tickProps} x={0} y={y + 4}>
          {label}
        </SvgText>
      ))}
      {timeAxis.ticks.map(({ x, label }) => (
        <SvgText
          key={x}
          {...tickProps}
          x={x}
          y={height - 5}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      ))}
      <Path d={chart.areaPath} fill={colors.brand} fillOpacity={0.1} />
      {markers.map(({ x, label }) => (
        <G key={x}>
          <Path
            d={`M${x} ${top - 5}V${bottom}`}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeDasharray="3 4"
          />
          {label && (
            <SvgText
              x={label.x}
              y={label.y}
              fill={colors.accent}
              fontFamily={fontFamilies.bold}
              fontSize={12}
              textAnchor="middle"
            >
              {label.text}
            </SvgText>
          )}
        </G>
      ))}
      <Path
        d={chart.linePath}
        fill="none"
        stroke={colors.brand}
        strokeWidth={2.25}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {chart.dots.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={5}
          fill={colors.brand}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </G>
  );
});
