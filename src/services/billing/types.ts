import type { Tier } from "@/mix/tiers";

export interface Offer {
  productId: string;
  tier: Exclude<Tier, "free">;
  /** Formatted by the store, in the person's currency. */
  price: string;
}

export interface Entitlement {
  tier: Tier;
  productId: string | null;
  /** ISO 8601. */
  verifiedAt: string;
}

type PurchaseResult =
  | { outcome: "bought"; entitlement: Entitlement }
  | { outcome: "cancelled" | "pending" };

/** Each call rejects when the store refuses or cannot be reached. */
export interface Billing {
  /** True where no payment is made. */
  isDemo: boolean;
  getOffers(): Promise<Offer[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Asks the store afresh. null when it knows of no purchase. */
  restore(): Promise<Entitlement | null>;
  /** Includes purchases that completed while the app was closed. */
  currentEntitlement(): Promise<Entitlement | null>;
}
