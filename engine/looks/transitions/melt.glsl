// The last shot runs away downwards, its shadows first and its lights last.

vec3 look(vec2 uv) {
  vec3 last = outgoing(uv - vec2(0, 0.16 * squared(progress) * uv.y));
  float hold = 0.65 * unit(last.x) + 0.35 * uv.y;
  float amount = ease((1.16 * progress - hold) / 0.16);
  return mix(last, incoming(uv), amount);
}
