import type { Seed } from './Seed';

export async function seedPlans(_seed: Seed): Promise<void> {}
