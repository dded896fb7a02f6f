import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addDays } from '@core/common/dates';
import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl, submitFields } from '@dev/testing/screenActions';

import { getToday } from '@/lib/clock';

const todayMeal = createChange('mealEntries', { id: 'meal', date: getToday() });
const yesterdayMeal = createChange('mealEntries', { date: addDays(getToday(), -1) });
const importedMeal = createChange('mealEntries', {
  id: 'foodApp:1',
  date: getToday(),
  source: 'import',
  provider: 'foodApp',
  externalId: '1',
});

const CATALOG_FOOD = {
  id: 1,
  name: 'Lentils',
  per100g: { kcal: 430, proteinG: 22, carbsG: 40, fatG: 12 },
  portions: [{ label: '1 cup', grams: 100 }],
};

function listEnergyElements() {
  return [
    ...screen.queryAllByText(/kcal|430/, { includeHiddenElements: true }),
    ...screen.queryAllByLabelText(/kcal|Calories/),
  ];
}

function listTodayMeals(runtime) {
  return runtime.session
    .getAccount()
    .records.visible.listInRange('mealEntries', { from: getToday(), to: getToday() });
}

describe('Food tab', () => {
  it("deletes an entry through the screen reader's action", async () => {
    const runtime = await renderApp({ url: '/food', changes: [todayMeal] });
    const row = await screen.findByRole('button', { name: /Lentil curry/ });

    await act(async () =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
    );

    expect(listTodayMeals(runtime)).toEqual([]);
  });

  it.each(['2025-02-30', '9999-01-01'])('opens today for the date parameter %s', async (date) => {
    await renderApp({ url: `/food?date=${date}`, changes: [todayMeal] });

    expect(await screen.findByText('Lentil curry')).toBeVisible();
  });

  it("copies yesterday's entries into an empty slot", async () => {
    const runtime = await renderApp({ url: '/food', changes: [yesterdayMeal] });

    await pressControl(/Copy yesterday's lunch/);

    expect(listTodayMeals(runtime)).toMatchObject([{ slot: 'lunch', kcal: 430 }]);
  });

  it('hides an imported entry', async () => {
    const runtime = await renderApp({ url: '/food', changes: [importedMeal] });

    await pressControl(/Lentil curry/);
    await pressControl('Hide');

    expect(listTodayMeals(runtime)).toMatchObject([{ isHidden: true }]);
  });
});

describe('Add food', () => {
  it("offers the foods of other slots below the slot's own", async () => {
    const dinner = createChange('mealEntries', { date: getToday(), slot: 'dinner', name: 'Stew' });
    await renderApp({ url: '/add-food?slot=dinner', changes: [todayMeal, yesterdayMeal, dinner] });

    const titles = await screen.findAllByText(/^(Stew|Lentil curry)$/);

    expect(titles.map(({ props }) => props.children)).toEqual(['Stew', 'Lentil curry']);
  });

  it('asks before discarding a photo that was picked before the form opened', async () => {
    const { services } = await renderApp({ url: '/log-meal?photoUrl=local:new.jpg' });
    const confirmAction = jest.spyOn(services.systemUi, 'confirmAction').mockResolvedValue(false);

    await pressControl('Close');

    expect(confirmAction).toHaveBeenCalledTimes(1);
  });

  it('searches the catalog on Retry when the server is reachable again', async () => {
    const responses = { 'GET /foods': { items: [CATALOG_FOOD] } };
    const account = (await renderApp({ url: '/add-food', responses })).session.getAccount();
    jest
      .spyOn(account, 'refresh')
      .mockImplementation(async () => account.connection.setState({ isOnline: true }));
    act(() => account.connection.setState({ isOnline: false }));
    fireEvent.changeText(await screen.findByLabelText('Search foods'), 'lentil');

    await pressControl('Retry');

    expect(await screen.findByText('Lentils')).toBeVisible();
  });

  it('removes the latest addition on Undo', async () => {
    const runtime = await renderApp({ url: '/add-food', changes: [todayMeal] });
    await pressControl(/Lentil curry/, 'checkbox');

    await pressControl('Undo');

    expect(listTodayMeals(runtime)).toMatchObject([{ id: 'meal' }]);
  });
});

describe('Copy a day', () => {
  const dinner = createChange('mealEntries', {
    date: yesterdayMeal.record.date,
    slot: 'dinner',
    name: 'Stew',
  });

  it.each([
    [/The whole day/, ['dinner', 'lunch']],
    [/Stew/, ['dinner']],
  ])('copies %s into the same slots', async (optionName, expectedSlots) => {
    const runtime = await renderApp({ url: '/copy-meals', changes: [yesterdayMeal, dinner] });

    await pressControl(optionName, 'checkbox');
    await pressControl(/^Copy \d food/);

    expect(
      listTodayMeals(runtime)
        .map(({ slot }) => slot)
        .sort(),
    ).toEqual(expectedSlots);
  });
});

describe('Edit food', () => {
  it('scales the unedited nutrients with the portion', async () => {
    const runtime = await renderApp({ url: '/edit-meal?entryId=meal', changes: [todayMeal] });

    await submitFields({ Fat: '5', Portion: '2 bowls' });

    expect(listTodayMeals(runtime)).toMatchObject([{ kcal: 860, proteinG: 44, fatG: 5 }]);
  });

  it('refuses an imported entry', async () => {
    await renderApp({ url: '/edit-meal?entryId=foodApp:1', changes: [importedMeal] });

    expect(await screen.findByText("Imported entries can't be edited.")).toBeVisible();
  });
});

describe('with calories hidden', () => {
  const user = { areCaloriesHidden: true };

  it.each(['/today', '/food', '/add-food', '/copy-meals', '/edit-meal?entryId=meal'])(
    '%s shows no energy',
    async (url) => {
      await renderApp({
        url,
        user,
        changes: [todayMeal, yesterdayMeal, createChange('nutritionTargets')],
      });
      await screen.findAllByText(/protein/i, { includeHiddenElements: true });

      expect(listEnergyElements()).toHaveLength(0);
    },
  );

  it('the sheet of an imported entry shows no energy', async () => {
    await renderApp({ url: '/food', user, changes: [importedMeal] });

    await pressControl(/Lentil curry/);

    expect(listEnergyElements()).toHaveLength(0);
  });

  it('search results show no energy', async () => {
    const responses = { 'GET /foods': { items: [CATALOG_FOOD] } };
    const { session } = await renderApp({
      url: '/add-food',
      user,
      changes: [yesterdayMeal],
      responses,
    });
    act(() => session.getAccount().connection.setState({ isOnline: true }));

    fireEvent.changeText(await screen.findByLabelText('Search foods'), 'lentil');
    await screen.findByText('Lentils');

    expect(listEnergyElements()).toHaveLength(0);
  });

  it('the refusal of a serving above the energy limit shows no energy', async () => {
    const responses = { 'GET /foods/1': CATALOG_FOOD };
    await renderApp({ url: '/add-serving?foodId=1&slot=lunch', user, responses });

    fireEvent.changeText(await screen.findByLabelText('Amount'), '20');
    await pressControl('Add to lunch');
    await screen.findByText(/more than one entry can hold/);

    expect(listEnergyElements()).toHaveLength(0);
  });

  it('estimates the energy of a manual entry', async () => {
    const runtime = await renderApp({ url: '/log-meal', user });

    await submitFields({ Name: 'Toast', Protein: '5', Carbs: '20' });

    expect(listTodayMeals(runtime)).toMatchObject([{ name: 'Toast', kcal: 100 }]);
  });

  it('scales the stored energy with the portion', async () => {
    const runtime = await renderApp({ url: '/edit-meal?entryId=meal', user, changes: [todayMeal] });

    await submitFields({ Portion: '2 bowls' });

    expect(listTodayMeals(runtime)).toMatchObject([{ kcal: 860 }]);
  });
});
