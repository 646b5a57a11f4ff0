import { createContext } from 'react';

import type { Services } from '@/services/create-services';

export const ServicesContext = createContext<Services | null>(null);
