import { expect, test } from "vitest";
import { launchIn, newWorld } from "./world";

async function withStandard() {
  const world = newWorld();
  const app = await launchIn(world);
  await app.buy("demo.standard");
  return { world, app, state: app.usePurchaseStore.getState };
}

test("a purchase raises the tier, which outlives the app and an outage", async () => {
  const { world, app, state } = await withStandard();
  expect(app.currentTier()).toBe("standard");
  expect(state().answer?.text).toBe("Standard is unlocked.");

  world.store.outcome = "offline";
  const relaunched = await launchIn(world);
  await relaunched.refreshEntitlement();
  expect(relaunched.useEntitlementStore.getState().entitlement).toMatchObject({
    tier: "standard",
    productId: "demo.standard",
  });
});

test.each([
  ["cancel", null],
  ["pending", { tone: "info", text: expect.stringContaining("waiting") }],
  ["fail", { tone: "error", text: expect.stringContaining("try again") }],
  ["offline", { tone: "error", text: expect.stringContaining("try again") }],
] as const)(
  "a purchase that ends in %s changes nothing",
  async (outcome, answer) => {
    const { world, app, state } = await withStandard();
    const before = app.useEntitlementStore.getState().entitlement;
    world.store.outcome = outcome;
    await app.buy("demo.pro");
    expect(app.useEntitlementStore.getState().entitlement).toEqual(before);
    expect(state()).toMatchObject({ isBusy: false, answer });
  },
);

test("a purchase completed outside the app is picked up", async () => {
  const { world, app } = await withStandard();
  world.store.bought = "pro";
  await app.refreshEntitlement();
  expect(app.currentTier()).toBe("pro");
});

test("neither a lesser purchase nor a partial answer lowers the tier", async () => {
  const { app } = await withStandard();
  await app.buy("demo.pro");
  await app.buy("demo.standard");
  await app.refreshEntitlement();
  expect(app.currentTier()).toBe("pro");
});

test("a slow store takes one call at a time", async () => {
  const world = newWorld();
  const app = await launchIn(world);
  let answer = () => {};
  world.store.wait = new Promise((resolve) => (answer = resolve));
  const calls = [app.buy("demo.standard"), app.buy("demo.pro")];
  expect(app.usePurchaseStore.getState().isBusy).toBe(true);
  answer();
  await Promise.all(calls);
  expect(world.store.bought).toBe("standard");
  expect(app.usePurchaseStore.getState().isBusy).toBe(false);
});

test("offers that failed to load come with a retry", async () => {
  const { world, app, state } = await withStandard();
  world.store.outcome = "offline";
  await app.loadOffers();
  expect(state()).toMatchObject({ offers: null, answer: { tone: "error" } });
  world.store.outcome = "succeed";
  await app.loadOffers();
  expect(state().offers?.map(({ tier }) => tier)).toEqual(["standard", "pro"]);
  expect(state().answer).toBeNull();
});

test("a restore finds what an earlier install bought", async () => {
  const world = newWorld();
  world.store.boughtEarlier = "pro";
  const app = await launchIn(world);
  await app.restorePurchases();
  expect(app.currentTier()).toBe("pro");
});

test.each([
  ["succeed", "info"],
  ["fail", "error"],
  ["offline", "error"],
] as const)(
  "a restore that finds nothing keeps the tier (%s)",
  async (outcome, tone) => {
    const { world, app, state } = await withStandard();
    Object.assign(world.store, { outcome, bought: undefined });
    await app.restorePurchases();
    expect(app.currentTier()).toBe("standard");
    expect(state().answer?.tone).toBe(tone);
  },
);

test.each(['{"state":{"entitlement":{"tier":"gold"}},"version":1}', "{"])(
  "a damaged entitlement reads as Free: %s",
  async (text) => {
    const world = newWorld();
    world.preferences.set("entitlement", text);
    expect((await launchIn(world)).currentTier()).toBe("free");
  },
);
