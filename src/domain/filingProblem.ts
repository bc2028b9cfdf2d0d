/** The Ready to File problems that open a list of trips. */
export type TripProblemKind =
  'unclassified' | 'missingPurpose' | 'missingDestination' | 'overlapping';
