import { useState } from 'react';

import type { FollowAlongStep } from '@core/training/followAlong';

import { playSuccessHaptic } from '@/lib/haptics';

import { useCountdown } from './useTimers';

interface PlaybackState {
  stepIndex: number;
  /** Null while paused. */
  endsAtMs: number | null;
  /** The remaining time when the state was created. */
  durationSec: number;
}

export interface FollowAlongPlayback {
  /** Equals the number of steps after the last step has ended. */
  stepIndex: number;
  remainingSec: number;
  isPaused: boolean;
  goToStep: (stepIndex: number) => void;
  togglePause: () => void;
}

function createState(stepIndex: number, durationSec = 0, isPaused = false): PlaybackState {
  return { stepIndex, durationSec, endsAtMs: isPaused ? null : Date.now() + durationSec * 1000 };
}

/** Plays `steps` in order, starting at once. */
export function useFollowAlong(steps: readonly FollowAlongStep[]): FollowAlongPlayback {
  const [state, setState] = useState(() => createState(0, steps[0]?.durationSec));
  const { stepIndex, endsAtMs } = state;
  const isPaused = endsAtMs === null;

  function goToStep(index: number): void {
    setState(createState(index, steps[index]?.durationSec, isPaused));
  }

  const countdownSec = useCountdown(endsAtMs, () => {
    playSuccessHaptic();
    goToStep(stepIndex + 1);
  });
  const remainingSec = isPaused ? state.durationSec : countdownSec;

  return {
    stepIndex,
    remainingSec,
    isPaused,
    goToStep,
    togglePause: () => setState(createState(stepIndex, Math.max(remainingSec, 1), !isPaused)),
  };
}
