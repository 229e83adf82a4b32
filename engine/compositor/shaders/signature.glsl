// The outro's pieces: the four bars of the app's mark, and its name below them.

const int BAR = 0, B = 1, E = 2, A = 3, T = 4, C = 5, U = 6;
const int LETTERS[7] = int[](B, E, A, T, C, U, T);
// Each letter's centre, in letter sizes.
const float LETTER_PLACES[7] = float[](-3.07, -1.92, -0.72, 0.33, 1.3, 2.31, 3.3);
const float LETTER_SIZE = 0.08, STROKE = 0.115;

// As in assets/mark.svg, whose 100 units are 0.4 of the frame here.
const float MARK_UNIT = 0.004;
const float BAR_HALVES[4] = float[](44.0, 32.0, 20.0, 7.0);
const vec2 MARK_CENTRE = vec2(0, -0.13);

// From 0 to 1 over `span` of the outro, slowing as it arrives.
float arrival(float start, float span) {
  float left = unit(1.0 - (progress - start) / span);
  return 1.0 - left * left * left;
}

Piece bar(int index) {
  float start = 0.035 * float(index) - 0.03;
  float bounce = 0.22 * swell(unit((progress - start) / 0.24));
  float width = 7.0 * arrival(start, 0.06);
  float height = max(width, BAR_HALVES[index] * (arrival(start, 0.14) + bounce));
  vec2 centre = MARK_CENTRE + MARK_UNIT * vec2(21.0 * float(index) - 28.0, 0);
  // Red tells `paint` which bar this is.
  return Piece(BAR, centre, MARK_UNIT * vec2(width, height), 0.0, vec3(index), step(0.1, width));
}

Piece letter(int index) {
  float risen = arrival(0.14 + 0.018 * float(index), 0.18);
  vec2 centre = vec2(LETTER_SIZE * LETTER_PLACES[index], 0.19 + 0.06 * (1.0 - risen));
  return Piece(LETTERS[index], centre, vec2(LETTER_SIZE), 0.0, vec3(1), risen);
}

Piece place(int index) {
  if (index < 4) return bar(index);
  if (index < 11) return letter(index - 4);
  return NOTHING;
}

// A circle with a gap, which is centred on the angle `facing`.
float arcDistance(vec2 point, float radius, float facing, float halfGap) {
  vec2 at = turned(point, -facing);
  at.y = abs(at.y);
  vec2 end = vec2(cos(halfGap), sin(halfGap));
  return at.x * end.y > at.y * end.x ? length(at - radius * end) : abs(length(at) - radius);
}

// A bowl of the B: a half circle at `centre`, joined to the stem.
float bowlDistance(vec2 point, vec2 centre, float radius) {
  vec2 at = point - centre;
  float past = min(point.x + 0.4, 0.0);
  return length(vec2(past, length(vec2(max(at.x, 0.0), at.y)) - radius));
}

// The origin is the centre of a small letter, whose radius is 0.4.
float letterDistance(int shape, vec2 at) {
  if (shape == C) return arcDistance(at, 0.4, 0.0, 0.8);
  if (shape == A) return min(abs(length(at) - 0.4), lineDistance(at, vec2(0.4, -0.4), vec2(0.4)));
  if (shape == E) {
    return min(arcDistance(at, 0.4, 0.45, 0.45), lineDistance(at, vec2(-0.4, 0), vec2(0.4, 0)));
  }
  if (shape == U) {
    float sides = lineDistance(vec2(abs(at.x), at.y), vec2(0.35, -0.4), vec2(0.35, 0.05));
    return min(sides, arcDistance(at - vec2(0, 0.05), 0.35, -0.25 * TURN, 0.25 * TURN));
  }
  if (shape == T) {
    float stem = lineDistance(at, vec2(-0.08, -0.72), vec2(-0.08, 0.12));
    float foot = arcDistance(at - vec2(0.2, 0.12), 0.28, -0.125 * TURN, 0.375 * TURN);
    return min(min(stem, foot), lineDistance(at, vec2(-0.28, -0.4), vec2(0.22, -0.4)));
  }
  float bowls = min(bowlDistance(at, vec2(0.04, -0.54), 0.28), bowlDistance(at, vec2(0.08, 0.07), 0.33));
  return min(bowls, lineDistance(at, vec2(-0.4, -0.82), vec2(-0.4, 0.4)));
}

vec4 paint(Piece piece, vec2 point) {
  if (piece.shape != BAR) {
    return vec4(1, 1, 1, filled(piece, letterDistance(piece.shape, point - vec2(0, 0.2)) - STROKE));
  }
  vec2 offset = point * piece.halfSize;
  float outline = boxDistance(offset, piece.halfSize, piece.halfSize.x);
  vec2 inMark = offset / MARK_UNIT + vec2(24.0 + 21.0 * piece.rgb.r, 50);
  float sliced = min(2.25, 0.1 * (80.0 * arrival(0.27, 0.14) - inMark.x));
  float cut = sliced - abs(dot(inMark - vec2(0, 69), vec2(0.403, 0.915)));
  return vec4(1, 1, 1, inside(piece.rgb.r < 1.5 ? max(outline, MARK_UNIT * cut) : outline));
}
