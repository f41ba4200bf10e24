import {createContext} from 'react';

export const CameraContext = createContext(null);
