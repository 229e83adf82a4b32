// The lens loses focus on one shot and finds it on the next.

const float TAPS = 8.0;
// Turns by the golden angle, which spreads the reads evenly over a disc.
const mat2 NEXT_TAP = mat2(-0.73737, 0.67549, -0.67549, -0.73737);

vec2 breathing(vec2 uv) {
  return zoomed(uv, 1.0 + 0.08 * swell(progress));
}

vec3 soften(vec2 uv) {
  vec2 arm = vec2(0.028 * swell(progress), 0);
  vec3 sum = vec3(0);
  for (float tap = 0.5; tap < TAPS; tap++) {
    arm = NEXT_TAP * arm;
    vec2 place = breathing(uv) + arm * sqrt(tap / TAPS) / frameSize;
    sum += either(place, place, step(tap / TAPS, handover(0.14)));
  }
  return sum / TAPS;
}

vec3 look(vec2 uv) {
  float lost = smoothstep(0.5, 0.95, swell(progress));
  if (lost > 0.0) return mix(softened(uv), hazy(uv), lost);
  return throughSoftness(uv, breathing(uv));
}
