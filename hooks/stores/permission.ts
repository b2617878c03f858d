import { create } from 'zustand';

interface PermissionFlow {
  /** The grower has refused the system's prompt since the app started. */
  justRefused: boolean;
  /** The grower left for the system's settings in order to turn reminders on. */
  awaitingPermission: boolean;
}

export const usePermissionFlow = create<PermissionFlow>(() => ({
  justRefused: false,
  awaitingPermission: false,
}));
