/** In a browser the window's height already leaves the keyboard out. */
export const useKeyboardHeight = (): number => 0;
