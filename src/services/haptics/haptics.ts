import { selectionAsync } from "expo-haptics";

/** The lightest tap that the phone can give. */
export const tick = (): void => void selectionAsync().catch(() => {});
