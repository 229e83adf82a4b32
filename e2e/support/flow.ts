import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from "@playwright/test";
import { button } from "./preview";

type Files = Parameters<FileChooser["setFiles"]>[0];

const WORK_MS = 120_000;

/** The Media Picker's tile for a file. */
export const tile = (page: Page, fileName: string): Locator =>
  page.getByRole("checkbox", { name: `${fileName}, ` });

async function chooseFiles(page: Page, opener: string, files: Files) {
  const dialog = page.waitForEvent("filechooser");
  await button(page, opener).click();
  await (await dialog).setFiles(files);
}

/** Waits for whatever is being read, then goes to the next step. */
export async function next(page: Page) {
  await button(page, "Next").click({ timeout: WORK_MS });
}

/** In the Media Picker. Added files are picked, in the order given. */
export async function addFiles(page: Page, files: Files) {
  await chooseFiles(page, "Add files", files);
  await expect(page.getByText(/^Adding files/)).toBeHidden({
    timeout: WORK_MS,
  });
}

/** In the Media Picker: taps tiles that the library already shows. */
export async function tapTiles(page: Page, fileNames: string[]) {
  for (const fileName of fileNames) await tile(page, fileName).click();
}

/** In the Song Picker. */
export async function pickSongFile(page: Page, file: Files) {
  await chooseFiles(page, "Choose a file", file);
}

/** In Options: taps choices by name, such as "720p" or "Strict timeline". */
export async function setOptions(page: Page, names: string[]) {
  for (const name of names) {
    const named = { name, exact: true };
    await page
      .getByRole("radio", named)
      .or(page.getByRole("switch", named))
      .or(page.getByRole("checkbox", named))
      .click();
  }
}

export async function waitForPreview(page: Page) {
  await expect(page.getByRole("heading", { name: "Preview" })).toBeVisible({
    timeout: WORK_MS,
  });
}

interface MixRecipe {
  media: Files;
  song: Files;
  options?: string[];
}

/** From Home to Options, with everything chosen. */
export async function prepareMix(
  page: Page,
  { media, song, options = [] }: MixRecipe,
) {
  await button(page, "New mix").click();
  await addFiles(page, media);
  await next(page);
  await pickSongFile(page, song);
  await next(page);
  await setOptions(page, options);
}

/** From Home to the Preview. */
export async function makeMix(page: Page, recipe: MixRecipe) {
  await prepareMix(page, recipe);
  await button(page, "Start").click();
  await waitForPreview(page);
}
