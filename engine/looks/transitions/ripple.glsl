// A drop falls in the middle, and its rings carry the next shot outwards.

const float RINGS_WIDTH = 0.55;

vec3 look(vec2 uv) {
  vec2 point = centred(uv);
  float radius = length(point) + 1e-4;
  float front = progress * (0.5 * length(frameSize) + RINGS_WIDTH);
  float passed = unit((front - radius) / RINGS_WIDTH);
  float wave = (swell(fract(3.0 * passed)) - 0.5) * swell(passed);
  vec2 place = mirrored(uv + 0.07 * wave * point / (radius + 0.05) / frameSize);
  vec3 colour = either(place, place, smoothstep(0.3, 0.7, passed));
  return colour * (1.0 + 0.3 * wave);
}
