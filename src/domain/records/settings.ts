import { z } from 'zod';
import {
  decimalSchema,
  idSchema,
  instantSchema,
  labelSchema,
  timeOfDaySchema,
} from './fieldSchemas';

export const workHoursSchema = z.object({
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  enabled: z.boolean(),
  start: timeOfDaySchema,
  /** Exclusive. An `end` before `start` is on the next day. */
  end: timeOfDaySchema,
});

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  hasSeenSwipeHint: z.boolean(),
  /** True once a user who enters trips by hand dismisses the banner that asks for location access. */
  isLocationBannerDismissed: z.boolean(),
  autoTracking: z.boolean(),
  batterySaver: z.boolean(),
  minTripMiles: decimalSchema,
  autoClassify: z.boolean(),
  /** Indexed by `weekday`. */
  workHours: z.array(workHoursSchema).length(7),
  /** The user's consent to send each new stop's position to the platform geocoder. */
  autoNameStops: z.boolean(),
  /** Null until the user answers. True turns the commute rule off. */
  isHomePrincipalPlaceOfBusiness: z.boolean().nullable(),
  /** The `vehicleId` of new trips. */
  defaultVehicleId: idSchema.nullable(),
  agentName: labelSchema.nullable(),
  brokerageName: labelSchema.nullable(),
  lastBackupAt: instantSchema.nullable(),
  backupReminderDismissedAt: instantSchema.nullable(),
});

export type WorkHours = z.infer<typeof workHoursSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  hasSeenSwipeHint: false,
  isLocationBannerDismissed: false,
  autoTracking: false,
  batterySaver: false,
  minTripMiles: '0.3',
  autoClassify: false,
  workHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    enabled: weekday >= 1 && weekday <= 5,
    start: '09:00',
    end: '17:00',
  })),
  autoNameStops: false,
  isHomePrincipalPlaceOfBusiness: null,
  defaultVehicleId: null,
  agentName: null,
  brokerageName: null,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
};
