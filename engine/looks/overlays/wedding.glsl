// Rose petals tumble down, hearts rise in the margins, and gold glints.

const int PETAL = 0, HEART = 1, GLINT = 2;

Piece petal(int index) {
  float near = squared(trait(index, 1, 0.0, 1.0));
  float tumble = time * trait(index, 2, 1.2, 2.6) + float(index);
  vec2 size = mix(0.02, 0.05, near) * vec2(0.55 + 0.3 * cos(tumble), 1);
  vec3 rgb = mix(vec3(1.0, 0.66, 0.74), vec3(1.0, 0.93, 0.92), trait(index, 3, 0.0, 1.0));
  vec2 centre = falling(index, mix(11.0, 6.0, near), 0.06);
  return Piece(PETAL, centre, size, 0.6 * tumble, rgb, 0.95);
}

Piece heart(int index) {
  float age = life(index, 5.0);
  float swing = sin(2.0 * time + float(index));
  vec2 centre = vec2(
    inMargin(index, 0.2 + 0.6 * lapTrait(index, 1, 5.0)) + 0.015 * swing,
    frameSize.y * (0.55 - 0.7 * age)
  );
  float size = trait(index, 2, 0.028, 0.05) * (1.0 + 0.18 * decay(beatAge, 0.35));
  vec3 rgb = index % 3 == 0 ? vec3(1.0, 0.97, 0.95) : vec3(0.98, 0.42, 0.55);
  return Piece(HEART, centre, vec2(size), 0.2 * swing, rgb, unit(4.0 * (1.0 - age)));
}

Piece sparkle(int index) {
  vec2 spot = vec2(lapTrait(index, 1, 1.7), lapTrait(index, 2, 1.7));
  float size = trait(index, 3, 0.02, 0.05) * swell(life(index, 1.7));
  return Piece(GLINT, centred(spot), vec2(size), 0.0, vec3(1.0, 0.9, 0.62), 1.0);
}

Piece place(int index) {
  if (index < 34) return petal(index);
  if (index < 44) return heart(index);
  if (index < 60) return sparkle(index);
  return NOTHING;
}

float heartDistance(vec2 point) {
  vec2 side = vec2(abs(point.x), point.y);
  float lobe = length(side - vec2(0.44, -0.34)) - 0.52;
  float tip = max(dot(side - vec2(0, 0.9), vec2(0.737, 0.676)), 0.3 * side.x - 0.23 - side.y);
  return min(lobe, max(tip, length(side - vec2(0, 0.1)) - 0.84));
}

vec4 paint(Piece piece, vec2 point) {
  if (piece.shape == GLINT) return vec4(piece.rgb, glint(point));
  if (piece.shape == HEART) {
    float shine = 0.25 * glow(point + vec2(0.45), 0.6);
    return vec4(piece.rgb + shine, filled(piece, heartDistance(point)));
  }
  // Broad and notched at the top, narrowing to its stem.
  float outline = length(vec2(point.x / (0.8 - 0.38 * point.y), point.y)) - 0.95;
  float notch = 0.16 - length(point - vec2(0, -1.02));
  vec3 blush = vec3(0.04, 0.2, 0.16) * unit(0.5 + 0.5 * point.y + 0.3 * point.x);
  return vec4(piece.rgb - blush, filled(piece, max(outline, notch)));
}
