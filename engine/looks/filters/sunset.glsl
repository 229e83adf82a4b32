// Plum shadows, rose middle tones and golden lights.

vec3 grade(vec3 colour) {
  float luma = 0.03 + 0.92 * contrast(colour.x, 0.25);
  vec2 tint = mix(hue(0.12, -0.02, 0.12), hue(0.24, 0.04, -0.1), ease(1.3 * luma));
  return vec3(luma, 0.9 * colour.yz + tint * (1.0 - 0.6 * luma * luma));
}
