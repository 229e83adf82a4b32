// The ground of the outro: the icon's violet and rose, with a light that spreads.

vec3 outro(vec2 uv) {
  float rosiness = squared(unit(dot(uv, vec2(0.35, 0.65)) - 0.15 + 0.1 * progress));
  vec3 ground = mix(fromRgb(vec3(0.4, 0.16, 0.84)), fromRgb(vec3(0.86, 0.26, 0.5)), rosiness);
  float light = glow(centred(uv), 0.5 + 0.7 * (1.0 - decay(progress, 0.5)));
  return ground * (0.72 + 0.42 * light);
}
