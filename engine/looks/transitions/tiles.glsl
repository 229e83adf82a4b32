// Tiles of the next shot pop up in a wave from the top left corner.

const float TILE = 0.2;

vec3 look(vec2 uv) {
  vec2 point = centred(uv);
  vec2 centre = floor(point / TILE + 0.5) * TILE;
  float delay = unit(dot(uncentred(centre), vec2(0.4, 0.6)));
  float grown = ease(1.8 * progress - 0.8 * delay);
  float reach = grown * (0.5 * TILE + pixel);
  float gap = boxDistance(point - centre, vec2(reach), reach * (1.0 - grown));
  float amount = inside(gap) * unit(20.0 * grown);
  return either(uv, uv, amount) * (1.0 - 0.3 * grown * (1.0 - amount));
}
