// An old colour print: its blues have faded and its paper has yellowed.

vec3 grade(vec3 colour) {
  float luma = 0.08 + 0.83 * contrast(colour.x, 0.2);
  vec2 aged = colour.yz * vec2(0.42, 0.75);
  return vec3(luma, aged + mix(hue(0.09, 0.03, 0.02), hue(0.15, 0.085, -0.02), luma));
}
