// The exposure climbs until the picture burns out, and falls on the next.

vec3 look(vec2 uv) {
  float burn = swell(progress);
  vec3 colour = either(uv, uv, handover(0.06));
  float exposed = unit(colour.x * (1.0 + 1.6 * burn));
  vec3 bright = vec3(exposed, colour.yz * (1.0 - burn * exposed));
  return mix(bright, WHITE, 0.85 * burn * burn);
}
