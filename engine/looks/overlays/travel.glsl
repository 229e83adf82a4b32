// A paper plane draws a dashed route past map pins, under drifting clouds.

const int PLANE = 0, TRAIL = 1, PIN = 2, CLOUD = 3;
const int DASHES = 44, PINS = 3;
const float FLIGHT_SEC = 6.0;

// The plane is across the frame at 1; the rest of the time lets its trail fade.
float flown() {
  return 1.35 * fract(time / FLIGHT_SEC + 0.25);
}

vec2 route(float along) {
  float wave = 0.06 * sin(1.5 * TURN * along + floor(time / FLIGHT_SEC + 0.25));
  return vec2((along - 0.5) * (frameSize.x + 0.2), 0.5 * frameSize.y - 0.16 - 0.14 * along + wave);
}

float heading(float along) {
  vec2 ahead = route(along + 0.005) - route(along);
  return atan(ahead.y, ahead.x);
}

float lingering() {
  return unit((1.35 - flown()) / 0.15);
}

Piece dash(int index) {
  float along = float(index) / (float(DASHES) * 0.56 * frameSize.x);
  float shown = unit(40.0 * (flown() - along - 0.04)) * lingering();
  return Piece(TRAIL, route(along), vec2(0.015, 0.0045), heading(along), vec3(1), 0.95 * shown);
}

Piece pin(int index) {
  float along = 0.22 + 0.28 * float(index);
  float age = unit(9.0 * (flown() - along - 0.03));
  float size = 0.048 * (ease(age) + 0.3 * swell(age) + 0.1 * age * decay(beatAge, 0.3));
  vec2 centre = route(along) - vec2(0, size);
  return Piece(PIN, centre, vec2(size), 0.0, vec3(0.98, 0.3, 0.3), lingering() * step(0.01, age));
}

Piece cloud(int index) {
  float size = mix(0.07, 0.14, float(index) / 4.0);
  float age = fract(time * size * 0.3 + 0.382 * float(index));
  vec2 centre = vec2((0.5 - age) * (frameSize.x + 0.3), trait(index, 1, 0.07, 0.27) - 0.5 * frameSize.y);
  return Piece(CLOUD, centre, size * vec2(1, 0.55), 0.0, vec3(1), 0.55 + 2.5 * size);
}

Piece place(int index) {
  if (index < DASHES) return dash(index);
  index -= DASHES;
  if (index < PINS) return pin(index);
  index -= PINS;
  if (index < 5) return cloud(index);
  if (index > 5) return NOTHING;
  return Piece(PLANE, route(flown()), vec2(0.07), heading(flown()), vec3(1), 1.0);
}

vec4 paint(Piece piece, vec2 point) {
  vec2 side = abs(point);
  if (piece.shape == TRAIL) {
    return vec4(piece.rgb, inside(boxDistance(point * piece.halfSize, piece.halfSize, piece.halfSize.y)));
  }
  if (piece.shape == PIN) {
    float head = length(point + vec2(0, 0.35));
    float tip = max(dot(vec2(side.x, point.y - 1.0), vec2(0.888, 0.459)), -0.07 - point.y);
    vec3 rgb = mix(piece.rgb * (0.95 - 0.12 * point.x), vec3(1), filled(piece, head - 0.25));
    return vec4(rgb, filled(piece, min(head - 0.62, tip)));
  }
  if (piece.shape == CLOUD) {
    vec2 at = point / vec2(0.55, 1);
    float puffs = min(length(at - vec2(-0.35, -0.12)) - 0.85, length(at - vec2(0.65, 0.15)) - 0.65);
    float outline = min(puffs, boxDistance(at - vec2(0, 0.5), vec2(1.75, 0.48), 0.48));
    return vec4(piece.rgb - vec3(0.12, 0.07, 0) * unit(point.y), filled(piece, outline));
  }
  float wings = max(dot(vec2(point.x - 1.0, side.y), vec2(0.35, 0.937)), -0.5 - 0.6 * side.y - point.x);
  float fold = filled(piece, side.y - 0.09 * (1.0 - point.x));
  vec3 paper = piece.rgb - vec3(0.14, 0.11, 0.05) * step(0.0, point.y);
  return vec4(mix(paper, vec3(0.6, 0.68, 0.82), fold), filled(piece, wings));
}
