import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DateRange, LocalDate } from '../domain/dates/localDate';
import type { TripProblemKind } from '../domain/filing/filingProblem';
import type { ManualTripPrefill } from '../domain/forms/manualTripPrefill';
import type { OnboardingStepId } from '../domain/onboarding';
import type { Position } from '../domain/places/geo';
import type { BreakdownKind, ReportCriteria } from '../domain/reports/reportCriteria';

export type RootStackParamList = {
  Onboarding: { stepId: OnboardingStepId } | undefined;
  Inbox: undefined;
  AllTrips: { range: DateRange } | undefined;
  /** `editedStopIndex` opens the label editor of that index in `getStops(trip)`. */
  TripDetail: { tripId: string; editedStopIndex?: number };
  ManualTrip: { prefill: ManualTripPrefill } | undefined;
  Tour: { tripIds: string[] };
  MergeTrips: { tripIds: string[] };
  RecordPayment: { tripIds: string[] };

  Reports: undefined;
  Breakdown: { criteria: ReportCriteria; kind: BreakdownKind };
  /** A null `groupKey` selects the trips that have no client, property or purpose. */
  BreakdownTrips: { criteria: ReportCriteria; kind: BreakdownKind; groupKey: string | null };
  ReadyToFile: { year: number };
  ProblemTrips: { year: number; kind: TripProblemKind };
  RateCalculator: undefined;

  Settings: undefined;
  TrackingCheck: undefined;
  WorkHours: undefined;
  NamedLocations: undefined;
  NamedLocationForm:
    { locationId: string } | { prefill: { address: string; position: Position } } | undefined;
  Purposes: undefined;
  Rates: undefined;
  /** Edits the period that begins on `effectiveFrom`, or adds one if there is none. */
  RateForm: { effectiveFrom: LocalDate } | undefined;
  Vehicles: undefined;
  VehicleForm: { vehicleId: string } | undefined;
  /** One year's odometer readings and Schedule C Part IV answers. */
  VehicleYear: { vehicleId: string; year: number };
  Profile: undefined;
  Backup: undefined;
  Restore: undefined;
  Import: undefined;
  DeleteAllData: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
