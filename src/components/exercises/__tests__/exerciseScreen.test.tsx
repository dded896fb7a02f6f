import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createExercise } from '@dev/testing/exerciseFixtures';
import { renderApp } from '@dev/testing/renderApp';

async function openExercise(options = {}) {
  await renderApp({ responses: { 'GET /exercises': { items: [createExercise()] } }, ...options });
  await act(async () => router.push('/exercise/back-squat'));
  return (await screen.findByTestId('video-view')).props.player;
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

describe('Exercise screen', () => {
  it("loops the clip without interrupting other apps' audio", async () => {
    expect(await openExercise()).toMatchObject({
      playing: true,
      loop: true,
      muted: true,
      audioMixingMode: 'mixWithOthers',
    });
  });

  it('shows a spinner while the clip loads', async () => {
    const player = await openExercise();

    act(() => player.setStatus('loading'));

    expect(screen.getByLabelText('Loading video')).toBeVisible();
  });

  it('pauses the clip on request', async () => {
    const player = await openExercise();

    await pressButton('Pause video');

    expect(player.playing).toBe(false);
  });

  it('pauses the clip when the screen loses focus', async () => {
    const player = await openExercise();

    await act(async () => router.push('/exercise/unknown'));

    expect(player.playing).toBe(false);
  });

  it('enters full screen on request', async () => {
    const player = await openExercise();

    await pressButton('Full screen');

    expect(player.isFullscreen).toBe(true);
  });

  it('loads the clip again on Retry', async () => {
    const failedPlayer = await openExercise();
    act(() => failedPlayer.setStatus('error'));

    await pressButton('Retry');

    expect(screen.getByTestId('video-view').props.player.status).toBe('readyToPlay');
  });

  it.each([
    ['member', 1],
    ['coach', 0],
  ])('shows a %s %i links to the history', async (role, expectedCount) => {
    await openExercise({ user: { role } });

    expect(screen.queryAllByText('Your history')).toHaveLength(expectedCount);
  });
});
