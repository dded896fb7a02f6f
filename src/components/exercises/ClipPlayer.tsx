import { VideoView } from 'expo-video';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClipPlayer } from '@/hooks/exercises/useClipPlayer';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { SPACING } from '@/theme';

import { IconButton } from '../IconButton';
import { ClipError, ClipSpinner } from './ClipOverlays';

interface ClipPlayerProps {
  uri: string;
  exerciseName: string;
  /** When set, the parent controls playback and the player omits its buttons. */
  isPaused?: boolean;
  onRetry: () => void;
}

export function ClipPlayer({ uri, exerciseName, isPaused, onRetry }: ClipPlayerProps): ReactNode {
  const viewRef = useRef<VideoView>(null);
  const [isPausedByUser, setIsPausedByUser] = useState(false);
  const { player, status } = useClipPlayer(uri, isPaused ?? isPausedByUser);
  const [enterFullscreen] = useAction(async () => viewRef.current?.enterFullscreen());

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('exercises.clip.label', { name: exerciseName })}
        style={StyleSheet.absoluteFill}
      >
        <VideoView
          ref={viewRef}
          player={player}
          playsInline
          contentFit="contain"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          fullscreenOptions={{ enable: true }}
          // Android's default surface ignores the rounded corners of its parent.
          surfaceType="textureView"
          style={styles.video}
        />
      </View>
      {(status === 'idle' || status === 'loading') && <ClipSpinner />}
      {status === 'error' && <ClipError onRetry={onRetry} />}
      {status !== 'error' && isPaused === undefined && (
        <View style={styles.controls}>
          <IconButton
            icon={isPausedByUser ? Play : Pause}
            label={t(isPausedByUser ? 'exercises.clip.play' : 'exercises.clip.pause')}
            onPress={() => setIsPausedByUser(!isPausedByUser)}
            style={styles.button}
          />
          <IconButton
            icon={Maximize2}
            label={t('exercises.clip.fullScreen')}
            onPress={enterFullscreen}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  controls: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.sm },
  button: { borderWidth: 0 },
});
