import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useState } from 'react';

import { useServices } from '../useRuntime';

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  // Together these leave the audio of other apps playing at full volume.
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  // A loop never ends, so the default would prevent the screen from ever locking.
  player.keepScreenOnWhilePlaying = false;
}

function usePlayerStatus(player: VideoPlayer): VideoPlayerStatus {
  const [status, setStatus] = useState(player.status);
  useEffect(() => {
    const subscription = player.addListener('statusChange', (event) => setStatus(event.status));
    // A local file can become ready between the render and this subscription.
    setStatus(player.status);
    return () => subscription.remove();
  }, [player]);
  return status;
}

/** Loops `uri` without sound while its screen is focused and `isPaused` is false. */
export function useClipPlayer(
  uri: string,
  isPaused: boolean,
): { player: VideoPlayer; status: VideoPlayerStatus } {
  const { deviceEvents } = useServices();
  const player = useVideoPlayer(uri, configurePlayer);
  const status = usePlayerStatus(player);
  const shouldPlay = useIsFocused() && !isPaused;

  useEffect(() => {
    if (status !== 'readyToPlay') return;
    if (!shouldPlay) return void player.pause();
    player.play();
    // The system pauses the player in the background and does not resume it.
    const subscription = deviceEvents.addForegroundListener(() => player.play());
    return () => subscription.remove();
  }, [deviceEvents, player, shouldPlay, status]);

  return { player, status };
}
