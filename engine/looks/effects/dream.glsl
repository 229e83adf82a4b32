// A diffusion filter: lights bleed into a soft glow that breathes with the bar.

vec3 soften(vec2 uv) {
  vec3 colour = picture(uv);
  return vec3(smoothstep(0.1, 0.8, colour.x), 1.1 * colour.yz + hue(0.04, 0.0, 0.03));
}

vec3 look(vec2 uv) {
  vec2 offset = uv - 0.5;
  float misted = 0.22 + 1.1 * dot(offset, offset);
  float breath = 0.36 + 0.08 * swell(fract(0.25 * beats + 0.5));
  vec3 light = hazy(uv);
  return lighten(mix(0.92 * picture(uv), light, 0.8 * misted), breath * light);
}
