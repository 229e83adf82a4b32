import { buildPage } from "./buildPage";

void buildPage();
