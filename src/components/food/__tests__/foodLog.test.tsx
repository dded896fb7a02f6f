import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addDays } from '@core/common/dates';
import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';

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

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function submitFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
  await pressControl('Save');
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
  it('removes the latest addition on Undo', async () => {
    const runtime = await renderApp({ url: '/add-food', changes: [todayMeal] });
    await pressControl(/Lentil curry/, 'checkbox');

    await pressControl('Undo');

    expect(listTodayMeals(runtime)).toMatchObject([{ id: 'meal' }]);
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

      expect(screen.queryAllByText(/kcal|430/, { includeHiddenElements: true })).toHaveLength(0);
      expect(screen.queryAllByLabelText(/kcal|Calories/)).toHaveLength(0);
    },
  );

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
