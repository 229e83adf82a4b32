// One shot dissolves into the next.

vec3 look(vec2 uv) {
  return mix(outgoing(uv), incoming(uv), mix(progress, ease(progress), 0.5));
}
