import { expect, test } from '../support/fixtures';
import { getButton, getField, openTab } from '../support/phone';
import { openProgress } from '../support/progress';

test('a goal from 70 kg to 60 kg shows 50% after a measurement of 65 kg', async ({
  openPhone,
  member,
}) => {
  const page = await openPhone(member);
  await openProgress(page, 'Goals');
  await getButton(page, 'Add goal').click();
  await getField(page, 'Start').fill('70');
  await getField(page, 'Target').fill('60');
  await getButton(page, 'Save').click();

  await openTab(page, 'Body');
  await getButton(page, 'Add measurement').click();
  await getField(page, 'Weight').fill('65');
  await getButton(page, 'Save').click();
  await openTab(page, 'Goals');

  await expect(getButton(page, /^Reach 60 kg/)).toContainText('50%');
});
