interface Graphics {
  /** Whether the processor draws, for want of a GPU. */
  isSoftware: boolean;
  maxTextureSide: number;
}

let known: Graphics | undefined;

export const graphics = (): Graphics => (known ??= inspect());

function inspect(): Graphics {
  // Not every WebKit has WebGL on an OffscreenCanvas.
  const gl = document.createElement("canvas").getContext("webgl2");
  const info = gl?.getExtension("WEBGL_debug_renderer_info");
  const renderer = info && gl?.getParameter(info.UNMASKED_RENDERER_WEBGL);
  const found = {
    isSoftware: /swiftshader|llvmpipe|software|basic render/i.test(renderer),
    maxTextureSide: gl?.getParameter(gl.MAX_TEXTURE_SIZE) ?? 4096,
  };
  gl?.getExtension("WEBGL_lose_context")?.loseContext();
  return found;
}
