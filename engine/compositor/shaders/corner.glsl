// Shared by the vertex shaders.

out vec2 at;

// From (0, 0) to (1, 1) over the four vertices of a strip.
vec2 corner() {
  return vec2(gl_VertexID & 1, gl_VertexID >> 1);
}

// A texture's first row is its top, but a canvas's is its bottom.
vec4 position(vec2 uv) {
#ifdef SHEET_CANVAS
  uv.y = 1.0 - uv.y;
#endif
  return vec4(2.0 * uv - 1.0, 0, 1);
}
