// The last shot shrinks to a card and falls away into the next.

vec3 look(vec2 uv) {
  float away = ease(progress);
  float scale = 1.0 - 0.85 * away;
  float corner = 0.06 * unit(4.0 * away) * scale;
  float gap = boxDistance(centred(uv), 0.5 * scale * frameSize, corner);
  float presence = 1.0 - smoothstep(0.6, 0.9, progress);
  float card = inside(gap) * presence;
  float shadow = 0.35 * decay(gap, 0.12) * presence * (1.0 - card);
  vec2 behind = zoomed(uv, 1.0 + 0.5 * (1.0 - away));
  return either(zoomed(uv, scale), behind, 1.0 - card) * (1.0 - shadow);
}
