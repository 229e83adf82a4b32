// Red and blue spring apart on each beat, as through a cheap prism.

vec3 look(vec2 uv) {
  float spread = 0.005 + 0.028 * decay(beatAge, 0.4);
  vec2 shift = spread * (vec2(1, 0.25) / frameSize + (uv - 0.5));
  vec3 colour = picture(uv);
  float red = toRgb(picture(mirrored(uv + shift))).r;
  float blue = toRgb(picture(mirrored(uv - shift))).b;
  return vec3(colour.x, fromRgb(vec3(red, toRgb(colour).g, blue)).yz);
}
