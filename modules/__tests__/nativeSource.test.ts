import { readdirSync, readFileSync } from "node:fs";
import { extname, join } from "node:path";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { describe, expect, test } from "vitest";

registerDynamicLanguage({ swift, kt: kotlin });

const read = (path) => readFileSync(path, "utf8");
const sourcesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => /\.(swift|kt)$/.test(name) && !name.includes("build/"))
    .map((name) => join(folder, name));

/** The parser marks what it cannot place, and inserts what is missing as empty nodes. */
function syntaxErrors(node) {
  const isInserted = node.isLeaf() && node.text() === "";
  if (node.kind() === "ERROR" || isInserted)
    return [`line ${node.range().start.line + 1}: ${node.text()}`];
  return node.children().flatMap(syntaxErrors);
}

describe("syntax", () => {
  test.each([...sourcesIn("modules"), ...sourcesIn("plugins")])(
    "%s parses",
    (path) => {
      const tree = parse(extname(path).slice(1), read(path));
      expect(syntaxErrors(tree.root())).toEqual([]);
    },
  );

  test.each([
    ["swift", "func f() { g(1, }"],
    ["swift", "func f() { g(1 }"],
    ["kt", "fun f() { g(1 }"],
  ])("the checker refuses broken %s", (language, source) => {
    expect(syntaxErrors(parse(language, source).root())).not.toEqual([]);
  });
});

/** Maps each function's name to the names of its parameters. */
const signatures = (source, pattern) =>
  Object.fromEntries(
    [...source.matchAll(pattern)].map(([, name, parameters]) => [
      name,
      parameters?.match(/\w+(?=:)/g) ?? [],
    ]),
  );

describe.each([
  ["media-tools", "MediaTools"],
  ["store-billing", "StoreBilling"],
])("%s", (folder, name) => {
  const facade = read(`modules/${folder}/index.ts`);
  const declared = /^ {2}(\w+)\((.*)\): Promise/gm;
  const defined = /AsyncFunction\("(\w+)"\)(?: Coroutine)? \{(.*?)->/g;
  const nativeModule = (extension) =>
    read(
      sourcesIn(`modules/${folder}`).find((path) =>
        path.endsWith(`${name}Module.${extension}`),
      ),
    );

  test.each([
    ["swift", facade],
    ["kt", facade.replace(/\/\*\* iOS\..*\n.*/g, "")],
  ])("%s defines what TypeScript declares", (extension, declarations) => {
    const source = nativeModule(extension);
    expect(source).toContain(`Name("${name}")`);
    expect(facade).toContain(`>("${name}")`);
    expect(Object.keys(signatures(source, defined))).not.toEqual([]);
    expect(signatures(source, defined)).toEqual(
      signatures(declarations, declared),
    );
  });
});

test("Media3 has the version that expo-video brings", () => {
  const version = (folder) =>
    /Media3Version = "(.*)"/.exec(read(`${folder}/android/build.gradle`))[1];
  expect(version("modules/media-tools")).toBe(
    version("node_modules/expo-video"),
  );
});
