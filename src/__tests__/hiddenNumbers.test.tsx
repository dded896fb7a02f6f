import {
  listRoutes,
  SAMPLE_CHANGES,
  SAMPLE_KCAL,
  SAMPLE_RESPONSES,
  SAMPLE_WEIGHT_KG,
} from '@dev/testing/appRoutes';
import { renderApp } from '@dev/testing/renderApp';
import { listReadableText } from '@dev/testing/renderedTree';

import { formatNumber } from '@/lib/formatNumber';

const FIGURES = [...Object.values(SAMPLE_KCAL), ...Object.values(SAMPLE_WEIGHT_KG)].flatMap(
  (value) => [String(value), formatNumber(value)],
);
const PROGRESS_SECTIONS = ['body', 'photos', 'badges'].map((section) => ({
  file: `progress ${section}`,
  url: `/progress?section=${section}`,
}));

async function listTextWithFigures(url, user) {
  await renderApp({ url, user, changes: SAMPLE_CHANGES, responses: SAMPLE_RESPONSES });
  return listReadableText().filter((text) => FIGURES.some((figure) => text.includes(figure)));
}

describe('with calories and weight hidden', () => {
  it.each([...listRoutes('(member)', '(common)'), ...PROGRESS_SECTIONS])(
    '$file has no such figure',
    async ({ url }) => {
      expect(
        await listTextWithFigures(url, { areCaloriesHidden: true, isWeightHidden: true }),
      ).toEqual([]);
    },
  );
});

describe('with nothing hidden', () => {
  it.each([
    '/today',
    '/add-serving?foodId=1',
    '/progress?section=body',
    '/edit-goal?goalId=goal',
    '/settings/hidden-imports',
  ])('%s has such figures', async (url) => {
    expect(await listTextWithFigures(url, {})).not.toEqual([]);
  });
});
