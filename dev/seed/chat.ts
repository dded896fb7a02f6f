import type { Seed } from './Seed';

export async function seedChat(_seed: Seed): Promise<void> {}
