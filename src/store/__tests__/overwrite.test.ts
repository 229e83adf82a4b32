import { expect, test } from "vitest";
import { addProject, launchIn, newWorld } from "./world";

async function withProject() {
  const world = newWorld();
  addProject(world, "trip");
  return { world, app: await launchIn(world) };
}

test("a whole-mix filter applies at once when no cut has its own", async () => {
  const { app } = await withProject();
  app.styleCut("cut-1", { effectId: "flash" });
  app.chooseGlobalFilter("warm");
  expect(app.mix().project.globalFilterId).toBe("warm");
});

test.each([
  ["overwrite", "warm", null],
  ["keep", "warm", "original"],
  ["cancel", "original", "original"],
] as const)(
  "over a cut's own filter, %s",
  async (answer, globalId, filterId) => {
    const { app } = await withProject();
    app.styleCut("cut-1", { filterId: "original", effectId: "flash" });
    app.chooseGlobalFilter("warm");
    expect(app.mix().project.globalFilterId).toBe("original");
    app.answerOverwrite(answer);
    expect(app.mix().project.globalFilterId).toBe(globalId);
    expect(app.mix().cuts[1]).toMatchObject({ filterId, effectId: "flash" });
  },
);

test("a favourite keeps the look alone, and outlives the app", async () => {
  const { world, app } = await withProject();
  const look = {
    globalFilterId: "noir",
    transitionIds: ["wipe"],
    overlayPackId: "party",
  };
  app.editProject({ ...look, framing: "whole" });
  app.saveFavourite("Night");

  const relaunched = await launchIn(world);
  relaunched.startNewMix();
  relaunched.applyFavourite(
    relaunched.useFavouritesStore.getState().favourites[0]!,
  );
  expect(relaunched.mix().project).toMatchObject({ ...look, framing: "fill" });
});
