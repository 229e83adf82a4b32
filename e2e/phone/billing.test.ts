import { billing } from "@/services/billing/billing";
import { storeBilling } from "./standIns/system";

const [STANDARD, PRO] = ["app.beatcut.standard", "app.beatcut.pro"];

beforeEach(() => (storeBilling.bought = []));

test("offers what the store knows, at its prices, the lowest tier first", async () => {
  storeBilling.prices.mockResolvedValueOnce([
    { productId: PRO, price: "9 kr" },
    { productId: STANDARD, price: "4 kr" },
  ]);
  expect(billing.isDemo).toBe(false);
  expect(await billing.getOffers()).toEqual([
    { productId: STANDARD, tier: "standard", price: "4 kr" },
    { productId: PRO, tier: "pro", price: "9 kr" },
  ]);
  storeBilling.prices.mockResolvedValueOnce([]);
  await expect(billing.getOffers()).rejects.toThrow();
});

test("the highest product that is owned gives the tier", async () => {
  expect(await billing.currentEntitlement()).toBeNull();
  storeBilling.bought = [PRO, "unknown"];
  expect(await billing.purchase(STANDARD)).toMatchObject({
    outcome: "bought",
    entitlement: { tier: "pro", productId: PRO },
  });
});

test.each(["cancelled", "pending"])(
  "a %s purchase grants nothing",
  async (outcome) => {
    storeBilling.purchase.mockResolvedValueOnce(outcome);
    expect(await billing.purchase(PRO)).toEqual({ outcome });
  },
);

test("a purchase that does not verify is a failure", async () => {
  storeBilling.bought = [STANDARD];
  storeBilling.purchase.mockResolvedValueOnce("done");
  await expect(billing.purchase(PRO)).rejects.toThrow("could not confirm");
});

test("restore asks the store afresh", async () => {
  storeBilling.refresh.mockImplementationOnce(async () => {
    storeBilling.bought = [STANDARD];
  });
  expect(await billing.restore()).toMatchObject({ tier: "standard" });
});
