uniform sampler2D spriteImage;
uniform float spriteOpacity;

vec4 sprite(vec2 uv) {
  vec4 rgba = spriteOpacity * texture(spriteImage, uv);
  return vec4(fromRgb(rgba.rgb), rgba.a);
}
