import { createHash } from "node:crypto";
import { mkdir, readFile, rename, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

export const ROOT = join(__dirname, "../..");
const PAGE = join(ROOT, "generated/engine.html");
/** The files that went into the page, with their dates. */
const RECEIPT = join(ROOT, "generated/engine.inputs.json");

type Receipt = Record<string, number>;

/** Bundles the engine into one HTML file, unless that is fresh. Gives its path. */
export async function buildPage(): Promise<string> {
  if (await isFresh().catch(() => false)) return PAGE;
  const { build } = await import("esbuild");
  const { outputFiles, metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ["engine/main.ts"],
    bundle: true,
    minify: true,
    target: ["safari17", "chrome108"],
    loader: { ".glsl": "text" },
    legalComments: "eof",
    metafile: true,
    write: false,
    logLevel: "silent",
  });
  const sources = Object.keys(metafile.inputs).filter((input) =>
    /^(engine|src)\//.test(input),
  );
  await mkdir(dirname(PAGE), { recursive: true });
  await replaceFile(PAGE, html(outputFiles[0]!.text));
  const watched = [...sources, "pnpm-lock.yaml", "tools/page/buildPage.ts"];
  await replaceFile(RECEIPT, JSON.stringify(await datesOf(watched)));
  return PAGE;
}

function html(bundle: string): string {
  // In a script element, "<!--" changes how the rest is parsed.
  const script = bundle.replaceAll("<!--", "\\x3C!--");
  const hash = createHash("sha256").update(script).digest("base64");
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash}' 'wasm-unsafe-eval'`,
    "worker-src blob:",
    "style-src 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join("; ");
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<title>Beatcut engine</title>
<style>
html, body { margin: 0; height: 100%; overflow: hidden; background: #000 }
canvas { display: block; width: 100%; height: 100%; object-fit: contain }
</style>
<body><script>${script}</script></body>
</html>
`;
}

async function isFresh(): Promise<boolean> {
  await stat(PAGE);
  const built: Receipt = JSON.parse(await readFile(RECEIPT, "utf8"));
  const now = await datesOf(Object.keys(built));
  return Object.entries(built).every(([file, date]) => now[file] === date);
}

async function datesOf(files: string[]): Promise<Receipt> {
  const dates = files.map(async (file) => {
    const { mtimeMs } = await stat(join(ROOT, file));
    return [file, mtimeMs] as const;
  });
  return Object.fromEntries(await Promise.all(dates));
}

/** Several tools may build at once, and none may read half a page. */
async function replaceFile(path: string, text: string): Promise<void> {
  const draft = `${path}.${process.pid}`;
  await writeFile(draft, text);
  await rename(draft, path);
}
