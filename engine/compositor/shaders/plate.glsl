// A plate is a luma texture and a chroma texture, in video range.

const vec3 PLATE_BLACK = vec3(16, 128, 128) / 255.0;
const vec3 PLATE_RANGE = vec3(219, 224, 224) / 255.0;

vec3 fromStored(vec3 stored) {
  return stored * (1.0 / PLATE_RANGE) - PLATE_BLACK / PLATE_RANGE;
}

// The colour is already multiplied by its opacity.
vec3 toStored(vec3 colour, float opacity) {
  return colour * PLATE_RANGE + PLATE_BLACK * opacity;
}

vec3 readPlate(sampler2D luma, sampler2D chroma, vec2 uv) {
#if defined(SHEET_LUMA) || defined(SHEET_PACKED_LUMA)
  return vec3(fromStored(texture(luma, uv).rrr).x, 0, 0);
#else
  return fromStored(vec3(texture(luma, uv).r, texture(chroma, uv).rg));
#endif
}
