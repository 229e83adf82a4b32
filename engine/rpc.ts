import { createBirpc, type BirpcReturn } from "birpc";
import { asFault, Fault, type FaultCode } from "@/mix/fault";

/** One end of the link between the app and the engine page. */
export interface Wire {
  /** A WebView's bridge carries only strings; an iframe's carries objects. */
  isText: boolean;
  send(message: unknown): void;
  listen(receive: (message: unknown) => void): void;
}

/** birpc keeps a call's error under `e`. */
interface Message {
  e?: unknown;
}

function flattenError(message: Message): Message {
  if (!message.e) return message;
  const { code, message: text } = asFault(message.e);
  return { ...message, e: { code, text } };
}

function restoreError(message: Message): Message {
  if (!message.e) return message;
  const { code, text } = message.e as { code: FaultCode; text: string };
  return { ...message, e: new Fault(code, text) };
}

/** Offers `local` over the wire. Calls to `events` wait for no reply. */
export function connect<Remote extends object, Local extends object>(
  wire: Wire,
  local: Local,
  events: (keyof Remote)[] = [],
): BirpcReturn<Remote, Local> {
  return createBirpc<Remote, Local>(local, {
    post: wire.send,
    on: wire.listen,
    eventNames: events,
    timeout: -1,
    serialize: (message: Message) =>
      wire.isText
        ? JSON.stringify(flattenError(message))
        : flattenError(message),
    deserialize: (data: unknown) =>
      restoreError(
        (wire.isText ? JSON.parse(data as string) : data) as Message,
      ),
  });
}
