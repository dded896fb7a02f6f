import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';

const CLIENT = { coachId: '00000000-0000-4000-8000-000000000009', coachName: 'Dana Reyes' };

describe('Progress photos', () => {
  it('compares the latest date with a chosen one', async () => {
    const changes = ['2025-01-06', '2025-02-03', '2025-03-03'].map((date) =>
      createChange('progressPhotos', { date }),
    );
    await renderApp({ url: '/progress?section=photos', changes });
    fireEvent.press(await screen.findByRole('radio', { name: 'Compare' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Before, 6 Jan 2025' }));
    fireEvent.press(await screen.findByRole('radio', { name: '3 Feb 2025' }));

    expect(await screen.findByText('4 weeks apart')).toBeVisible();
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
    const deleteButton = await screen.findByRole('button', { name: 'Delete photo' });

    await act(async () => fireEvent.press(deleteButton));

    expect(screen.getByText(/Connect to delete it/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Share with Dana' })).toBeChecked();
  });
});
