flat out vec4 pieceColour;
flat out vec3 pieceForm;

void main() {
  share();
  Piece piece = place(gl_InstanceID);
  pieceColour = vec4(piece.rgb, piece.opacity);
  pieceForm = vec3(piece.halfSize, piece.shape);
  // A little more than the piece, for its smoothed outline.
  vec2 reach = piece.opacity > 0.0 ? piece.halfSize + pixel : vec2(0);
  vec2 offset = (2.0 * corner() - 1.0) * reach;
  at = offset / max(piece.halfSize, 1e-5);
  gl_Position = position(uncentred(piece.centre + turned(offset, piece.angle)));
}
