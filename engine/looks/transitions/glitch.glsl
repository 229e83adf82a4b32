// The signal tears into bands, which jump between the two shots.

vec3 look(vec2 uv) {
  float damage = unit(1.5 * swell(progress));
  float moment = frameNumber();
  float coarse = random(floor(uv.y * 8.0), moment);
  float fine = random(floor(uv.y * (coarse < 0.7 ? 16.0 : 64.0)), moment + 999.0);
  float tear = damage * (fine - 0.5) * step(0.45, coarse);
  vec2 place = mirrored(uv + vec2(0.3 * tear, 0));
  float amount = step(0.25 + 0.5 * fine, progress);
  vec3 colour = either(place, place, amount);
  vec2 beside = mirrored(place + vec2(0.035 * damage, 0));
  float fringe = either(beside, beside, amount).x - colour.x;
  vec2 stain = fringe * hue(1.0, 0.0, 0.2) + tear * hue(0.0, 0.5, 0.6);
  return vec3(colour.x, colour.yz + stain);
}
