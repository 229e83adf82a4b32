// A soft, slanted edge crosses the frame from the left.

const float FEATHER = 0.05;

vec3 look(vec2 uv) {
  float along = 0.75 * uv.x + 0.25 * uv.y;
  float edge = ease(progress) * (1.0 + FEATHER);
  return either(uv, uv, ease((edge - along) / FEATHER));
}
