import { create } from 'zustand';

/** `isUpdateNeeded` turns true once the server has refused this version, or sent something that it cannot show. */
export const useAppUpdateStore = create(() => ({ isUpdateNeeded: false }));
