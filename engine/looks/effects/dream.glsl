// A diffusion filter: lights bleed into a soft glow that breathes with the bar.

vec3 soften(vec2 uv) {
  vec3 colour = picture(uv);
  return vec3(smoothstep(0.15, 0.95, colour.x), 1.3 * colour.yz + hue(0.05, 0.0, 0.05));
}

vec3 look(vec2 uv) {
  float breath = 0.55 + 0.1 * swell(fract(0.25 * beats + 0.5));
  return lighten(0.94 * picture(uv), breath * hazy(uv));
}
