import type { EncodedPacket } from "mediabunny";
import { unlessAborted, unlessStalled } from "../jobs/waiting";
import type { Clip } from "../media/clip";
import { isDisposable, lengthBytesOf } from "./disposable";
import { FrameReader } from "./glanceAtImage";
import type { TimedGlance } from "./reading";

/** The least time between two glances, in seconds. */
const GLANCE_STEP_SEC = 0.16;
/** Enough waiting packets to keep the decoder busy while a frame is read. */
const QUEUE_LENGTH = 6;

/** Decodes as little of a clip as gives a few glances for each second. */
export class Skimmer {
  private readonly reader = new FrameReader();
  private frames: VideoFrame[] = [];
  private failure: unknown = null;
  private dueSec = 0;
  private wake = (): void => {};
  private readonly decoder = new VideoDecoder({
    output: (frame) => this.receive(frame),
    error: (error) => {
      this.failure = error;
      this.wake();
    },
  });

  constructor(
    private readonly clip: Clip,
    private readonly config: VideoDecoderConfig,
    private readonly signal: AbortSignal,
  ) {
    this.decoder.addEventListener("dequeue", () => this.wake());
  }

  /** From a key packet on, for `seconds` or until the caller stops asking. */
  async *glancesFrom(
    key: EncodedPacket,
    seconds: number,
  ): AsyncGenerator<TimedGlance, void> {
    const { decoder } = this;
    if (decoder.state === "unconfigured") decoder.configure(this.config);
    this.dueSec = Math.max(key.timestamp, this.clip.originSec) - 0.001;
    const packets = this.neededPackets(key, this.dueSec + seconds);
    let [isFed, isDone] = [false, false];
    const finish = (): void => {
      isDone = true;
      this.wake();
    };
    try {
      while (!this.failure && (!isDone || this.frames.length > 0)) {
        const hasRoom =
          decoder.decodeQueueSize < QUEUE_LENGTH && this.frames.length < 2;
        if (hasRoom && !isFed) {
          const { value: packet } = await packets.next();
          if (packet) decoder.decode(packet.toEncodedVideoChunk());
          else decoder.flush().then(finish, finish);
          isFed = !packet;
        } else if (this.frames.length > 0) yield await this.readFrame();
        else await this.nextEvent();
      }
      if (this.failure) throw this.failure;
    } finally {
      if (!isDone && decoder.state === "configured") decoder.reset();
      this.frames.splice(0).forEach((frame) => frame.close());
      await packets.return();
    }
  }

  close(): void {
    if (this.decoder.state !== "closed") this.decoder.close();
  }

  private receive(frame: VideoFrame): void {
    if (frame.timestamp / 1e6 < this.dueSec) return frame.close();
    this.dueSec = frame.timestamp / 1e6 + GLANCE_STEP_SEC;
    this.frames.push(frame);
    this.wake();
  }

  private async *neededPackets(
    key: EncodedPacket,
    endSec: number,
  ): AsyncGenerator<EncodedPacket, void> {
    const lengthBytes = lengthBytesOf(this.config);
    for (
      let packet: EncodedPacket | null = key;
      packet;
      packet = await this.clip.packets.getNextPacket(packet)
    ) {
      // Pictures that show before the key lean on ones that were not decoded.
      if (packet.timestamp < key.timestamp) continue;
      if (!lengthBytes || !isDisposable(packet.data, lengthBytes)) yield packet;
      if (packet.timestamp >= endSec) return;
    }
  }

  private async readFrame(): Promise<TimedGlance> {
    const frame = this.frames.shift()!;
    try {
      const t = Math.max(0, frame.timestamp / 1e6 - this.clip.originSec);
      return { t, ...(await this.reader.glanceAt(frame)) };
    } finally {
      frame.close();
    }
  }

  private nextEvent(): Promise<void> {
    const event = new Promise<void>((resolve) => (this.wake = resolve));
    return unlessAborted(this.signal, unlessStalled("video decoder", event));
  }
}
