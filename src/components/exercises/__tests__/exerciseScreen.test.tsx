import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createExercise } from '@dev/testing/exerciseFixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenActions';

async function openExercise(options = {}) {
  const responses = { 'GET /exercises': { items: [createExercise()] } };
  const { session } = await renderApp({ responses, ...options });
  await act(async () => router.push('/exercise/back-squat'));
  const { player } = (await screen.findByTestId('video-view')).props;
  return { player, connection: session.getAccount().connection };
}

describe('Exercise screen', () => {
  it("loops the clip without interrupting other apps' audio", async () => {
    const { player } = await openExercise();

    expect(player).toMatchObject({
      playing: true,
      loop: true,
      muted: true,
      audioMixingMode: 'mixWithOthers',
    });
  });

  it('shows a spinner while the clip loads', async () => {
    const { player } = await openExercise();

    act(() => player.setStatus('loading'));

    expect(screen.getByLabelText('Loading video')).toBeVisible();
  });

  it('pauses the clip on request', async () => {
    const { player } = await openExercise();

    await pressControl('Pause video');

    expect(player.playing).toBe(false);
  });

  it('pauses the clip when the screen loses focus', async () => {
    const { player } = await openExercise();

    await act(async () => router.push('/exercise/unknown'));

    expect(player.playing).toBe(false);
  });

  it('enters full screen on request', async () => {
    const { player } = await openExercise();

    await pressControl('Full screen');

    expect(player.isFullscreen).toBe(true);
  });

  it('loads the clip again on Retry', async () => {
    const { player: failedPlayer } = await openExercise();
    act(() => failedPlayer.setStatus('error'));

    await pressControl('Retry');

    expect(screen.getByTestId('video-view').props.player.status).toBe('readyToPlay');
  });

  it('loads the clip again when the connection returns', async () => {
    const { player: failedPlayer, connection } = await openExercise();
    act(() => connection.setState({ isOnline: false }));
    act(() => failedPlayer.setStatus('error'));

    await act(async () => connection.setState({ isOnline: true }));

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
