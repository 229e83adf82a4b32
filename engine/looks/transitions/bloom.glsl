// The lights of both shots swell into a glow, through which they change places.

vec3 soften(vec2 uv) {
  vec3 colour = either(uv, uv, handover(0.3));
  return vec3(smoothstep(0.1, 0.75, colour.x), 1.8 * colour.yz);
}

vec3 look(vec2 uv) {
  vec3 light = hazy(uv);
  light = vec3(0.1 + 0.82 * light.x, light.yz + hue(0.1, 0.04, 0.0));
  return lighten(either(uv, uv, handover(0.08)), swell(progress) * light);
}
