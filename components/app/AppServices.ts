import { type ComponentType, createContext, useContext } from 'react';

import type { Database } from '../../database/openDatabase';
import type { BillingService } from '../../services/billing/BillingService';
import type { ReminderService } from '../../services/reminders/ReminderService';
import type { RandomSource } from '../../utils/random';
import type { DateTimePickerProps } from '../settings/PickerSheet';

/** Everything that an entry point hands to the app. */
export interface AppServices {
  database: Database;
  billing: BillingService;
  reminders: ReminderService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  getNow: () => Date;
  createId: () => string;
  random: RandomSource;
}

export const AppServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useServices must be called below AppServicesContext');
  return services;
}
