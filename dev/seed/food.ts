import type { Seed } from './Seed';

export async function seedFood(_seed: Seed): Promise<void> {}
