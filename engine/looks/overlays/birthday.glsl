// Bunting swings overhead, balloons rise in the margins, and stars twinkle.

const int BALLOON = 0, STAR = 1, FLAG = 2;
const int FLAGS = 20;
const float FLAG_WIDTH = 0.112;
const vec3 COLOURS[5] = vec3[](
  vec3(0.98, 0.36, 0.42),
  vec3(1.0, 0.78, 0.25),
  vec3(0.3, 0.78, 0.72),
  vec3(0.4, 0.6, 1.0),
  vec3(0.95, 0.55, 0.85)
);

Piece balloon(int index) {
  float near = float(index) / 9.0;
  float seconds = mix(10.0, 6.5, near);
  float swing = sin(1.1 * time + 2.0 * float(index));
  float age = fract(time / seconds + 0.382 * float(index));
  vec2 centre = vec2(
    inMargin(index, trait(index, 1, 0.1, 0.75)) + 0.02 * swing,
    (0.5 - age) * (frameSize.y + 0.5)
  );
  vec2 size = mix(0.045, 0.085, near) * vec2(1, 2.4);
  return Piece(BALLOON, centre, size, 0.13 * swing, COLOURS[index % 5], 0.96);
}

Piece star(int index) {
  vec2 centre = vec2(
    inMargin(index, 1.4 * lapTrait(index, 1, 2.0)),
    (lapTrait(index, 2, 2.0) - 0.5) * frameSize.y
  );
  float size = trait(index, 3, 0.016, 0.034) * swell(life(index, 2.0));
  return Piece(STAR, centre, vec2(size), time + float(index), vec3(1.0, 0.87, 0.4), 1.0);
}

Piece flag(int index) {
  float across = (float(index - FLAGS / 2) + 0.5) * FLAG_WIDTH;
  float along = 2.0 * across / frameSize.x;
  vec2 hook = vec2(across, 0.1 * (1.0 - along * along) + 0.01 - 0.5 * frameSize.y);
  float angle = -0.4 * along / frameSize.x + 0.07 * sin(0.5 * TURN * beats + float(index));
  vec2 size = vec2(0.52 * FLAG_WIDTH, 0.062);
  return Piece(FLAG, hook + turned(vec2(0, size.y), angle), size, angle, COLOURS[index % 5], 1.0);
}

Piece place(int index) {
  if (index < 10) return balloon(index);
  if (index < 26) return star(index);
  if (index < 26 + FLAGS) return flag(index - 26);
  return NOTHING;
}

vec4 paintBalloon(Piece piece, vec2 point) {
  vec2 at = point * vec2(1, 2.4) + vec2(0, 1.2);
  float body = length(vec2(at.x / (0.95 - 0.13 * at.y), at.y / 1.15)) - 1.0;
  float knot = max(abs(at.x) - 0.8 * (at.y - 1.1), at.y - 1.28);
  float cord = max(abs(at.x - 0.12 * swell(fract(0.5 * at.y - 0.6))) - 0.018, 1.2 - at.y);
  float rubber = filled(piece, min(body, knot));
  float light = 0.78 + 0.28 * glow(at + vec2(0.3, 0.4), 1.6);
  vec3 rgb = piece.rgb * light + 0.5 * glow((at + vec2(0.4, 0.55)) * vec2(1.4, 1), 0.36);
  return vec4(mix(vec3(1), rgb, rubber), max(rubber, 0.8 * filled(piece, cord)));
}

vec4 paint(Piece piece, vec2 point) {
  if (piece.shape == BALLOON) return paintBalloon(piece, point);
  if (piece.shape == FLAG) {
    float cloth = filled(piece, max(abs(point.x) - 0.45 * (1.0 - point.y), -1.0 - point.y));
    float tape = filled(piece, abs(point.y + 0.94) - 0.06);
    return vec4(mix(piece.rgb * (0.95 - 0.07 * point.x), vec3(1), tape), max(cloth, tape));
  }
  // Folded into half of one of the five points.
  vec2 at = folded(folded(vec2(abs(point.x), point.y), vec2(-0.809, 0.588)), vec2(0.809, 0.588));
  return vec4(piece.rgb, filled(piece, dot(vec2(abs(at.x), at.y - 1.0), vec2(0.917, 0.4))));
}
