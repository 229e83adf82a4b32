// Snow falls near and far, with a few large crystals turning in the margins.

const int SNOW = 0, CRYSTAL = 1;

Piece snow(int index) {
  float near = pow(float(index) / 117.0, 5.0);
  vec2 centre = falling(index, mix(12.0, 4.0, near) * trait(index, 1, 0.8, 1.2), 0.02 + 0.04 * near);
  float size = mix(0.006, 0.034, near) * trait(index, 2, 0.8, 1.4);
  return Piece(SNOW, centre, vec2(size), 0.0, vec3(0.96, 0.98, 1.0), mix(0.95, 0.55, near));
}

Piece crystal(int index) {
  vec2 centre = falling(index, trait(index, 1, 9.0, 14.0), 0.0);
  centre.x = inMargin(index, trait(index, 2, 0.2, 1.0)) + 0.025 * sin(time + float(index));
  float size = trait(index, 3, 0.035, 0.07) * (1.0 + 0.08 * decay(barAge, 0.6));
  float angle = time * trait(index, 4, -0.6, 0.6);
  return Piece(CRYSTAL, centre, vec2(size), angle, vec3(0.92, 0.97, 1.0), 0.92);
}

Piece place(int index) {
  if (index < 118) return snow(index);
  return crystal(index);
}

vec4 paint(Piece piece, vec2 point) {
  if (piece.shape == SNOW) return vec4(piece.rgb, 1.4 * glow(point, 1.0));
  // Folded into half of one of the six arms.
  vec2 at = abs(point);
  at = abs(folded(at, vec2(0.866, -0.5)));
  at = abs(folded(at, vec2(0.5, -0.866)));
  float stem = lineDistance(at, vec2(0), vec2(0.94, 0));
  float inner = lineDistance(at, vec2(0.36, 0), vec2(0.52, 0.22));
  float outer = lineDistance(at, vec2(0.66, 0), vec2(0.8, 0.17));
  return vec4(piece.rgb, filled(piece, min(stem, min(inner, outer)) - 0.04));
}
