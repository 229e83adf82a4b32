flat in vec4 pieceColour;
flat in vec3 pieceForm;

vec4 overlay(vec2 point) {
  Piece piece = Piece(int(pieceForm.z), vec2(0), pieceForm.xy, 0.0, pieceColour.rgb, 1.0);
  vec4 rgba = clamp(paint(piece, point), 0.0, 1.0);
  return vec4(fromRgb(rgba.rgb), 1) * rgba.a * pieceColour.a;
}
