// From a source's R'G'B' to that of a standard-range BT.709 screen.
// Light is linear, with 1 for the white of paper (203 nits, ITU-R BT.2408).

// From the source's primaries to BT.709's.
uniform mat3 gamut;

const float SCREEN_GAMMA = 2.3;
const float PAPER_NITS = 203.0;
// Light is kept as it is up to here, and squeezed above.
const float KNEE = 0.35;

// ITU-R BT.2100, for a screen of 1000 nits.
vec3 hlgLight(vec3 signal) {
  vec3 bright = (exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12.0;
  vec3 scene = mix(signal * signal / 3.0, bright, step(0.5, signal));
  float level = dot(scene, vec3(0.2627, 0.678, 0.0593));
  return scene * pow(level + 1e-6, 0.2) * (1000.0 / PAPER_NITS);
}

vec3 pqLight(vec3 signal) {
  vec3 root = pow(signal + 1e-7, vec3(1.0 / 78.84375));
  vec3 ratio = max(root - 0.8359375, 1e-7) / (18.8515625 - 18.6875 * root);
  return pow(ratio, vec3(1.0 / 0.15930176)) * (10000.0 / PAPER_NITS);
}

// A colour that BT.709 lacks moves towards grey until it fits.
vec3 intoGamut(vec3 wide) {
  vec3 light = gamut * wide;
  float level = max(dot(light, LUMA), 1e-6);
  float lack = max(-min(light.r, min(light.g, light.b)), 0.0);
  return max(mix(light, vec3(level), lack / (level + lack)), 1e-7);
}

vec3 shoulder(vec3 light) {
  vec3 over = max(light - KNEE, 0.0);
  return min(light, KNEE) + (1.0 - KNEE) * over / (over + 1.0 - KNEE);
}

// Half keeps each colour's hue, and half lets bright ones whiten as film does.
vec3 squeezed(vec3 light) {
  vec3 whitened = shoulder(light);
  float brightest = max(light.r, max(light.g, light.b));
  float allowed = max(whitened.r, max(whitened.g, whitened.b));
  return mix(light * (allowed / brightest), whitened, 0.5);
}

vec3 toStandard(vec3 signal) {
#if defined(LIGHT_HLG)
  return pow(squeezed(intoGamut(hlgLight(signal))), vec3(1.0 / SCREEN_GAMMA));
#elif defined(LIGHT_PQ)
  return pow(squeezed(intoGamut(pqLight(signal))), vec3(1.0 / SCREEN_GAMMA));
#elif defined(LIGHT_WIDE)
  vec3 light = intoGamut(pow(signal + 1e-7, vec3(SCREEN_GAMMA)));
  return pow(min(light, 1.0), vec3(1.0 / SCREEN_GAMMA));
#else
  return signal;
#endif
}
