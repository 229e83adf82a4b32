// What an overlay pack is made of. A pack defines:
//   Piece place(int index)        where each piece is now; unused ones are NOTHING
//   vec4 paint(Piece, vec2 point) its RGB and opacity, `point` being from -1 to 1

struct Piece {
  int shape;
  // In lengths from the frame's centre.
  vec2 centre;
  vec2 halfSize;
  float angle;
  vec3 rgb;
  float opacity;
};

const Piece NOTHING = Piece(0, vec2(0), vec2(0), 0.0, vec3(0), 0.0);

// One of a piece's own fixed numbers, between `least` and `most`.
float trait(int index, int which, float least, float most) {
  return mix(least, most, random(float(index), float(which)));
}

// Like `trait`, but new each time a piece that repeats every `seconds` returns.
float lapTrait(int index, int which, float seconds) {
  float lap = floor(time / seconds + trait(index, 0, 0.0, 1.0));
  return random(float(index) + 256.0 * lap, float(which + 16));
}

// From 0 to 1 in each of those repeats.
float life(int index, float seconds) {
  return fract(time / seconds + trait(index, 0, 0.0, 1.0));
}

// A piece crossing the frame downwards, from out of sight to out of sight.
vec2 falling(int index, float seconds, float sway) {
  float across = (lapTrait(index, 0, seconds) - 0.5) * frameSize.x;
  float swing = sway * sin(time * trait(index, 15, 1.0, 2.2) + float(index));
  return vec2(across + swing, (life(index, seconds) - 0.5) * (frameSize.y + 0.3));
}

// A place in the frame's left or right margin, clear of the subject.
float inMargin(int index, float depth) {
  return (index % 2 == 0 ? -1.0 : 1.0) * frameSize.x * (0.5 - 0.22 * depth);
}

// How much of a pixel lies inside an outline given in a piece's own units.
float filled(Piece piece, float gap) {
  return inside(gap * min(piece.halfSize.x, piece.halfSize.y));
}

float lineDistance(vec2 point, vec2 from, vec2 to) {
  vec2 along = to - from;
  return length(point - from - along * unit(dot(point - from, along) / dot(along, along)));
}

// Mirrors a point that lies behind the line through the origin with this normal.
vec2 folded(vec2 point, vec2 normal) {
  return point - 2.0 * min(dot(point, normal), 0.0) * normal;
}

// A four-pointed sparkle.
float glint(vec2 point) {
  vec2 far = abs(point);
  float rays = unit(1.0 - sqrt(far.x) - sqrt(far.y));
  return unit(4.0 * rays + 0.45 * glow(point, 0.55));
}
