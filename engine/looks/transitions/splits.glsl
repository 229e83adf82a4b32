// The frame splits into four strips, which slide up and down in turn.

const float STRIPS = 4.0;

vec3 look(vec2 uv) {
  float strip = floor(uv.x * STRIPS);
  float way = 1.0 - 2.0 * mod(strip, 2.0);
  float slid = rush(1.3 * progress - 0.1 * strip);
  float moved = uv.y + way * slid;
  float amount = inside((0.5 - way * (moved - 0.5)) * frameSize.y);
  vec3 colour = either(vec2(uv.x, moved), vec2(uv.x, moved - way), amount);
  float toSeam = abs(uv.x - clamp(round(uv.x * STRIPS), 1.0, STRIPS - 1.0) / STRIPS);
  float seam = inside(toSeam * frameSize.x - 0.004) * unit(3.0 * swell(progress));
  return mix(colour, WHITE, seam);
}
