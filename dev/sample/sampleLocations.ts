import { DEFAULT_RADIUS_METERS, type NamedLocation } from '../../src/domain/records/namedLocation';
import { SAMPLE_PLACES } from '../fakes/samplePlaces';

const LOCATION_FIELDS = [
  { id: 'home', name: 'Home', role: 'home' },
  { id: 'office', name: 'Office', role: 'office' },
  { id: 'signShop', name: 'Sign shop', defaultStatus: 'business', defaultPurposeId: 'supply-run' },
  { id: 'gym', name: 'Gym', defaultStatus: 'personal' },
] as const;

/** The `id` of each is its key in `SAMPLE_PLACES`. */
export const SAMPLE_LOCATIONS: NamedLocation[] = LOCATION_FIELDS.map((fields) => ({
  ...SAMPLE_PLACES[fields.id],
  radiusMeters: DEFAULT_RADIUS_METERS,
  defaultStatus: null,
  defaultPurposeId: null,
  role: null,
  ...fields,
}));
