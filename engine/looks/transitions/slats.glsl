// Blinds turn over from the top down, with the next shot on their backs.

const float SLAT_HEIGHT = 0.16;

vec3 look(vec2 uv) {
  float count = floor(frameSize.y / SLAT_HEIGHT);
  float slat = floor(uv.y * count);
  float opened = ease(1.6 * progress - 0.6 * slat / (count - 1.0));
  float down = fract(uv.y * count);
  float amount = unit((opened - down) * SLAT_HEIGHT / pixel + opened);
  float shadow = 0.4 * swell(opened) * decay(down - opened, 0.45);
  vec3 colour = either(uv, uv, amount);
  return colour * (1.0 - shadow * (1.0 - amount));
}
