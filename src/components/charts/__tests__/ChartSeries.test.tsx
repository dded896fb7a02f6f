import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { createChartLayout } from '@/lib/charts/chartLayout';

import { ChartSeries } from '../ChartSeries';

describe('ChartSeries', () => {
  it('ends the trend before the incomplete date', () => {
    const points = [
      { date: '2025-01-01', value: 8000 },
      { date: '2025-01-02', value: 8000 },
      { date: '2025-01-03', value: 0 },
    ];
    const layout = createChartLayout([0, 8000], { from: '2025-01-01', to: '2025-01-03' }, 334);

    render(
      <ChartSeries
        layout={layout}
        points={points}
        tone="body"
        hasTrend
        incompleteDate="2025-01-03"
      />,
    );

    const trendLine = screen.UNSAFE_getAllByType(Path).at(-1);
    expect(trendLine.props.d).toMatch(/^M[\d.]+ 18\.0L[\d.]+ 18\.0$/);
  });
});
