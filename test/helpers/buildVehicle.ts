export function buildVehicle(fields = {}) {
  return {
    id: 'sedan',
    name: 'Sedan',
    placedInServiceDate: null,
    isArchived: false,
    sort: 0,
    years: [],
    ...fields,
  };
}
