// iOS resolves the `.ios.ts` file, so each bundle loads only its own platform's native module.
export { healthConnectSource as platformHealthSource } from './healthConnect';
