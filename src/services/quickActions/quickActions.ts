/** Only iOS needs this: Android's launcher opens the link itself. */
export function followQuickActions(): void {}
