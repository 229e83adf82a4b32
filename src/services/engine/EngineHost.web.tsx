import { Asset } from "expo-asset";
import { useLayoutEffect, useRef, type ReactElement } from "react";
import { engine } from "./engine";

const PAGE = Asset.fromModule(require("../../../generated/engine.html")).uri;

/** The engine page, filling its parent. Mounted once: a moved iframe reloads. */
export function EngineHost(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    const page = frame.current?.contentWindow;
    const unmounted = new AbortController();
    engine.attach({
      isText: false,
      send: (message) => page?.postMessage(message, location.origin),
      listen: (receive) =>
        window.addEventListener(
          "message",
          ({ source, data }) => source === page && receive(data),
          { signal: unmounted.signal },
        ),
    });
    return () => {
      unmounted.abort();
      engine.pageLost();
    };
  }, []);

  return (
    <iframe
      ref={frame}
      src={PAGE}
      title="Picture"
      allow="autoplay"
      tabIndex={-1}
      aria-hidden
      style={FILL}
    />
  );
}

const FILL = {
  width: "100%",
  height: "100%",
  border: 0,
  pointerEvents: "none",
} as const;
