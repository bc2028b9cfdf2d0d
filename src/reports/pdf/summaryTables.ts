import type Big from 'big.js';
import { formatDateRange } from '../../domain/dates/formatDate';
import type { Filing } from '../../domain/filing/filing';
import { PART_IV_LINES, type PartIvLine } from '../../domain/filing/partIvLines';
import { groupRowsByVehicle, sumMiles, type VehicleUsage } from '../../domain/filing/vehicleUsage';
import {
  getCombinedTotal,
  getParkingAndTolls,
  type TripTotals,
} from '../../domain/money/tripTotals';
import {
  formatDecimal,
  formatDollars,
  formatInteger,
  formatOdometer,
  formatRate,
} from '../../domain/numbers/formatNumber';
import type { Report } from '../../domain/reports/report';
import { type Block, GAP_BLOCK, joinBlocks } from './blocks';
import { CONTENT_WIDTH_PX } from './stylesheet';
import { createTable, renderRow, type RowKind, type Table } from './table';

const FONT_SIZE_PX = 12;
const FIGURE_COLUMN_WIDTH_PX = 130;
const VEHICLE_COLUMN_WIDTH_PX = 220;
const VEHICLES_PER_TABLE = 3;
const MISSING_VALUE_TEXT = 'Not entered';

function createSummaryTable(title: string, valueTitles: string[], widthPx: number): Table {
  return createTable(
    [
      { title, widthPx: CONTENT_WIDTH_PX - valueTitles.length * widthPx, isRightAligned: false },
      ...valueTitles.map((valueTitle) => ({ title: valueTitle, widthPx, isRightAligned: true })),
    ],
    FONT_SIZE_PX,
  );
}

export function renderDeductionTable({ rateSubtotals, totals }: Report): Block[] {
  const valueTitles = ['Trips', 'Business miles', 'Rate', 'Amount'];
  const table = createSummaryTable('Standard mileage rate', valueTitles, FIGURE_COLUMN_WIDTH_PX);

  function renderMileageRow(label: string, sums: TripTotals, rate: string, kind?: RowKind) {
    const counts = [formatInteger(sums.tripCount), formatDecimal(sums.businessMiles, 2)];
    return renderRow(table, [label, ...counts, rate, formatDollars(sums.deduction)], kind);
  }

  function renderAmountRow(label: string, amount: Big, kind?: RowKind) {
    return renderRow(table, [label, formatDollars(amount)], kind);
  }

  const expensesLabel = `Parking (${formatDollars(totals.parking)}) and tolls (${formatDollars(totals.tolls)})`;
  const grossTotal = getCombinedTotal(totals);
  return [
    ...rateSubtotals.map(({ range, rate, totals: subtotal }) =>
      renderMileageRow(formatDateRange(range), subtotal, formatRate(rate.period.centsPerMile)),
    ),
    renderMileageRow('Mileage deduction', totals, '', 'subtotal'),
    renderAmountRow(expensesLabel, getParkingAndTolls(totals)),
    renderAmountRow('Total before reimbursements', grossTotal, 'subtotal'),
    renderAmountRow('Less reimbursements received', totals.reimbursed),
    renderAmountRow('Total after reimbursements', grossTotal.minus(totals.reimbursed), 'total'),
  ].flat();
}

function formatLineValue(line: PartIvLine, usage: VehicleUsage): string {
  const value = line.formatValue(usage) ?? MISSING_VALUE_TEXT;
  const note = line.getNote?.(usage);
  return note ? `(${note}) ${value}` : value;
}

function formatReading(miles: string | null = null): string {
  return miles === null ? MISSING_VALUE_TEXT : formatOdometer(miles);
}

function formatReadings({ vehicleYear }: VehicleUsage): string {
  const readings = [vehicleYear?.startOdometerMiles, vehicleYear?.endOdometerMiles];
  return readings.some(Boolean) ? readings.map(formatReading).join(' / ') : MISSING_VALUE_TEXT;
}

/** Splits line 44a by rate. With one vehicle or one rate, the page has these figures already. */
function listRateRows({ report, vehicleUsages }: Filing, usages: readonly VehicleUsage[]) {
  if (vehicleUsages.length < 2 || report.rateSubtotals.length < 2) return [];
  return report.rateSubtotals.map(({ range, rows }) => {
    const rowsByVehicle = groupRowsByVehicle(rows, report.lookups.vehicles);
    const miles = usages.map(({ vehicle }) => sumMiles(rowsByVehicle.get(vehicle) ?? []));
    return [
      `Business miles, ${formatDateRange(range)}`,
      ...miles.map((sum) => formatDecimal(sum, 2)),
    ];
  });
}

function renderPartIvTable(filing: Filing, usages: readonly VehicleUsage[]): Block {
  const vehicleNames = usages.map(({ vehicle }) => vehicle?.name ?? 'Vehicle');
  const table = createSummaryTable('Schedule C, Part IV', vehicleNames, VEHICLE_COLUMN_WIDTH_PX);
  const rows = [
    ...PART_IV_LINES.map((line) => [
      `${line.lineNumber} · ${line.label}`,
      ...usages.map((usage) => formatLineValue(line, usage)),
    ]),
    ['Odometer at start / end of year', ...usages.map(formatReadings)],
    ...listRateRows(filing, usages),
  ];
  return joinBlocks(rows.flatMap((texts) => renderRow(table, texts)));
}

/** Returns tables with a column for each vehicle of `filing`. */
export function renderPartIvTables(filing: Filing): Block[] {
  const blocks: Block[] = [];
  for (let index = 0; index < filing.vehicleUsages.length; index += VEHICLES_PER_TABLE) {
    const usages = filing.vehicleUsages.slice(index, index + VEHICLES_PER_TABLE);
    blocks.push(renderPartIvTable(filing, usages), GAP_BLOCK);
  }
  return blocks;
}
