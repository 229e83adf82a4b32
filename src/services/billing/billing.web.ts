import { standIns } from "../standIns.web";
import { standInBilling } from "./standIn";

export const billing = standInBilling(standIns().store ?? {});
