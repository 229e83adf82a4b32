// Writes SHADE(at), a colour with its opacity, in the form that the sheet holds.

in vec2 at;
out vec4 written;
// The width of one of the sheet's texels.
uniform float texel;

#define STORED(offset) toStored(SHADE(at + vec2(offset * texel, 0)))

void main() {
#if defined(SHEET_PACKED_LUMA)
  written = vec4(STORED(-0.375).x, STORED(-0.125).x, STORED(0.125).x, STORED(0.375).x);
#elif defined(SHEET_PACKED_CHROMA)
  written = vec4(STORED(-0.25).yz, STORED(0.25).yz);
#else
  vec4 colour = SHADE(at);
#if defined(SHEET_LUMA)
  written = vec4(toStored(colour).x, 0, 0, colour.a);
#elif defined(SHEET_CHROMA)
  written = vec4(toStored(colour).yz, 0, colour.a);
#else
  written = vec4(toRgb(colour.xyz), colour.a);
#endif
#endif
}
