// Red, green and blue change shots one after another, along a slanted edge.

vec3 look(vec2 uv) {
  float along = 0.45 * uv.x + 0.55 * uv.y;
  vec3 edges = 1.6 * mix(progress, ease(progress), 0.5) - vec3(0.0, 0.3, 0.6);
  vec3 planes = clamp((edges - along) / pixel, 0.0, 1.0);
  vec3 last = outgoing(uv), next = incoming(uv);
  vec3 mixed = fromRgb(mix(toRgb(last), toRgb(next), planes));
  // Each plane also casts its own colour, which shows when the shots are alike.
  vec2 tint = (planes.r - planes.g) * hue(0.3, 0.0, 0.12) + (planes.g - planes.b) * hue(0.0, 0.2, 0.3);
  return vec3(mix(last.x, next.x, dot(planes, LUMA)), mixed.yz + tint);
}
