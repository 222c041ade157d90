/** `undetermined` means that the system prompt can still be shown; a request never resolves to it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
