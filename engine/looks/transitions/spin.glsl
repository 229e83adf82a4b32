// The frame whirls round, and comes to rest on the next shot.

const float TAPS = 9.0;

vec2 whirled(vec2 uv) {
  // The tangent of half the angle, which spares a sine and a cosine.
  float lean = -1.1 * (rush(progress) - step(0.5, progress));
  vec2 point = centred(uv) / ((1.0 + lean * lean) * (1.0 + 0.9 * swell(progress)));
  return (1.0 - lean * lean) * point + 2.0 * lean * vec2(-point.y, point.x);
}

vec3 soften(vec2 uv) {
  vec2 point = whirled(uv);
  vec2 trail = 0.26 * swell(progress) * vec2(-point.y, point.x);
  vec3 sum = vec3(0);
  for (float tap = 0.5; tap < TAPS; tap++) {
    sum += nearer(mirrored(uncentred(point + trail * (tap / TAPS - 0.5))));
  }
  return sum / TAPS;
}

vec3 look(vec2 uv) {
  return throughSoftness(uv, mirrored(uncentred(whirled(uv))));
}
