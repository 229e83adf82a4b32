// Confetti and streamers rain down, and sparkles burst on every beat.

const int CONFETTI = 0, STREAMER = 1, GLINT = 2;
const vec3 COLOURS[5] = vec3[](
  vec3(1.0, 0.25, 0.5),
  vec3(1.0, 0.8, 0.2),
  vec3(0.15, 0.85, 0.9),
  vec3(0.62, 0.4, 1.0),
  vec3(1.0, 0.97, 0.92)
);

Piece confetti(int index) {
  float near = squared(trait(index, 1, 0.0, 1.0));
  float flip = cos(time * trait(index, 2, 4.0, 9.0) + float(index));
  vec2 size = mix(0.011, 0.024, near) * vec2(0.62, 0.2 + 0.8 * abs(flip));
  vec2 centre = falling(index, mix(6.0, 3.2, near), 0.04);
  float angle = float(index) + time * trait(index, 3, -2.5, 2.5);
  return Piece(CONFETTI, centre, size, angle, COLOURS[index % 5] * (0.88 + 0.12 * flip), 1.0);
}

Piece streamer(int index) {
  vec2 size = trait(index, 1, 0.075, 0.12) * vec2(0.24, 1);
  float angle = 0.7 * sin(1.3 * time + float(index));
  return Piece(STREAMER, falling(index, 5.0, 0.05), size, angle, COLOURS[index % 4], 1.0);
}

Piece burst(int index) {
  float beat = floor(beats) * 16.0 + float(index);
  vec2 centre = vec2(inMargin(index, 1.3 * random(beat, 1.0)), (random(beat, 2.0) - 0.5) * frameSize.y);
  float size = mix(0.05, 0.11, random(beat, 3.0)) * decay(beatAge, 0.5);
  return Piece(GLINT, centre, vec2(size), beatAge, vec3(1.0, 0.96, 0.8), 1.0);
}

Piece place(int index) {
  if (index < 90) return confetti(index);
  if (index < 99) return streamer(index);
  if (index < 105) return burst(index);
  return NOTHING;
}

vec4 paint(Piece piece, vec2 point) {
  if (piece.shape == GLINT) return vec4(piece.rgb, glint(point));
  if (piece.shape == CONFETTI) {
    return vec4(piece.rgb, inside(boxDistance(point * piece.halfSize, piece.halfSize, 0.002)));
  }
  float coil = 9.0 * point.y + 5.0 * time;
  float ribbon = abs(point.x - 0.6 * sin(coil)) - 0.34 * unit(6.0 * (1.0 - abs(point.y)));
  return vec4(piece.rgb * (0.84 + 0.2 * cos(coil)), filled(piece, ribbon + 0.02));
}
