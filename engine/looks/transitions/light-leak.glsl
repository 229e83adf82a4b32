// Warm light spills over the film and hides the join.

vec3 soften(vec2 uv) {
  vec2 point = uv - vec2(1.3 * progress - 0.15, 0.5);
  point.x += 0.1 * sin(3.5 * uv.y + 4.0 * progress);
  vec3 light = glow(point * vec2(1, 0.5), 0.8) * vec3(2.0, 0.55, 0.15);
  light += glow(point * vec2(1, 0.6) + vec2(0.05, 0.12), 0.5) * vec3(1.2, 1.3, 0.9);
  light += glow(point + vec2(0.35, -0.4), 0.6) * vec3(0.9, 0.1, 0.35);
  return fromRgb(1.0 - exp(-swell(progress) * light));
}

vec3 look(vec2 uv) {
  return lighten(either(uv, uv, handover(0.08)), softened(uv));
}
