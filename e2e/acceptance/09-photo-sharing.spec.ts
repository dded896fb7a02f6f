import { expect, test } from '../support/fixtures';
import { addProgressPhoto, expectImageLoaded } from '../support/media';
import { getButton, getText, openTab } from '../support/phone';
import { openProgress } from '../support/progress';

test('a coach sees a progress photo only while the member shares it', async ({
  openPhone,
  member,
  coach,
}) => {
  const memberPage = await openPhone(member);
  await openProgress(memberPage, 'Photos');
  await addProgressPhoto(memberPage, 'Front');
  await expect(getText(memberPage, 'Private')).toBeVisible();

  const coachPage = await openPhone(coach);
  await getButton(coachPage, /Maya Torres/).click();
  await openTab(coachPage, 'Photos');
  await expect(getText(coachPage, 'No shared photos')).toBeVisible();

  await getButton(memberPage, /^Front photo/).click();
  const sharingSwitch = memberPage.getByRole('switch', { name: 'Share with Dana' });
  await sharingSwitch.click();
  await expect(sharingSwitch).toBeChecked();
  await expectImageLoaded(coachPage, /^Front photo/);

  await sharingSwitch.click();
  await expect(getText(coachPage, 'No shared photos')).toBeVisible();
});
