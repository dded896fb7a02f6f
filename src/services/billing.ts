export interface Entitlement {
  productId: string;
  expiresAt: string | null;
}

export interface Billing {
  getEntitlements: () => Promise<Entitlement[]>;
  purchase: (productId: string) => Promise<Entitlement>;
  restore: () => Promise<Entitlement[]>;
}

/** Sorrel sells no subscription, so the product catalogue is empty. */
export const billingWithoutProducts: Billing = {
  getEntitlements: async () => [],
  purchase: (productId) => Promise.reject(new Error(`productId ${productId} is not for sale`)),
  restore: async () => [],
};
