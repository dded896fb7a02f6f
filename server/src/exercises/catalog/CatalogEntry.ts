import type { Exercise } from '@core/exercises/schemas';

/** Without the optional fields, an exercise is counted in reps and trains both sides at once. */
export interface CatalogEntry
  extends
    Pick<Exercise, 'id' | 'name' | 'muscleGroup' | 'equipment'>,
    Partial<Pick<Exercise, 'trackingType' | 'isPerSide'>> {
  cues: [string, string, string];
}
