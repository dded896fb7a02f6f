import type { Seed } from './Seed';

export async function seedCommunity(_seed: Seed): Promise<void> {}
