import { buildApp } from "./buildApp";

buildApp();
console.log("The app is in dist/.");
