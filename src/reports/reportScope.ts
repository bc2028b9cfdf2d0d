import type { Report } from '../domain/report';
import { resolveVehicle } from '../domain/vehicle';
import { createClientRedactor } from './clientRedactor';

/** Returns the client, property or purpose to which `report` is limited, as an export may show it. */
export function getGroupLabel(report: Report): string | null {
  const { group, criteria } = report;
  if (!group) return null;
  if (group.groupKey === null) return group.label;
  if (group.kind === 'client') return criteria.includesClientNames ? group.label : 'One client';
  const { redactPlace, redactText } = createClientRedactor(report);
  return group.kind === 'property' ? redactPlace(group.label) : redactText(group.label);
}

/** Returns the names of the vehicles that have a row in `report`. */
export function getVehicleNames(report: Report): string[] {
  const { vehicles } = report.lookups;
  const vehicleIds = new Set(report.rows.map(({ trip }) => trip.vehicleId));
  const usedVehicles = [...vehicleIds].map((vehicleId) => resolveVehicle(vehicles, vehicleId));
  const { redactText } = createClientRedactor(report);
  return vehicles
    .filter((vehicle) => usedVehicles.includes(vehicle))
    .map((vehicle) => redactText(vehicle.name));
}
