uniform vec2 spriteCentre, spriteSize;
uniform float spriteAngle;

void main() {
  share();
  at = corner();
  vec2 offset = turned((at - 0.5) * spriteSize * frameSize, spriteAngle);
  gl_Position = position(spriteCentre + offset / frameSize);
}
