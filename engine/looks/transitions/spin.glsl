// The frame whirls round, and comes to rest on the next shot.

const float TAPS = 10.0;

vec2 whirled(vec2 uv, float lag) {
  float angle = 0.3 * TURN * (rush(progress) - step(0.5, progress));
  float scale = 1.0 + 0.9 * swell(progress);
  return mirrored(uncentred(turned(centred(uv), lag - angle) / scale));
}

vec3 soften(vec2 uv) {
  vec3 sum = vec3(0);
  for (float tap = 0.5; tap < TAPS; tap++) {
    vec2 place = whirled(uv, 0.3 * swell(progress) * (tap / TAPS - 0.5));
    sum += either(place, place, step(0.5, progress));
  }
  return sum / TAPS;
}

vec3 look(vec2 uv) {
  return throughSoftness(uv, whirled(uv, 0.0));
}
