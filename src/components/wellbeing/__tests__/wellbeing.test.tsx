import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { addDays } from '@core/common/dates';
import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenActions';

import { getToday } from '@/lib/clock';

const COACH_FIELDS = { coachId: '00000000-0000-4000-8000-000000000009', coachName: 'Dana Reyes' };

async function openScreen(url, options) {
  const { session } = await renderApp(options);
  await screen.findByRole('tab', { name: 'Today' });
  await act(async () => router.push(url));
  return session.getAccount();
}

describe('Intake', () => {
  it('saves her answers', async () => {
    const { records } = await openScreen('/edit-intake');

    await pressControl('New to training', 'radio');
    await pressControl('Tue', 'checkbox');
    await pressControl('Save');

    expect(records.visible.list('intakes')).toMatchObject([
      { experience: 'beginner', availableWeekdays: [2], lifeStage: null },
    ]);
  });

  it('removes a pregnancy in one tap', async () => {
    const changes = [createChange('intakes', { lifeStage: 'pregnant' })];
    const { records } = await openScreen('/edit-intake', { changes });

    await pressControl('Clear stage');

    expect(records.visible.list('intakes')).toMatchObject([{ lifeStage: null }]);
  });
});

describe('Pause', () => {
  it('is reported as cancelled before its first day', async () => {
    const changes = [createChange('pauses', { startDate: addDays(getToday(), 7) })];
    await openScreen('/pause', { changes });

    await pressControl('Cancel pause');

    expect(await screen.findByText('Pause cancelled')).toBeOnTheScreen();
  });

  it('has no form for an unknown pauseId', async () => {
    await openScreen('/edit-pause?pauseId=unknown');

    expect(screen.getByText("We can't find that page")).toBeVisible();
  });

  it('ends yesterday when she resumes', async () => {
    const { records } = await openScreen('/pause', { changes: [createChange('pauses')] });

    await pressControl('Resume today');

    expect(records.visible.list('pauses')).toMatchObject([{ endDate: addDays(getToday(), -1) }]);
  });
});

describe('Cycle log', () => {
  it('is absent from Today until she enables it', async () => {
    await renderApp({ user: COACH_FIELDS });

    await screen.findByText('Weekly check-in');

    expect(screen.queryByText('Cycle log')).toBeNull();
  });

  it('stops being shared when she disables it', async () => {
    const user = { ...COACH_FIELDS, isCycleLogEnabled: true, isCycleSharedWithCoach: true };
    const { profile } = await openScreen('/cycle', { user });

    await pressControl(/^Turn off cycle log/);

    expect(profile.getUser()).toMatchObject({
      isCycleLogEnabled: false,
      isCycleSharedWithCoach: false,
    });
  });

  it('cannot be shared offline', async () => {
    const user = { ...COACH_FIELDS, isCycleLogEnabled: true };
    const { connection } = await openScreen('/settings/coach-access', { user });
    act(() => connection.setState({ isOnline: true }));
    const sharingSwitch = screen.getByRole('switch', { name: 'Cycle log' });

    act(() => connection.setState({ isOnline: false }));

    expect(sharingSwitch).not.toBeOnTheScreen();
  });
});

describe('The switch for all photos', () => {
  const PHOTO_IDS = ['first', 'second'];

  async function turnSwitchOn(isConfirmed) {
    const responses = PHOTO_IDS.map((id) => [
      `PUT /progress-photos/${id}/sharing`,
      { photo: createChange('progressPhotos', { id, sharedWithCoach: true, version: 2 }).record },
    ]);
    const { connection, records, services } = await openScreen('/settings/coach-access', {
      user: COACH_FIELDS,
      changes: PHOTO_IDS.map((id) => createChange('progressPhotos', { id, version: 1 })),
      responses: Object.fromEntries(responses),
    });
    jest.spyOn(services.systemUi, 'confirmAction').mockResolvedValue(isConfirmed);
    act(() => connection.setState({ isOnline: true }));
    await pressControl('Progress photos', 'switch');
    return records.visible.list('progressPhotos').map(({ sharedWithCoach }) => sharedWithCoach);
  }

  it('shares every photo once she confirms', async () => {
    expect(await turnSwitchOn(true)).toEqual([true, true]);
  });

  it('shares no photo when she declines', async () => {
    expect(await turnSwitchOn(false)).toEqual([false, false]);
  });
});
