import type { Coordinates } from './map';
import type { Permission } from './permissions';

export type LocationService = {
  permission: Permission;
  /** Rejects when location services are off or no position is available. */
  getCurrentPosition(): Promise<Coordinates>;
};
