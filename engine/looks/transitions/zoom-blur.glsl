// The camera rushes forwards so fast that the picture streaks from its centre.

const float TAPS = 9.0;

float closeness() {
  return 1.0 + 0.55 * swell(progress);
}

vec3 soften(vec2 uv) {
  vec3 sum = vec3(0);
  for (float tap = 0.5; tap < TAPS; tap++) {
    float reach = 0.42 * swell(progress) * tap / TAPS;
    vec2 place = zoomed(uv, closeness() * (1.0 + reach));
    sum += either(place, place, step(tap / TAPS, handover(0.12)));
  }
  return lighten(sum / TAPS, 0.14 * swell(progress) * WHITE);
}

vec3 look(vec2 uv) {
  return throughSoftness(uv, zoomed(uv, closeness()));
}
