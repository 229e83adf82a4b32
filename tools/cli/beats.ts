import { parseArgs } from "node:util";
import { about, runTool, withEngine } from "./runTool";

runTool(async (signal) => {
  const { values, positionals: songs } = parseArgs({
    options: { browser: { type: "string", default: "chromium" } },
    allowPositionals: true,
  });
  if (songs.length === 0) throw new Error("Usage: pnpm -s beats SONG...");
  await withEngine(values.browser, async (client) => {
    for (const [index, file] of songs.entries()) {
      const songId = `song-${index}`;
      client.grant(songId, file);
      const beatMap = await client
        .runJob((job) => client.api.analyseSong(job, songId), { signal })
        .catch(about(file));
      console.log(JSON.stringify({ file, songId, ...beatMap }));
    }
  });
});
