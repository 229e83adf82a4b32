// A night club: warm colours turn magenta, cold ones cyan, shadows indigo.

vec3 grade(vec3 colour) {
  float luma = 0.95 * contrast(colour.x, 0.55);
  float warmth = colour.z - colour.y;
  vec2 tube = warmth > 0.0 ? hue(1.0, 0.0, 0.65) : -hue(0.0, 0.75, 1.0);
  vec2 room = mix(hue(0.03, -0.02, 0.2), hue(0.03, 0.0, 0.07), luma);
  return vec3(luma, 0.55 * colour.yz + 1.1 * warmth * tube + room);
}
