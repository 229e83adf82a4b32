// The lens loses focus on one shot and finds it on the next.

vec2 breathing(vec2 uv) {
  return zoomed(uv, 1.0 + 0.08 * swell(progress));
}

vec3 soften(vec2 uv) {
  vec2 reach = 0.006 * swell(progress) / frameSize;
  vec2 place = breathing(uv);
  float amount = handover(0.14);
  return 0.5 * (
    either(place + reach, place + reach, amount) +
    either(place - reach, place - reach, amount)
  );
}

vec3 look(vec2 uv) {
  float lost = unit((swell(progress) - 0.5) / 0.35);
  if (lost > 0.0) return mix(softened(uv), hazy(uv), lost);
  return throughSoftness(uv, breathing(uv));
}
