// Turns a source as it was decoded into standard-range BT.709, shrinking it.

// In an RGBA source, `sourceLuma` holds the whole picture.
uniform sampler2D sourceLuma, sourceChroma;
uniform mat3x2 sourceMap;
// From stored values to R'G'B'.
uniform mat4x3 signalToRgb;
// Reads along each side of a pixel, and that pixel's size.
uniform float taps;
uniform vec2 footprint;

// Behind transparent pixels: both black and white artwork show against it.
const vec3 MATTE = vec3(0.42, 0.42, 0.47);

vec3 readSignal(vec2 uv) {
  vec2 place = sourceMap * vec3(uv, 1);
  vec4 first = texture(sourceLuma, place);
#if defined(STORAGE_RGBA)
  return first.rgb + (1.0 - first.a) * MATTE;
#elif defined(STORAGE_WORDS)
  vec4 second = texture(sourceChroma, place);
  return vec3(first.r, second.rb) + 256.0 * vec3(first.g, second.ga);
#else
  return vec3(first.r, texture(sourceChroma, place).rg);
#endif
}

vec3 convert(vec2 uv) {
  vec3 sum = vec3(0);
  for (float row = 0.5; row < taps; row++) {
    for (float column = 0.5; column < taps; column++) {
      sum += readSignal(uv + (vec2(column, row) / taps - 0.5) * footprint);
    }
  }
  vec3 signal = sum / (taps * taps);
#ifdef LIGHT_READY
  return fromStored(signal);
#else
  return fromRgb(toStandard(clamp(signalToRgb * vec4(signal, 1), 0.0, 1.0)));
#endif
}
