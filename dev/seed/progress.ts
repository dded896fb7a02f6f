import type { Seed } from './Seed';

export async function seedProgress(_seed: Seed): Promise<void> {}
