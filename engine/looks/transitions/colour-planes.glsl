// Three panes of coloured glass sweep up the frame, with the next shot behind them.

const float PANE = 0.26;

vec3 look(vec2 uv) {
  float along = 0.3 * uv.x + 0.7 * (1.0 - uv.y);
  float travelled = mix(progress, ease(progress), 0.6) * (1.0 + 3.0 * PANE + 0.02) - 0.01;
  // 1 where each of the panes' four edges has passed.
  vec4 passed = clamp((travelled - along - PANE * vec4(0, 1, 2, 3)) / pixel, 0.0, 1.0);
  vec3 panes = passed.xyz - passed.yzw;
  float glass = passed.x - passed.w;

  // Glass bends what lies behind it, each pane a little differently.
  vec2 place = zoomed(uv, 1.0 + dot(panes, vec3(0.08, 0.2, 0.08)));
  vec3 colour = either(place, place, passed.y);
  vec3 ink = panes.x * fromRgb(vec3(0.0, 0.72, 0.9)) +
    panes.y * fromRgb(vec3(0.95, 0.15, 0.55)) +
    panes.z * fromRgb(vec3(1.0, 0.72, 0.1));
  vec3 stained = ink * (0.45 + 0.55 * colour.x) + 0.3 * glass * colour.x * WHITE;
  return colour * (1.0 - glass) + stained;
}
