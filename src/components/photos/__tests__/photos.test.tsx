import { screen } from 'expo-router/testing-library';

import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenActions';

const CLIENT = { coachId: '00000000-0000-4000-8000-000000000009', coachName: 'Dana Reyes' };

describe('Progress photos', () => {
  it('compares the latest date with a chosen one', async () => {
    const changes = ['2025-01-06', '2025-02-03', '2025-03-03'].map((date) =>
      createChange('progressPhotos', { date }),
    );
    await renderApp({ url: '/progress?section=photos', changes });
    await pressControl('Compare', 'radio');

    await pressControl('Before, 6 Jan 2025');
    await pressControl('3 Feb 2025', 'radio');

    expect(await screen.findByText('4 weeks apart')).toBeVisible();
  });

  it('compares the first and the latest date that have the pose', async () => {
    const changes = [
      createChange('progressPhotos', { date: '2025-01-06', pose: 'front' }),
      createChange('progressPhotos', { date: '2025-02-03', pose: 'front' }),
      createChange('progressPhotos', { date: '2025-03-03', pose: 'side' }),
    ];
    await renderApp({ url: '/progress?section=photos', changes });

    await pressControl('Compare', 'radio');

    expect(screen.getByRole('button', { name: 'After, 3 Feb 2025' })).toBeVisible();
  });

  it('disables sharing without a coach', async () => {
    await renderApp({
      url: '/photo/front',
      changes: [createChange('progressPhotos', { id: 'front' })],
    });

    expect(await screen.findByRole('switch', { name: 'Share with your coach' })).toBeDisabled();
  });

  it('keeps showing a shared photo when its deletion cannot reach the server', async () => {
    const changes = [createChange('progressPhotos', { id: 'front', sharedWithCoach: true })];
    await renderApp({ url: '/photo/front', user: CLIENT, changes });

    await pressControl('Delete photo');

    expect(screen.getByText(/Connect to delete it/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Share with Dana' })).toBeChecked();
  });
});
