// Deeper contrast and richer colour, most where the colour was weak.

vec3 grade(vec3 colour) {
  float richness = 1.55 - 0.4 * unit(length(colour.yz) / 0.25);
  return vec3(contrast(colour.x, 0.35), colour.yz * richness);
}
