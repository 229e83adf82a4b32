export interface Licence {
  /** Of the package. */
  name: string;
  /** An SPDX expression. */
  kind: string;
  text: string;
}

/** Collected from the installed fonts and libraries at every build. */
export const loadLicences = (): Licence[] =>
  require("../../../generated/licences.json");
