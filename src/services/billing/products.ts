import type { Offer } from "./types";

/** The one-time products, as they are registered with both stores. */
export const PRODUCTS: Record<Offer["tier"], string> = {
  standard: "beatcut.standard",
  pro: "beatcut.pro",
};

export function tierOfProduct(productId: string): Offer["tier"] | null {
  if (productId === PRODUCTS.pro) return "pro";
  return productId === PRODUCTS.standard ? "standard" : null;
}
