// The camera rocks, reaching one side on a beat and the other on the next.

const float MOST_TILT = 0.05;

vec3 look(vec2 uv) {
  float tilt = MOST_TILT * (1.0 - 2.0 * swell(fract(0.5 * beats)));
  vec2 point = centred(uv);
  point += tilt * vec2(-point.y, point.x);
  float cover = 1.0 + MOST_TILT * max(frameSize.x, frameSize.y);
  return picture(uncentred(point / cover));
}
