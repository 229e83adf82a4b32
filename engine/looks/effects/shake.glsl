// Each beat jolts the camera. The picture is enlarged by more than it moves.

vec3 look(vec2 uv) {
  float moment = frameNumber();
  vec2 way = vec2(2.0 * mod(moment, 2.0) - 1.0, 2.0 * random(moment, 1.0) - 1.0);
  vec2 jolt = 0.036 * decay(beatAge, 0.4) * way / frameSize;
  return picture(zoomed(uv, 1.08) + jolt);
}
