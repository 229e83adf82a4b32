// Warm light spills over the film and hides the join.

vec3 soften(vec2 uv) {
  vec2 point = uv - vec2(1.3 * progress - 0.15, 0.5);
  point.x += 0.12 * sin(5.0 * uv.y + 4.0 * progress);
  vec3 light = glow(point * vec2(1, 0.5), 0.75) * vec3(0.95, 0.3, 0.05);
  light += glow(point * vec2(1, 0.6) + vec2(0.05, 0.12), 0.42) * vec3(0.5, 0.6, 0.35);
  light += glow(point + vec2(0.35, -0.4), 0.6) * vec3(0.7, 0.08, 0.35);
  return fromRgb(min(light * 1.25 * swell(progress), 1.0));
}

vec3 look(vec2 uv) {
  return lighten(either(uv, uv, handover(0.12)), softened(uv));
}
