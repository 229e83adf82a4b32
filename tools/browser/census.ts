import type { Page } from "playwright-core";

/** What the page holds open. */
export interface Census {
  frames: number;
  bitmaps: number;
  decoders: number;
  encoders: number;
  workers: number;
  textures: number;
  mostDecoders: number;
  mostBitmaps: number;
  decodersEver: number;
}

/** Runs `script` in the page before the engine starts. */
export async function beforeEngine(
  page: Page,
  script: () => void,
): Promise<void> {
  // tsx wraps functions in a helper of this name.
  await page.addInitScript(`var __name = (f) => f; (${script})()`);
}

/** Call before the page loads. Gives a way to count at any time. */
export async function takeCensus(page: Page): Promise<() => Promise<Census>> {
  await beforeEngine(page, countInPage);
  return () => page.evaluate<Census>("census()");
}

function countInPage(): void {
  let frames: VideoFrame[] = [];
  const bitmaps: ImageBitmap[] = [];
  const decoders = new Set<VideoDecoder>();
  const encoders = new Set<VideoEncoder>();
  const workers = new Set<Worker>();
  const textures = new Map<WebGLTexture, WebGL2RenderingContext>();
  const totals = { mostDecoders: 0, mostBitmaps: 0, decodersEver: 0 };

  /** Lets go of what is closed, so that the census itself keeps nothing alive. */
  const open = (codecs: Set<{ state: string }>): number => {
    for (const codec of codecs)
      if (codec.state === "closed") codecs.delete(codec);
    return codecs.size;
  };
  const liveTextures = (): number => {
    for (const [texture, context] of textures)
      if (context.isContextLost()) textures.delete(texture);
    return textures.size;
  };
  const openBitmaps = (): number => bitmaps.filter(({ width }) => width).length;
  const openFrames = (): VideoFrame[] => frames.filter((f) => f.codedWidth);
  const note = (frame: VideoFrame): VideoFrame => {
    frames = [...openFrames(), frame];
    return frame;
  };

  const { clone } = VideoFrame.prototype;
  VideoFrame.prototype.clone = function () {
    return note(clone.call(this));
  };
  window.VideoFrame = new Proxy(VideoFrame, {
    construct: (Real, args) => note(Reflect.construct(Real, args)),
  });
  window.VideoDecoder = class extends VideoDecoder {
    constructor({ output, error }: VideoDecoderInit) {
      super({ output: (frame) => output(note(frame)), error });
      decoders.add(this);
      totals.decodersEver++;
      totals.mostDecoders = Math.max(totals.mostDecoders, open(decoders));
    }
  };
  window.VideoEncoder = class extends VideoEncoder {
    constructor(init: VideoEncoderInit) {
      super(init);
      encoders.add(this);
    }
  };
  const noteBitmap = (bitmap: unknown): void => {
    if (bitmap instanceof ImageBitmap) bitmaps.push(bitmap);
    totals.mostBitmaps = Math.max(totals.mostBitmaps, openBitmaps());
  };
  window.createImageBitmap = new Proxy(createImageBitmap, {
    async apply(real, _, args) {
      const bitmap = await Reflect.apply(real, window, args);
      noteBitmap(bitmap);
      return bitmap;
    },
  });
  window.Worker = class extends Worker {
    constructor(...args: ConstructorParameters<typeof Worker>) {
      super(...args);
      workers.add(this);
      this.addEventListener("message", ({ data }) => noteBitmap(data));
    }
    override terminate(): void {
      workers.delete(this);
      super.terminate();
    }
  };
  const gl = WebGL2RenderingContext.prototype;
  const { createTexture, deleteTexture } = gl;
  gl.createTexture = function () {
    const texture = createTexture.call(this);
    textures.set(texture, this);
    return texture;
  };
  gl.deleteTexture = function (texture) {
    if (texture) textures.delete(texture);
    deleteTexture.call(this, texture);
  };

  const census = (): Census => ({
    frames: openFrames().length,
    bitmaps: openBitmaps(),
    decoders: open(decoders),
    encoders: open(encoders),
    workers: workers.size,
    textures: liveTextures(),
    ...totals,
  });
  Object.assign(window, { census });
}
