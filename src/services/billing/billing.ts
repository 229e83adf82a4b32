import { storeBilling } from "../../../modules/store-billing";
import type { Billing, Entitlement, Offer } from "./types";

/** One-time products with the same ids in both stores, the lowest tier first. */
const PRODUCTS: Omit<Offer, "price">[] = [
  { productId: "app.beatcut.standard", tier: "standard" },
  { productId: "app.beatcut.pro", tier: "pro" },
];

function highestOf(owned: string[]): Entitlement | null {
  const product = PRODUCTS.filter(({ productId }) =>
    owned.includes(productId),
  ).pop();
  return product ? { ...product, verifiedAt: new Date().toISOString() } : null;
}

export const billing: Billing = {
  isDemo: false,

  async getOffers() {
    const prices = await storeBilling.prices(
      PRODUCTS.map(({ productId }) => productId),
    );
    const offers = PRODUCTS.flatMap((product) =>
      prices
        .filter(({ productId }) => productId === product.productId)
        .map(({ price }) => ({ ...product, price })),
    );
    if (offers.length === 0) throw new Error("The store has no offers.");
    return offers;
  },

  async purchase(productId) {
    const outcome = await storeBilling.purchase(productId);
    if (outcome !== "done") return { outcome };
    const owned = await storeBilling.owned();
    const entitlement = highestOf(owned);
    if (!entitlement || !owned.includes(productId))
      throw new Error("The store could not confirm the purchase.");
    return { outcome: "bought", entitlement };
  },

  async restore() {
    await storeBilling.refresh();
    return billing.currentEntitlement();
  },

  currentEntitlement: async () => highestOf(await storeBilling.owned()),
};
