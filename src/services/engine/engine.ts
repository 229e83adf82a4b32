import { files } from "../files/files";
import { EngineClient } from "./engineClient";

export const engine = new EngineClient(files);
