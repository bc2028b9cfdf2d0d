import { SAMPLE_PLACES } from '../../dev/fakes/samplePlaces';

export function buildNamedLocation(fields = {}) {
  return {
    id: 'home',
    name: 'Home',
    ...SAMPLE_PLACES.home,
    radiusMeters: 150,
    defaultStatus: null,
    defaultPurposeId: null,
    role: null,
    ...fields,
  };
}
