// Late afternoon: amber middle tones, a little brighter.

vec3 grade(vec3 colour) {
  float middle = 4.0 * colour.x * (1.0 - colour.x);
  vec2 amber = hue(0.11, 0.035, -0.035) * (0.25 + 0.75 * middle);
  return vec3(colour.x + 0.03 * middle, 1.1 * colour.yz + amber);
}
