// The next shot rises like a sheet and shades the one that it covers.

vec3 look(vec2 uv) {
  float risen = ease(progress);
  float top = 1.0 - risen;
  float above = (top - uv.y) * frameSize.y;
  float amount = inside(above);
  float shade = 0.25 * risen + 0.3 * decay(above, 0.16) * unit(8.0 * risen);
  vec3 colour = either(uv + vec2(0, 0.3 * risen), uv - vec2(0, top), amount);
  return colour * (1.0 - shade * (1.0 - amount));
}
