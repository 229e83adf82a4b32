// The next shot comes from the right and pushes the last one out.

vec3 look(vec2 uv) {
  float moved = uv.x + rush(progress);
  float amount = inside((1.0 - moved) * frameSize.x);
  return either(vec2(moved, uv.y), vec2(moved - 1.0, uv.y), amount);
}
