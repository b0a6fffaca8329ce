import { createContext, useContext } from 'react';
import { surfaces } from '../../constants/theme.js';

const SurfaceContext = createContext(surfaces.page);

/** Returns the palette for the background that the caller is drawn on. */
export const useSurface = () => useContext(SurfaceContext);

export const Surface = ({ name, children }) => (
  <SurfaceContext value={surfaces[name]}>{children}</SurfaceContext>
);
