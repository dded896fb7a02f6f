import type { Seed } from './Seed';

export async function seedHabits(_seed: Seed): Promise<void> {}
