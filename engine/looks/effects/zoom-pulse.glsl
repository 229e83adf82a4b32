// The picture jumps closer on each beat, and most at the start of a bar.

vec3 look(vec2 uv) {
  float punch = 0.1 * decay(beatAge, 0.36) + 0.07 * decay(barAge, 0.45);
  return picture(zoomed(uv, 1.0 + punch));
}
