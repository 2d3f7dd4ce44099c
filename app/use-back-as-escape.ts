/** A phone's sheets and dialogs handle the back button themselves. */
export function useBackAsEscape(_isEnabled: boolean): void {}
