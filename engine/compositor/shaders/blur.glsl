uniform sampler2D sourceLuma, sourceChroma;
// One texel, along the direction of the blur.
uniform vec2 stride;

// A Gaussian whose deviation is three texels.
vec3 blur(vec2 uv) {
  vec3 sum = vec3(0);
  float total = 0.0;
  for (float offset = -7.5; offset < 8.0; offset += 1.5) {
    float weight = exp(-offset * offset / 18.0);
    sum += weight * readPlate(sourceLuma, sourceChroma, uv + offset * stride);
    total += weight;
  }
  return sum / total;
}
