import { buildShowing } from '../../../test/helpers/buildReport';
import { buildVehicle } from '../../../test/helpers/buildVehicle';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { readSharedFile } from '../../../test/helpers/readExports';
import { getYearRange } from '../../domain/dates/localDate';
import { createReportCriteria } from '../../domain/reports/reportCriteria';
import { exportCsv, exportPdf } from './exportReport';
import { loadReport } from './loadReport';

const CRITERIA = { ...createReportCriteria(getYearRange(2026)), includesClientNames: false };
const CUSTOM_PURPOSE = {
  id: 'closing',
  label: 'Buyer closing',
  builtIn: false,
  isArchived: false,
  sort: 10,
};

describe.each([exportPdf, exportCsv])('%p', (exportFile) => {
  /** Resolves to the name and the text of the shared file. */
  async function exportTrips(trips, selection) {
    const { core, services } = await createTestCore();
    await core.database.vehicles.saveItems([buildVehicle()]);
    await core.database.purposes.saveItems([CUSTOM_PURPOSE]);
    await core.database.trips.insertTrips(trips);
    await exportFile(core, await loadReport(core, CRITERIA, selection));
    const { fileName, text } = readSharedFile(services);
    return `${fileName} ${text}`;
  }

  test.each([
    undefined,
    { kind: 'client', groupKey: 'secret buyer' },
    { kind: 'property', groupKey: 'secret buyer condo' },
    { kind: 'purpose', groupKey: 'buyer closing' },
  ])('omits the name from the file and its name for the selection %j', async (selection) => {
    const trip = buildShowing({
      clientName: 'Secret Buyer',
      propertyAddress: 'Secret Buyer condo',
      purposeId: CUSTOM_PURPOSE.id,
      end: { label: 'Buyer’s office' },
      notes: 'Call secretbuyer',
    });

    const output = await exportTrips([trip], selection);

    expect(output).toContain('[client]’s office');
    expect(output).not.toMatch(/secret|buyer/i);
  });

  test('omits the name of last year’s client', async () => {
    const trips = [
      buildShowing({ date: '2025-12-01', clientName: 'Sample Seller' }),
      buildShowing({ propertyAddress: 'Seller listing' }),
    ];

    const output = await exportTrips(trips, { kind: 'property', groupKey: 'seller listing' });

    expect(output).toContain('[client] listing');
    expect(output).not.toContain('Seller');
  });

  test('keeps a built-in purpose and a vehicle name that equal a client name', async () => {
    const trips = ['Showing', 'Sedan'].map((clientName) => buildShowing({ clientName }));

    expect(await exportTrips(trips)).not.toContain('[client]');
  });
});
