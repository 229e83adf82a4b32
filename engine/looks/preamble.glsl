// Shared by every shader.
//
// A place, `uv`, runs from (0, 0) at the frame's top left to (1, 1).
// A colour is BT.709 (luma, blue chroma, red chroma): luma from 0 to 1 and
// chroma from -0.5 to 0.5. Colours mix and dim as they do in RGB. The export
// draws luma on its own, so a result's luma must not depend on any chroma.

// Lengths are in units of the frame's shorter side.
vec2 frameSize;
float pixel;

// Seconds into the mix, and since the last beat, bar and permitted flash.
float time, beatAge, barAge, flashAge;
// Beats so far, with the fraction of the current one.
float beats;
// From 0 to 1: how far a transition has come, and how strong an effect is.
float progress, strength;

const float TURN = 6.2831853;
const vec3 LUMA = vec3(0.2126, 0.7152, 0.0722);
const vec3 WHITE = vec3(1, 0, 0);

vec3 fromRgb(vec3 rgb) {
  float luma = dot(rgb, LUMA);
  return vec3(luma, (rgb.b - luma) / 1.8556, (rgb.r - luma) / 1.5748);
}

vec3 toRgb(vec3 colour) {
  float green = -0.187324 * colour.y - 0.468124 * colour.z;
  return colour.x + vec3(1.5748 * colour.z, green, 1.8556 * colour.y);
}

// The chroma of an RGB colour, for tinting.
vec2 hue(float red, float green, float blue) {
  return fromRgb(vec3(red, green, blue)).yz;
}

// Shines light on a colour without pushing it past white.
vec3 lighten(vec3 colour, vec3 light) {
  vec2 chroma = colour.yz * (1.0 - light.x) + light.yz * (1.0 - 0.7 * colour.x);
  return vec3(colour.x + light.x * (1.0 - colour.x), chroma);
}

float unit(float value) {
  return clamp(value, 0.0, 1.0);
}

float squared(float value) {
  return value * value;
}

// From 0 to 1 with a gentle start and end.
float ease(float amount) {
  return smoothstep(0.0, 1.0, amount);
}

// From 0 to 1, with most of the way covered in the middle.
float rush(float amount) {
  return ease(ease(amount));
}

// From 0 to 1 and back.
float swell(float amount) {
  return ease(1.0 - abs(2.0 * amount - 1.0));
}

// From 1 at age 0 to nothing after `seconds`.
float decay(float age, float seconds) {
  return squared(unit(1.0 - age / seconds));
}

// Bends luma into an S; a negative amount flattens it.
float contrast(float luma, float amount) {
  return mix(luma, ease(luma), amount);
}

// 1 at the centre of a light, 0 from `radius` on.
float glow(vec2 offset, float radius) {
  return squared(unit(1.0 - dot(offset, offset) / (radius * radius)));
}

// A place as a length from the frame's centre, and back.
vec2 centred(vec2 uv) {
  return (uv - 0.5) * frameSize;
}

vec2 uncentred(vec2 point) {
  return point / frameSize + 0.5;
}

// The place to read for a picture enlarged about its centre.
vec2 zoomed(vec2 uv, float scale) {
  return (uv - 0.5) / scale + 0.5;
}

// Folds a place outside the frame back in, so that no edge shows.
vec2 mirrored(vec2 uv) {
  return 1.0 - abs(1.0 - abs(uv));
}

// Turns a point clockwise, in radians.
vec2 turned(vec2 point, float angle) {
  return cos(angle) * point + sin(angle) * vec2(-point.y, point.x);
}

// The distance to a rounded box about the origin; negative inside.
float boxDistance(vec2 point, vec2 halfSize, float radius) {
  vec2 past = abs(point) - halfSize + radius;
  return length(max(past, 0.0)) + min(max(past.x, past.y), 0.0) - radius;
}

// How much of a pixel lies inside an outline, from its distance to it.
float inside(float gap) {
  return unit(0.5 - gap / pixel);
}

// From 0 to 1, and the same on every GPU for the same whole numbers.
float random(float first, float second) {
  uint bits = uint(int(first)) * 0x9e3779b1u + uint(int(second)) * 0x85ebca77u;
  bits = (bits ^ (bits >> 15)) * 0x2c1b3c6du;
  bits = (bits ^ (bits >> 13)) * 0x297a2d39u;
  return float(int(bits >> 9)) / 8388608.0;
}

// The number of the frame being drawn.
float frameNumber() {
  return floor(time * 30.0 + 0.5);
}
