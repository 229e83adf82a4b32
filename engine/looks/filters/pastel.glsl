// Bright and airy, with lilac shadows and powdery colour.

vec3 grade(vec3 colour) {
  float lifted = mix(colour.x, 1.0 - squared(1.0 - colour.x), 0.55);
  vec2 tint = mix(hue(0.04, 0.0, 0.11), hue(0.05, 0.0, 0.01), lifted);
  return vec3(0.13 + 0.84 * lifted, 0.82 * colour.yz + tint);
}
