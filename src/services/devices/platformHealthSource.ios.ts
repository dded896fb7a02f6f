export { healthKitSource as platformHealthSource } from './healthKit';
