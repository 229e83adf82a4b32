/** Browsers refuse to vibrate during a touch that has not ended yet. */
export const tick = (): void => {};
