import { mkdirSync, writeFileSync } from "node:fs";
import { collectLicences } from "./collectLicences";

mkdirSync("generated", { recursive: true });
writeFileSync("generated/licences.json", JSON.stringify(collectLicences(".")));
