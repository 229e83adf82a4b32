// A white flash on the beat, never more than three in a second.

vec3 look(vec2 uv) {
  return lighten(picture(uv), 0.72 * decay(flashAge, 0.27) * WHITE);
}
