// The last shot swings open like a pair of doors, and the camera walks through.

vec3 look(vec2 uv) {
  float opened = ease(progress);
  float fromHinge = 0.5 - abs(uv.x - 0.5);
  float width = max(0.5 * (1.0 - opened), 1e-4);
  // From 0 at the hinge to 1 at the door's edge, which is nearer, so larger.
  float across = min(fromHinge / width, 1.0);
  float nearness = 1.0 + 0.9 * opened * across;
  float onDoor = 0.5 * across * (1.0 + 0.9 * opened) / nearness;
  vec2 door = vec2(uv.x < 0.5 ? onDoor : 1.0 - onDoor, (uv.y - 0.5) / nearness + 0.5);

  float gap = (fromHinge - width) * frameSize.x;
  float amount = inside(-gap) * unit(50.0 * opened);
  float doorShade = 0.55 * opened * (1.0 - 0.6 * across);
  float roomShade = 0.45 * (1.0 - opened) * decay(gap, 0.25);
  vec3 colour = either(door, zoomed(uv, 1.25 - 0.25 * opened), amount);
  return colour * (1.0 - mix(doorShade, roomShade, amount));
}
