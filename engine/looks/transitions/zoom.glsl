// The camera dives into one shot and settles back from the next.

vec3 look(vec2 uv) {
  float dive = 1.0 + 1.8 * squared(progress);
  float settle = 1.0 + 1.8 * squared(1.0 - progress);
  return either(zoomed(uv, dive), zoomed(uv, settle), handover(0.12));
}
