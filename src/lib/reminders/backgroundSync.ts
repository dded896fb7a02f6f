import type { Runtime } from '../createRuntime';

/** Runs at module scope of the entry point, because a headless task renders nothing. */
export function defineBackgroundSync(_runtime: Runtime): void {}
