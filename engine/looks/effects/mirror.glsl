// The picture folds down its middle, and every other four beats across it too.

vec3 look(vec2 uv) {
  vec2 folded = 0.62 - abs(uv - 0.5);
  bool foldsTwice = mod(beats, 8.0) >= 4.0;
  return picture(vec2(folded.x, foldsTwice ? folded.y : uv.y));
}
