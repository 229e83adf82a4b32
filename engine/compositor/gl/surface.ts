import type { Size } from "@/mix/geometry";

/** Channels of one byte each. */
export type Channels = 1 | 2 | 4;

const GL = WebGL2RenderingContext;
const FORMATS = {
  1: { stored: GL.R8, given: GL.RED },
  2: { stored: GL.RG8, given: GL.RG },
  4: { stored: GL.RGBA8, given: GL.RGBA },
};

/** A texture that can be filled, drawn into and read back. Row 0 is its top. */
export class Surface {
  readonly texture: WebGLTexture;
  private framebuffer: WebGLFramebuffer | null = null;
  private shape = { width: 0, height: 0, channels: 4 as Channels };

  constructor(private readonly gl: WebGL2RenderingContext) {
    this.texture = gl.createTexture();
    gl.bindTexture(GL.TEXTURE_2D, this.texture);
    gl.texParameteri(GL.TEXTURE_2D, GL.TEXTURE_MIN_FILTER, GL.LINEAR);
    gl.texParameteri(GL.TEXTURE_2D, GL.TEXTURE_WRAP_S, GL.CLAMP_TO_EDGE);
    gl.texParameteri(GL.TEXTURE_2D, GL.TEXTURE_WRAP_T, GL.CLAMP_TO_EDGE);
  }

  get size(): Size {
    return this.shape;
  }

  /** Keeps the memory that it has when the shape is the same. */
  reserve({ width, height }: Size, channels: Channels): void {
    const { gl, shape } = this;
    gl.bindTexture(GL.TEXTURE_2D, this.texture);
    const isSameSize = shape.width === width && shape.height === height;
    if (isSameSize && shape.channels === channels) return;
    this.shape = { width, height, channels };
    const { stored, given } = FORMATS[channels];
    // prettier-ignore
    gl.texImage2D(GL.TEXTURE_2D, 0, stored, width, height, 0, given, GL.UNSIGNED_BYTE, null);
  }

  fillWithBytes(size: Size, channels: Channels, bytes: Uint8Array): void {
    this.reserve(size, channels);
    const { given } = FORMATS[channels];
    // prettier-ignore
    this.gl.texSubImage2D(GL.TEXTURE_2D, 0, 0, 0, size.width, size.height, given, GL.UNSIGNED_BYTE, bytes);
  }

  /** Multiplied by its opacity. A video's signal arrives unconverted. */
  fillWithImage(image: TexImageSource): void {
    const { gl } = this;
    const isVideo = image instanceof VideoFrame;
    const conversion = isVideo ? GL.NONE : GL.BROWSER_DEFAULT_WEBGL;
    this.shape = { width: 0, height: 0, channels: 4 };
    gl.bindTexture(GL.TEXTURE_2D, this.texture);
    gl.pixelStorei(GL.UNPACK_COLORSPACE_CONVERSION_WEBGL, conversion);
    gl.pixelStorei(GL.UNPACK_PREMULTIPLY_ALPHA_WEBGL, true);
    gl.texImage2D(GL.TEXTURE_2D, 0, GL.RGBA, GL.RGBA, GL.UNSIGNED_BYTE, image);
    gl.pixelStorei(GL.UNPACK_PREMULTIPLY_ALPHA_WEBGL, false);
  }

  /** Makes this what is drawn into and read from. */
  bind(): void {
    const { gl } = this;
    const isNew = !this.framebuffer;
    this.framebuffer ??= gl.createFramebuffer();
    gl.bindFramebuffer(GL.FRAMEBUFFER, this.framebuffer);
    if (!isNew) return;
    // prettier-ignore
    gl.framebufferTexture2D(GL.FRAMEBUFFER, GL.COLOR_ATTACHMENT0, GL.TEXTURE_2D, this.texture, 0);
  }

  /** Only four channels can be read on every GPU. */
  get isReadable(): boolean {
    this.bind();
    const offered = this.gl.getParameter(GL.IMPLEMENTATION_COLOR_READ_FORMAT);
    return offered === FORMATS[this.shape.channels].given;
  }

  /** Copies its bytes to the bound pixel pack buffer, from `offset` on. */
  pack(offset: number): void {
    const { width, height, channels } = this.shape;
    const { given } = FORMATS[channels];
    this.bind();
    this.gl.readPixels(0, 0, width, height, given, GL.UNSIGNED_BYTE, offset);
  }

  dispose(): void {
    this.gl.deleteFramebuffer(this.framebuffer);
    this.gl.deleteTexture(this.texture);
  }
}
