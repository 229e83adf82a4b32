uniform sampler2D sourceLuma, sourceChroma;
uniform mat3x2 sourceMap;

vec3 filtered(vec2 uv) {
  vec3 colour = readPlate(sourceLuma, sourceChroma, sourceMap * vec3(uv, 1));
  return grade(vec3(unit(colour.x), colour.yz));
}
