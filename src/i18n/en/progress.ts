export const progress = {
  chart: {
    goal: 'Goal %{value}',
    empty: 'Nothing logged in this range',
    emptySummary: '%{label} chart. Nothing logged in this range.',
    summary: {
      one: '%{label} chart. One entry: %{lastValue} on %{lastDate}.',
      other:
        '%{label} chart. %{count} entries, from %{firstValue} on %{firstDate} to %{lastValue} on %{lastDate}. Lowest %{min}, highest %{max}.',
    },
    summaryWithGoal: '%{summary} Goal %{value}.',
    timeRange: 'Time range',
    periods: {
      month: { abbreviation: '1M', name: '1 month' },
      quarter: { abbreviation: '3M', name: '3 months' },
      halfYear: { abbreviation: '6M', name: '6 months' },
      year: { abbreviation: '1Y', name: '1 year' },
      all: { abbreviation: 'All', name: 'All time' },
    },
  },
};
