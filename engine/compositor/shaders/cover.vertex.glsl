void main() {
  share();
  at = corner();
  gl_Position = position(at);
}
