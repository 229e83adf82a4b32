// Carries the values that hold for a whole pass from the vertex shader, as flat
// inputs. Without a GPU, reading them as uniforms would double a pass's time.

#ifdef VERTEX
#define SHARED flat out
#else
#define SHARED flat in
#endif

SHARED vec4 frameValues, beatValues, lookValues;
SHARED vec4 outgoingAxes, incomingAxes, mapOrigins, outgoingBox, incomingBox;

// The width of one of the sheet's texels.
float texel;
// From a place in the frame to that place in each shot's plate.
mat3x2 outgoingMap, incomingMap;
// The centre and half size of each sharp picture, over its backdrop.
vec4 outgoingInset, incomingInset;

void receive() {
  frameSize = frameValues.xy;
  pixel = frameValues.z;
  texel = frameValues.w;
  beats = beatValues.x;
  beatAge = beatValues.y;
  barAge = beatValues.z;
  flashAge = beatValues.w;
  time = lookValues.x;
  progress = lookValues.y;
  strength = lookValues.z;
  outgoingMap = mat3x2(outgoingAxes, mapOrigins.xy);
  incomingMap = mat3x2(incomingAxes, mapOrigins.zw);
  outgoingInset = outgoingBox;
  incomingInset = incomingBox;
}

#ifdef VERTEX
struct Given {
  vec2 frameSize;
  float pixel, texel, beats, beatAge, barAge, flashAge, time, progress, strength;
  mat3x2 outgoingMap, incomingMap;
  vec4 outgoingInset, incomingInset;
};
uniform Given given;

void share() {
  frameValues = vec4(given.frameSize, given.pixel, given.texel);
  beatValues = vec4(given.beats, given.beatAge, given.barAge, given.flashAge);
  lookValues = vec4(given.time, given.progress, given.strength, 0);
  outgoingAxes = vec4(given.outgoingMap[0], given.outgoingMap[1]);
  incomingAxes = vec4(given.incomingMap[0], given.incomingMap[1]);
  mapOrigins = vec4(given.outgoingMap[2], given.incomingMap[2]);
  outgoingBox = given.outgoingInset;
  incomingBox = given.incomingInset;
  receive();
}
#endif
