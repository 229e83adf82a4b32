// Hard black and white, with deep shadows.

vec3 grade(vec3 colour) {
  float darker = colour.x - 0.12 * colour.x * (1.0 - colour.x);
  return vec3(contrast(contrast(darker, 0.8), 0.25), 0, 0);
}
