// The whole frame streaks sideways, edges too, and most on the beat.

const float TAPS = 12.0;

float speed() {
  return decay(beatAge, 0.5);
}

vec3 soften(vec2 uv) {
  vec2 streak = mix(0.04, 0.13, speed()) * vec2(1, -0.18) / frameSize;
  vec3 sum = vec3(0);
  for (float tap = 0.5; tap < TAPS; tap++) {
    sum += picture(mirrored(uv + streak * (tap / TAPS - 0.5)));
  }
  return sum / TAPS;
}

vec3 look(vec2 uv) {
  return mix(picture(uv), softened(uv), mix(0.5, 0.95, speed()));
}
