void main() {
  at = corner();
  gl_Position = position(at);
}
