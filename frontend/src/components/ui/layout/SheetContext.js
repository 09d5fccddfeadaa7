import { createContext } from 'react';

/** True while a higher-priority overlay hides every ModalSheet below the provider. */
export const SheetSuspensionContext = createContext(false);

/** The element that every ModalSheet below the provider shows above its scrim, or null. */
export const SheetHeaderContext = createContext(null);
