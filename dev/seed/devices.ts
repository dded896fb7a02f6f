import type { Seed } from './Seed';

export async function seedDevices(_seed: Seed): Promise<void> {}
