import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addDays } from '@core/common/dates';
import { createChange, TEST_DATE } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';

import { t } from '@/i18n';

const MEALS = [
  createChange('mealEntries', { name: 'Paella', date: addDays(TEST_DATE, -1) }),
  ...Array.from({ length: 150 }, () => createChange('mealEntries', { name: 'Porridge' })),
];

describe('Add food', () => {
  beforeEach(async () => {
    await renderApp({ url: '/add-food?slot=lunch', changes: MEALS });
  });

  it('suggests the foods of the latest 150 entries, whatever their age', async () => {
    expect(await screen.findByText('Porridge')).toBeVisible();
    expect(screen.queryByText('Paella')).toBeNull();
  });

  it('searches the earlier entries too', async () => {
    const searchInput = await screen.findByLabelText(t('food.add.search'));

    await act(async () => fireEvent.changeText(searchInput, 'pae'));

    expect(screen.getByText('Paella')).toBeVisible();
  });
});
