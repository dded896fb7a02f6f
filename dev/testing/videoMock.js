// jest-expo has no mock for the native player of expo-video. A test reaches the player through the
// `player` prop of the view with the test id `video-view`, and drives it with `setStatus`.
jest.mock('expo-video', () => {
  const { EventEmitter } = require('node:events');
  const React = require('react');
  const { View } = require('react-native');

  function createPlayer(source) {
    const emitter = new EventEmitter();
    const player = {
      source,
      status: 'readyToPlay',
      playing: false,
      isFullscreen: false,
      play: () => void (player.playing = true),
      pause: () => void (player.playing = false),
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => void emitter.off(eventName, listener) };
      },
      setStatus(status) {
        player.status = status;
        emitter.emit('statusChange', { status });
      },
    };
    return player;
  }

  function useVideoPlayer(source, configurePlayer) {
    const [player] = React.useState(() => {
      const newPlayer = createPlayer(source);
      configurePlayer?.(newPlayer);
      return newPlayer;
    });
    return player;
  }

  function VideoView({ ref, ...props }) {
    React.useImperativeHandle(ref, () => ({
      enterFullscreen: async () => void (props.player.isFullscreen = true),
    }));
    return React.createElement(View, { testID: 'video-view', ...props });
  }

  return { useVideoPlayer, VideoView };
});
