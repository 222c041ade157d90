/** `denied` means that the user refused; `undetermined` means that the user has not been asked. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
