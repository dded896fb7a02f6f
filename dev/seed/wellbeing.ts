import type { Seed } from './Seed';

export async function seedWellbeing(_seed: Seed): Promise<void> {}
