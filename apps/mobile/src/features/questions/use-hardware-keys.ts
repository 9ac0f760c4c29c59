/** Phones send no key presses outside a text field, so only the browser's twin listens. */
export const useHardwareKeys: (onKey: (key: string) => boolean) => void = () => undefined;
