// A worn video tape: scan lines, bleeding colour and a band of bad tracking.

const float LINES = 90.0;

vec3 look(vec2 uv) {
  float line = uv.y * frameSize.y * LINES;
  float noise = random(floor(line), frameNumber()) - 0.5;
  float band = decay(abs(uv.y - (1.4 * fract(0.3 * time + 0.5) - 0.2)), 0.06);
  float slip = noise * (0.003 + 0.05 * band) + 0.03 * band;
  vec2 place = zoomed(uv, 1.02) + vec2(slip / frameSize.x, 0);

  float luma = picture(mirrored(place)).x;
  vec2 bleed = picture(mirrored(place - vec2(0.016 / frameSize.x, 0))).yz;
  float scan = 0.86 + 0.16 * swell(fract(line));
  luma = (0.06 + 0.94 * luma) * scan + band * (0.12 + 0.25 * noise);
  return vec3(luma, 1.2 * bleed + hue(0.03, 0.0, 0.04));
}
