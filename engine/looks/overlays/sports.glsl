// A broadcast package: racing streaks, running chevrons and corners that hit the beat.

const int STREAK = 0, CHEVRON = 1, BRACKET = 2;
const vec3 VOLT = vec3(0.82, 1.0, 0.1);
const float SLANT = -0.32;

Piece streak(int index) {
  float seconds = trait(index, 1, 0.55, 1.1);
  float edge = index % 2 == 0 ? -1.0 : 1.0;
  float lane = edge * frameSize.y * (0.28 + 0.24 * lapTrait(index, 2, seconds));
  float along = (life(index, seconds) - 0.5) * (frameSize.x + 1.2);
  vec2 centre = vec2(0, lane) + turned(vec2(along, 0), SLANT);
  vec2 size = vec2(trait(index, 3, 0.14, 0.34), 0.003 + 0.011 * squared(trait(index, 4, 0.0, 1.0)));
  return Piece(STREAK, centre, size, SLANT, index % 3 == 0 ? VOLT : vec3(1), 0.9);
}

Piece chevron(int index) {
  float rank = float(index % 5);
  float side = index < 5 ? 1.0 : -1.0;
  vec2 centre = side * (vec2(-0.5, 0.5) * frameSize + vec2(0.13 + 0.05 * rank, -0.125));
  float lit = decay(fract(beats - rank / 8.0), 0.9);
  return Piece(CHEVRON, centre, vec2(0.03), side > 0.0 ? 0.0 : 0.5 * TURN, VOLT, 0.35 + 0.65 * lit);
}

Piece bracket(int index) {
  float angle = 0.25 * TURN * float(index);
  float margin = 0.12 - 0.018 * decay(beatAge, 0.3);
  vec2 centre = sign(turned(vec2(-1), angle)) * (0.5 * frameSize - margin);
  return Piece(BRACKET, centre, vec2(0.07), angle, vec3(1), 0.95);
}

Piece place(int index) {
  if (index < 18) return streak(index);
  if (index < 28) return chevron(index - 18);
  if (index < 32) return bracket(index - 28);
  return NOTHING;
}

vec4 paint(Piece piece, vec2 point) {
  float box = max(abs(point.x), abs(point.y)) - 1.0;
  if (piece.shape == BRACKET) {
    return vec4(piece.rgb, filled(piece, max(box, min(point.x, point.y) + 0.84)));
  }
  if (piece.shape == CHEVRON) {
    float arrow = abs(point.x + 0.8 * abs(point.y) - 0.4) - 0.42;
    return vec4(piece.rgb, filled(piece, max(box, 0.8 * arrow)));
  }
  float head = unit(0.5 + 0.5 * point.x);
  float width = head * unit(12.0 * (1.0 - point.x));
  return vec4(piece.rgb, head * filled(piece, abs(point.y) - width));
}
