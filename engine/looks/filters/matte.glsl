// A print on uncoated paper: no true black or white, and quiet colour.

vec3 grade(vec3 colour) {
  float luma = 0.13 + 0.73 * contrast(colour.x, 0.35);
  return vec3(luma, 0.62 * colour.yz + hue(0.0, 0.012, 0.02) * (1.0 - luma));
}
