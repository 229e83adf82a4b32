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
  const decoders: VideoDecoder[] = [];
  const encoders: VideoEncoder[] = [];
  const workers = new Set<Worker>();
  const textures = new Map<WebGLTexture, WebGL2RenderingContext>();
  const most = { mostDecoders: 0, mostBitmaps: 0 };

  const open = (codecs: { state: string }[]): number =>
    codecs.filter(({ state }) => state !== "closed").length;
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
      decoders.push(this);
      most.mostDecoders = Math.max(most.mostDecoders, open(decoders));
    }
  };
  window.VideoEncoder = class extends VideoEncoder {
    constructor(init: VideoEncoderInit) {
      super(init);
      encoders.push(this);
    }
  };
  const noteBitmap = (bitmap: unknown): void => {
    if (bitmap instanceof ImageBitmap) bitmaps.push(bitmap);
    most.mostBitmaps = Math.max(most.mostBitmaps, openBitmaps());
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
    textures: [...textures.values()].filter((c) => !c.isContextLost()).length,
    decodersEver: decoders.length,
    ...most,
  });
  Object.assign(window, { census });
}
