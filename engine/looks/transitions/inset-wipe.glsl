// The next shot arrives as a tilted print with a white border, and fills the frame.

const float BORDER = 0.018;

vec3 look(vec2 uv) {
  float grown = ease(progress);
  float tilt = 0.22 * (1.0 - grown);
  vec2 point = centred(uv);
  point += tilt * vec2(-point.y, point.x);
  vec2 past = abs(point) - 0.5 * grown * frameSize;
  float gap = max(past.x, past.y);
  float presence = unit(14.0 * grown);
  float amount = inside(gap) * presence;
  float print = inside(gap - BORDER) * presence;
  vec2 within = zoomed(uncentred(point), mix(0.5, 1.0, grown));
  vec3 colour = either(zoomed(uv, 1.0 + 0.1 * grown), within, amount);
  float shade = (0.25 * grown + 0.3 * presence * decay(gap, 0.12)) * (1.0 - print);
  return mix(colour * (1.0 - shade), WHITE, print - amount);
}
