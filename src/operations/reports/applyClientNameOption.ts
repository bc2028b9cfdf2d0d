import type { Core } from '../../app/Core';
import { type DateRange, shiftLocalDate } from '../../domain/dates/localDate';
import type { Report } from '../../domain/reports/report';
import { omitClientNames } from '../../reports/omitClientNames';
import { visitTripMonths } from '../lists/visitTripMonths';

/** A stop can be named after a client whose trips are before or after the report's range. */
const RANGE_MARGIN_DAYS = 365;

async function loadClientNames(core: Core, range: DateRange): Promise<string[]> {
  const clientNames = new Set<string>();
  await visitTripMonths(core, { range }, (trips) => {
    for (const { clientName } of trips) if (clientName !== null) clientNames.add(clientName);
    return 'continue';
  });
  return [...clientNames];
}

/** Returns `report` as it is exported: redacted, unless `criteria.includesClientNames`. */
export async function applyClientNameOption(core: Core, report: Report): Promise<Report> {
  const { includesClientNames, range } = report.criteria;
  if (includesClientNames) return report;
  const clientNames = await loadClientNames(core, {
    startDate: shiftLocalDate(range.startDate, -RANGE_MARGIN_DAYS),
    endDate: shiftLocalDate(range.endDate, RANGE_MARGIN_DAYS),
  });
  return omitClientNames(report, clientNames);
}
