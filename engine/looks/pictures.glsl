// What transitions and effects can read.

uniform sampler2D outgoingLuma, outgoingChroma, incomingLuma, incomingChroma;

#ifdef WHOLE_FRAME
uniform sampler2D outgoingBackLuma, outgoingBackChroma;
uniform sampler2D incomingBackLuma, incomingBackChroma;

const float BACKDROP_LIGHT = 0.88;

vec3 readShot(
  vec2 uv, sampler2D luma, sampler2D chroma, mat3x2 map,
  sampler2D backLuma, sampler2D backChroma, vec4 inset
) {
  vec2 past = (abs(uv - inset.xy) - inset.zw) * frameSize;
  float cover = inside(max(past.x, past.y));
  vec3 colour = vec3(0);
  if (cover > 0.0) colour = cover * readPlate(luma, chroma, map * vec3(uv, 1));
  if (cover < 1.0) {
    colour += (1.0 - cover) * BACKDROP_LIGHT * readPlate(backLuma, backChroma, uv);
  }
  return colour;
}

vec3 outgoing(vec2 uv) {
  return readShot(
    uv, outgoingLuma, outgoingChroma, outgoingMap,
    outgoingBackLuma, outgoingBackChroma, outgoingInset
  );
}

vec3 incoming(vec2 uv) {
  return readShot(
    uv, incomingLuma, incomingChroma, incomingMap,
    incomingBackLuma, incomingBackChroma, incomingInset
  );
}
#else
vec3 outgoing(vec2 uv) {
  return readPlate(outgoingLuma, outgoingChroma, outgoingMap * vec3(uv, 1));
}

vec3 incoming(vec2 uv) {
  return readPlate(incomingLuma, incomingChroma, incomingMap * vec3(uv, 1));
}
#endif

// What an effect works on.
vec3 picture(vec2 uv) {
  return outgoing(uv);
}

// The outgoing shot until the beat, and the incoming one from it on.
vec3 nearer(vec2 uv) {
  return progress < 0.5 ? outgoing(uv) : incoming(uv);
}

// Mixes the two shots, each read at its own place and only where it shows.
vec3 either(vec2 outgoingUv, vec2 incomingUv, float amount) {
  vec3 colour = vec3(0);
  if (amount < 1.0) colour = (1.0 - amount) * outgoing(outgoingUv);
  if (amount > 0.0) colour += amount * incoming(incomingUv);
  return colour;
}

// From 0 to 1 while `progress` is within `reach` of the beat.
float handover(float reach) {
  return smoothstep(0.5 - reach, 0.5 + reach, progress);
}

// A look may define `vec3 soften(vec2 uv)` for blurs and lights. It runs first,
// at a small fixed size. Its result is read as it is, or widely blurred.
uniform sampler2D softLuma, softChroma, hazeLuma, hazeChroma;

vec3 softened(vec2 uv) {
  return readPlate(softLuma, softChroma, uv);
}

vec3 hazy(vec2 uv) {
  return readPlate(hazeLuma, hazeChroma, uv);
}

// The nearer shot, giving way to the softened picture around the beat.
vec3 throughSoftness(vec2 uv, vec2 sharpUv) {
  float soft = 1.0 - smoothstep(0.25, 0.5, abs(progress - 0.5));
  vec3 colour = soft * softened(uv);
  if (soft < 1.0) colour += (1.0 - soft) * nearer(sharpUv);
  return colour;
}
