function claimGpu() {
  const gl = WebGL2RenderingContext.prototype;
  const { getParameter } = gl;
  const UNMASKED_RENDERER = 0x9246;
  gl.getParameter = function (name) {
    return name === UNMASKED_RENDERER ? "A GPU" : getParameter.call(this, name);
  };
}

/** Frames cannot be copied in, and the encoder is given the canvas. */
function hideSamples() {
  Object.defineProperty(navigator, "vendor", { value: "Apple" });
  VideoFrame.prototype.copyTo = () =>
    Promise.reject(new DOMException("Opaque frame", "NotSupportedError"));
}

/** Scripts that send the compositor down each of its ways in and out. */
export const ROUTES = {
  "without a GPU": undefined,
  "as with a GPU": claimGpu,
  "with whole frames in and out": hideSamples,
};
