import type { Billing, Entitlement } from '@/services/billing';

export function createFakeBilling(): Billing {
  const entitlementsByProductId = new Map<string, Entitlement>();
  const getEntitlements = async (): Promise<Entitlement[]> => [...entitlementsByProductId.values()];
  return {
    getEntitlements,
    restore: getEntitlements,
    async purchase(productId) {
      const entitlement = { productId, expiresAt: null };
      entitlementsByProductId.set(productId, entitlement);
      return entitlement;
    },
  };
}
