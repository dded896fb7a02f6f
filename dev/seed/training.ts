import type { Seed } from './Seed';

export async function seedTraining(_seed: Seed): Promise<void> {}
