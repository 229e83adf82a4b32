import { expect, test, vi } from "vitest";
import { addProject, launchIn, newWorld, savedIn } from "./world";

async function withProjects() {
  const world = newWorld();
  const older = addProject(world, "older", 1);
  const newer = addProject(world, "newer", 2);
  return { world, older, newer, app: await launchIn(world) };
}

test("the last draft is open at launch, and changes save themselves", async () => {
  const { world, newer, app } = await withProjects();
  expect(app.mix()).toEqual(newer);
  app.editProject({ globalFilterId: "noir" });
  await vi.waitUntil(
    () => savedIn(world, "newer").project.globalFilterId === "noir",
    30_000,
  );
  expect((await launchIn(world)).mix()).toEqual(app.mix());
});

test("a new mix keeps the draft's last change, and is not stored while blank", async () => {
  const { world, app } = await withProjects();
  app.editProject({ name: "Just typed" });
  app.startNewMix();
  app.editProject({ framing: "whole" });
  await app.flushSaves();
  expect([...world.documents.keys()]).toEqual(["mix-older", "mix-newer"]);
  expect(savedIn(world, "newer").project.name).toBe("Just typed");
});

test("a save that is cut short leaves the version before it", async () => {
  const { world, newer, app } = await withProjects();
  world.beforeWrite = () => new Promise(() => {});
  app.editProject({ name: "Never written" });
  void app.flushSaves();
  const relaunched = await launchIn(world);
  expect(relaunched.mix()).toEqual(newer);
  expect(relaunched.listed().unreadable).toEqual([]);
});

test("a failed save is shown, and is made good even after a new mix", async () => {
  const { world, app } = await withProjects();
  world.beforeWrite = () => Promise.reject(new Error("Disk full"));
  app.editProject({ name: "Precious" });
  app.startNewMix();
  await app.flushSaves();
  expect(app.listed().problem).toMatch(/not saved.*Disk full/);

  world.beforeWrite = async () => {};
  await app.flushSaves();
  expect(app.listed().problem).toBeNull();
  expect(savedIn(world, "newer").project.name).toBe("Precious");
});

test("a change made during a slow save is not lost", async () => {
  const { world, app } = await withProjects();
  world.beforeWrite = async () => {
    world.beforeWrite = async () => {};
    app.editProject({ name: "Second" });
  };
  app.editProject({ name: "First" });
  await app.flushSaves();
  await app.flushSaves();
  expect(savedIn(world, "newer").project.name).toBe("Second");
});

test("damaged and newer projects are listed apart and left untouched", async () => {
  const world = newWorld();
  const good = addProject(world, "good");
  const bad = {
    "mix-torn": JSON.stringify(good).slice(0, 200),
    "mix-empty": "",
    "mix-dangling": JSON.stringify({ ...good, media: [] }),
    "mix-future": JSON.stringify({ formatVersion: 2, scenes: [] }),
  };
  for (const [name, text] of Object.entries(bad))
    world.documents.set(name, text);
  world.files.add("kept:song-future");

  const app = await launchIn(world);
  await app.cleanUpAtLaunch();
  expect(app.listed().mixes).toEqual([good]);
  expect(app.listed().unreadable).toEqual([
    { id: "torn", problem: expect.stringContaining("damaged") },
    { id: "empty", problem: expect.stringContaining("damaged") },
    { id: "dangling", problem: expect.stringContaining("damaged") },
    { id: "future", problem: expect.stringContaining("newer version") },
  ]);
  expect(Object.fromEntries(world.documents)).toMatchObject(bad);
  expect(world.files).toContain("kept:song-future");
});

test("projects are renamed whether or not they are open", async () => {
  const { world, app } = await withProjects();
  await app.renameProject("older", "Beach");
  await app.renameProject("newer", "<b>Party</b> 🎉");
  const names = (await launchIn(world))
    .listed()
    .mixes.map((mix) => mix.project.name);
  expect(names).toEqual(["<b>Party</b> 🎉", "Beach"]);
});

test("a duplicate stands alone, and the song goes with the last project to use it", async () => {
  const { world, newer, app } = await withProjects();
  await app.duplicateProject("newer");
  const { project, cuts } = app.listed().mixes[0]!;
  expect(project.name).toBe("newer copy");
  expect(cuts).toEqual(
    newer.cuts.map((cut) => ({ ...cut, projectId: project.id })),
  );

  await app.deleteProjects(["newer"]);
  expect(world.files).toContain("kept:song-newer");
  await app.deleteProjects([project.id]);
  expect(world.files).not.toContain("kept:song-newer");
  expect([...world.documents.keys()]).toEqual(["mix-older"]);
});

test("an open project with unsaved changes stays deleted", async () => {
  const { world, app } = await withProjects();
  app.editProject({ name: "Doomed" });
  await app.deleteProjects(["newer", "older"]);
  await app.flushSaves();
  expect(app.listed().mixes).toEqual([]);
  expect(world.documents.size).toBe(0);
});

test("clean-up takes day-old previews and unused copies, and nothing of a project", async () => {
  const world = newWorld();
  const mix = addProject(world, "one");
  mix.media[0]!.fileUri = "kept:converted";
  world.documents.set("mix-one", JSON.stringify(mix));
  addProject(world, "two", 2);
  world.files.add("kept:converted").add("kept:replaced-song");

  await (await launchIn(world)).cleanUpAtLaunch();
  expect(world.clearedOlderThan).toEqual([24 * 3600 * 1000]);
  expect([...world.files].filter((uri) => uri.startsWith("kept:"))).toEqual([
    "kept:song-one",
    "kept:song-two",
    "kept:converted",
  ]);
});
