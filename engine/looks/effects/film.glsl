// A small projector: grain, dark corners, an unsteady gate and the odd scratch.

const float GRAINS = 360.0;

vec3 look(vec2 uv) {
  float moment = floor(0.5 * frameNumber());
  vec2 weave = 0.004 * (vec2(random(moment, 1.0), random(moment, 2.0)) - 0.5);
  vec3 colour = picture(zoomed(uv, 1.01) + weave);

  vec2 speck = floor(uv * frameSize * GRAINS);
  float grain = random(speck.x + 1024.0 * speck.y, moment) - 0.5;
  vec2 offset = uv - 0.5;
  float lamp = 1.06 - 1.25 * dot(offset, offset) + 0.03 * random(moment, 3.0);
  float scratchAt = 3.0 * random(floor(moment / 3.0), 4.0) + 2.0 * weave.x;
  float scratch = unit(1.0 - abs(uv.x - scratchAt) * frameSize.x / 0.003);
  vec3 projected = vec3(colour.x + 0.07 * grain, 0.85 * colour.yz + hue(0.04, 0.02, 0.0));
  return lighten(projected * lamp, 0.3 * scratch * WHITE);
}
