import { buildApp } from "./buildApp";
import { serveApp } from "./serveApp";

// A browser keeps its drafts for each address, so the port does not wander.
const port = Number(process.env.PORT ?? 8081);

buildApp();
serveApp(port).then(
  ({ url }) => console.log(`Beatcut is running at ${url}`),
  (error: Error) => {
    console.error(
      `Cannot serve on port ${port} (${error.message}). Set PORT to use another.`,
    );
    process.exitCode = 1;
  },
);
