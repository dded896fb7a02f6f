import { Fragment, type ReactNode } from 'react';
import { Line, Text as SvgText, type TextProps } from 'react-native-svg';

import { CHART_HEIGHT, type ChartLayout } from '@/lib/charts/chartLayout';
import { FONTS, usePalette } from '@/theme';

function AxisLabel(textProps: TextProps): ReactNode {
  return (
    <SvgText
      fontFamily={FONTS.title}

      fill={usePalette().text.tertiary}
      {...textProps}
    />
  );
}

export function ChartAxes({ layout }: { layout: ChartLayout }): ReactNode {
  const palette = usePalette();
  const { plot, valueTicks, dateTicks, labelFontSize } = layout;
  return (
    <>
      {valueTicks.map(({ position, label }) => (
        <Fragment key={position}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={position}
            y2={position}
            stroke={palette.border}
          />
          <AxisLabel fontSize={labelFontSize} x={0} y={position + 4}>
            {label}
          </AxisLabel>
        </Fragment>
      ))}
      {dateTicks.map(({ position, label }) => (
        <AxisLabel
          key={position}
          fontSize={labelFontSize}
          x={position}
          y={CHART_HEIGHT - 6}
          textAnchor="middle"
        >
          {label}
        </AxisLabel>
      ))}
    </>
  );
}

interface GoalLineProps {
  layout: ChartLayout;
  value: number;
  label: string;
  labelAnchor: 'start' | 'end';
}

export function GoalLine({
  layout: { plot, getY, labelFontSize },
  value,
  label,
  labelAnchor,
}: GoalLineProps): ReactNode {
  const color = usePalette().text.secondary;
  const y = getY(value);
  return (
    <>
      <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={color} strokeDasharray={[4, 4]} />
      <AxisLabel
        fontSize={labelFontSize}
        x={labelAnchor === 'end' ? plot.right : plot.left}
        y={y - 6}
        textAnchor={labelAnchor}
        fill={color}
      >
        {label}
      </AxisLabel>
    </>
  );
}
