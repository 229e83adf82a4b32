// The sun crosses the lens, with a blue streak and a train of ghosts.

vec3 ghost(vec2 point, vec2 centre, float radius, vec3 rgb) {
  float edge = length(point - centre) / radius;
  return rgb * (0.55 + 0.45 * edge * edge) * (1.0 - smoothstep(0.85, 1.0, edge));
}

vec3 soften(vec2 uv) {
  vec2 point = centred(uv);
  vec2 sun = frameSize * vec2(1.2 * progress - 0.48, 0.14 * progress - 0.27);
  vec2 offset = point - sun;
  float far = length(offset);
  float rays = 0.8 + 0.2 * sin(9.0 * atan(offset.y, offset.x) + 3.0 * progress);
  vec3 light = vec3(1.0, 0.82, 0.6) * (0.16 * rays / (far + 0.04));
  light += vec3(0.3, 0.55, 1.0) * (0.016 / (abs(offset.y) + 0.012));
  light += ghost(point, -0.3 * sun, 0.07, vec3(0.1, 0.3, 0.25));
  light += ghost(point, -0.8 * sun, 0.15, vec3(0.26, 0.12, 0.3));
  light += ghost(point, -1.35 * sun, 0.26, vec3(0.08, 0.14, 0.28));
  return fromRgb(1.0 - exp(-1.7 * swell(progress) * light));
}

vec3 look(vec2 uv) {
  return lighten(either(uv, uv, handover(0.08)), softened(uv));
}
