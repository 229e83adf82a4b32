// Teal and orange: skin stays warm, and the rest cools and recedes.

const vec2 ORANGE = vec2(-0.7, 0.714);

vec3 grade(vec3 colour) {
  float luma = 0.025 + 0.92 * contrast(colour.x, 0.45);
  float warmth = dot(colour.yz, ORANGE);
  vec2 chroma = mix(colour.yz, warmth * ORANGE, 0.55);
  float skin = smoothstep(0.01, 0.09, warmth);
  vec2 teal = hue(-0.13, 0.02, 0.05) * (1.0 - 0.75 * skin);
  return vec3(luma, chroma + mix(teal, hue(0.05, 0.02, -0.03), luma * luma));
}
