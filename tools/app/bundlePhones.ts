import { expo } from "./expo";

// Bytecode is left out: its compiler does not run on every computer.
expo(
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--no-bytecode",
  "--output-dir",
  "generated/phones",
);
console.log("The iOS and Android bundles are in generated/phones/.");
