// A mosaic, whose squares grow with the strength.

float cell() {
  return 1.0 / floor(mix(90.0, 12.0, sqrt(strength)));
}

vec3 soften(vec2 uv) {
  vec2 reach = 0.25 * cell() / frameSize;
  vec2 other = vec2(reach.x, -reach.y);
  return 0.25 * (picture(uv + reach) + picture(uv - reach) + picture(uv + other) + picture(uv - other));
}

vec3 look(vec2 uv) {
  return softened(uncentred((floor(centred(uv) / cell()) + 0.5) * cell()));
}
