// A whip pan: the camera swings sideways from one shot to the next.

const float TAPS = 12.0;

vec3 panorama(vec2 uv, float lag) {
  float across = uv.x + rush(progress) + lag;
  vec2 place = vec2(across, uv.y);
  return either(mirrored(place), mirrored(place - vec2(1, 0)), step(1.0, across));
}

vec3 soften(vec2 uv) {
  float smear = 0.24 * swell(progress);
  vec3 sum = vec3(0);
  for (float tap = 0.5; tap < TAPS; tap++) {
    sum += panorama(uv, smear * (tap / TAPS - 0.5));
  }
  return sum / TAPS;
}

vec3 look(vec2 uv) {
  float soft = unit(6.0 * swell(progress));
  return soft < 1.0 ? mix(panorama(uv, 0.0), softened(uv), soft) : softened(uv);
}
