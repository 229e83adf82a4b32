// A ring opens from the centre, with the next shot settling inside it.

vec3 look(vec2 uv) {
  float opened = ease(progress);
  float gap = length(centred(uv)) - (opened * (0.5 * length(frameSize) + 0.04) - 0.02);
  float amount = inside(gap);
  vec3 colour = either(
    zoomed(uv, 1.0 + 0.2 * opened),
    zoomed(uv, 1.3 - 0.3 * opened),
    amount
  );
  float shadow = 0.35 * decay(gap, 0.14) * (1.0 - amount) * unit(8.0 * opened);
  return mix(colour * (1.0 - shadow), WHITE, inside(abs(gap) - 0.006));
}
