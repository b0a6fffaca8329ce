import { createContext } from 'react';

export const FeaturesContext = createContext([]);
