// The exposure climbs until the picture burns out, and falls on the next.

vec3 look(vec2 uv) {
  float burn = swell(progress);
  vec3 colour = either(uv, uv, handover(0.06));
  float gain = 3.0 * burn;
  float exposed = colour.x * (1.0 + gain) / (1.0 + gain * unit(colour.x));
  vec3 bright = vec3(exposed, colour.yz * (1.0 - 0.5 * burn));
  return mix(bright, WHITE, 0.85 * burn * burn * burn);
}
