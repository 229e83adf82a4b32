// Writes SHADE(at) in the form that the sheet holds. A blended pass gives a
// colour multiplied by its opacity, and that opacity.

in vec2 at;
out vec4 written;

#define STORED(offset) toStored(SHADE(at + vec2(offset * texel, 0)), 1.0)

void main() {
  receive();
#if defined(SHEET_PACKED_LUMA)
  written = vec4(STORED(-0.375).x, STORED(-0.125).x, STORED(0.125).x, STORED(0.375).x);
#elif defined(SHEET_PACKED_CHROMA)
  written = vec4(STORED(-0.25).yz, STORED(0.25).yz);
#else
#ifdef BLENDED
  vec4 layer = SHADE(at);
  vec3 colour = layer.xyz;
  float opacity = layer.a;
#else
  vec3 colour = SHADE(at);
  float opacity = 1.0;
#endif
#if defined(SHEET_LUMA)
  written = vec4(toStored(colour, opacity).x, 0, 0, opacity);
#elif defined(SHEET_CHROMA)
  written = vec4(toStored(colour, opacity).yz, 0, opacity);
#else
  written = vec4(toRgb(colour), opacity);
#endif
#endif
}
