import { createContext } from 'react';

/** The element, or null, that Screen and MapScreen show below their header. */
export const BannerContext = createContext(null);
