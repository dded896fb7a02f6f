import { describe, expect, it } from 'vitest';

import { calculateProgress, interpolatePose } from '../animation';
import { solveArm, solveLeg } from '../limbs';
import { LUNGE_MOVEMENTS } from '../movements/lunges';

describe('solveLeg', () => {
  it('bends the knee forward', () => {
    const { knee } = solveLeg([-50, 57], { toe: [24, 0], pitch: 0 });

    expect(knee).toEqual([expect.closeTo(0), expect.closeTo(57)]);
  });

  it('throws for a foot that is out of reach', () => {
    expect(() => solveLeg([0, 120], { toe: [24, 0], pitch: 0 })).toThrow(
      'target distance must be at most 98, received 111.0',
    );
  });
});

describe('solveArm', () => {
  it('bends the elbow backward', () => {
    const { elbow } = solveArm(
      { origin: [0, 31], rotation: 0 },
      { target: [28, 0], space: 'stage', palm: 90 },
    );

    expect(elbow).toEqual([expect.closeTo(0), expect.closeTo(0)]);
  });
});

describe('interpolatePose', () => {
  it('keeps a foot planted after its step', () => {
    const { leg } = interpolatePose(LUNGE_MOVEMENTS['forward-lunge'], 0.8);

    expect(leg).toEqual({ toe: [144, 0], pitch: 0 });
  });
});

describe('calculateProgress', () => {
  it('returns to the first keyframe at the end of a loop', () => {
    const movement = { ...LUNGE_MOVEMENTS['forward-lunge'], durationSec: 4 };

    expect([0, 2, 4].map((timeSec) => calculateProgress(movement, timeSec))).toEqual([0, 1, 0]);
  });
});
