// Soft black and white, with open shadows.

vec3 grade(vec3 colour) {
  float opened = colour.x + 0.3 * colour.x * (1.0 - colour.x);
  return vec3(0.04 + 0.94 * contrast(opened, 0.12), 0, 0);
}
