import { networkInterfaces } from 'node:os';

export const API_PORT = Number(process.env.PORT ?? 3000);
export const EXPO_PORT = Number(process.env.EXPO_PORT ?? 8081);

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLanHostname(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}
