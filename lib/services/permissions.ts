export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Permission = {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it. */
  request(): Promise<PermissionStatus>;
};
