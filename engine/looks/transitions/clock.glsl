// A hand sweeps round from twelve, trailing a glow and the next shot.

const float FEATHER = 0.012;

vec3 look(vec2 uv) {
  vec2 point = centred(uv);
  float hour = 0.5 - atan(point.x, point.y + 1e-6) / TURN;
  float behind = ease(progress) * (1.0 + FEATHER) - hour;
  float amount = ease(behind / FEATHER);
  float trail = amount * decay(behind, 0.09) * unit(3.0 * swell(progress));
  return lighten(either(uv, uv, amount), 0.3 * trail * WHITE);
}
