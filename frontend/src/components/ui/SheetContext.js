import { createContext } from 'react';

/** True while something more urgent than any ModalSheet below the provider is on the screen. */
export const SheetSuspensionContext = createContext(false);

/** The element that every ModalSheet below the provider shows above its scrim, or null. */
export const SheetHeaderContext = createContext(null);
