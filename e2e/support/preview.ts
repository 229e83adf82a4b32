import { expect, test, type Page } from "@playwright/test";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const scrubBar = (page: Page) =>
  page.getByRole("slider", { name: "Position" });

export const frameShown = async (page: Page) =>
  Number(await scrubBar(page).getAttribute("aria-valuenow"));

/** Pauses on that frame, as someone with a keyboard would. */
export async function seekTo(page: Page, frame: number) {
  await scrubBar(page).press("Home");
  await expect(button(page, "Play")).toBeVisible();
  await scrubBar(page).press("Home");
  for (let tens = 0; tens < Math.floor(frame / 10); tens++)
    await page.keyboard.press("PageUp");
  for (let ones = 0; ones < frame % 10; ones++)
    await page.keyboard.press("ArrowRight");
  await expect.poll(() => frameShown(page)).toBe(frame);
}

/** From the Preview or the Editor; gives the path of the downloaded MP4. */
export async function exportMix(page: Page) {
  await button(page, "Export").click();
  await expect(button(page, "Download")).toBeVisible({ timeout: 200_000 });
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Download").click(),
  ]);
  const path = test.info().outputPath(`${Date.now()}.mp4`);
  await download.saveAs(path);
  return path;
}
