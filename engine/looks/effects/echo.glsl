// On each beat a ghost of the picture leaves it, grows and fades.

vec3 look(vec2 uv) {
  float left = decay(beatAge, 0.6);
  vec3 ghost = picture(zoomed(uv, 1.12 + 0.4 * (1.0 - left)));
  return mix(picture(uv), ghost, 0.5 * left);
}
