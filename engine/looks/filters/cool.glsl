// Clear winter air: blue shadows and crisp whites.

vec3 grade(vec3 colour) {
  float luma = contrast(colour.x, 0.2);
  vec2 ice = hue(-0.08, 0.02, 0.13) * unit(4.0 * luma) * (1.0 - 0.7 * luma);
  return vec3(luma, 0.88 * colour.yz + 1.2 * ice);
}
