import type { Page } from 'playwright-core';
import { SAMPLE_LOCATIONS } from '../../../dev/sample/sampleLocations';
import { getVehicleYear, type Vehicle } from '../../../src/domain/records/vehicle';
import { pressButton } from '../pageActions';
import type { Scenario } from '../Scenario';

const JANUARY_2027 = '2027-01-09T15:00:00-06:00';

const PICKUP: Vehicle = {
  id: 'pickup',
  name: 'Pickup',
  placedInServiceDate: null,
  isArchived: false,
  sort: 1,
  years: [],
};
const VEHICLES: Vehicle[] = [
  {
    ...PICKUP,
    id: 'sedan',
    name: 'Sedan',
    placedInServiceDate: '2024-03-04',
    sort: 0,
    years: [
      {
        ...getVehicleYear(PICKUP, 2025),
        startOdometerMiles: '18400',
        endOdometerMiles: '41200',
        isAvailableOffDuty: true,
      },
    ],
  },
  PICKUP,
  { ...PICKUP, id: 'hatchback', name: 'Old hatchback', isArchived: true, sort: 2 },
];
const PURPOSES = [
  { id: 'appraisal', label: 'Appraisal', builtIn: false, isArchived: false, sort: 10 },
];

async function submitAddress(page: Page, address: string, expectedError: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill('Office');
  await page.getByRole('textbox', { name: 'Address' }).fill(address);
  await pressButton(page, 'Save');
  await page.getByText(expectedError).waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'main',
    route: { name: 'Settings' },
    settings: {
      autoClassify: true,
      agentName: 'Sample Agent',
      lastBackupAt: '2026-11-01T18:00:00.000Z',
    },
    namedLocations: SAMPLE_LOCATIONS,
    vehicles: VEHICLES,
    isFullHeight: true,
  },
  {
    name: 'warnings',
    route: { name: 'Settings' },
    fixedTime: JANUARY_2027,
    permissions: { backgroundLocation: 'denied' },
    isFullHeight: true,
  },
  {
    name: 'minimum-trip',
    route: { name: 'Settings' },
    preparePage: (page) => pressButton(page, 'Minimum trip'),
  },
  { name: 'work-hours', route: { name: 'WorkHours' } },
  {
    name: 'work-hours-overnight',
    route: { name: 'WorkHours' },
    async preparePage(page) {
      await page.getByRole('button', { name: /^Monday end/ }).click();
      await page.getByRole('alertdialog').locator('input').fill('00:30');
      await page.getByRole('button', { name: 'Done' }).click();
    },
  },
  { name: 'locations-empty', route: { name: 'NamedLocations' }, namedLocations: [] },
  {
    name: 'locations',
    route: { name: 'NamedLocations' },
    namedLocations: SAMPLE_LOCATIONS,
    settings: { autoClassify: true },
  },
  {
    name: 'location-edit',
    route: { name: 'NamedLocationForm', params: { locationId: 'signShop' } },
    namedLocations: SAMPLE_LOCATIONS,
    isFullHeight: true,
  },
  {
    name: 'location-current-position',
    route: { name: 'NamedLocationForm' },
    isFullHeight: true,
    async preparePage(page) {
      await page.getByRole('textbox', { name: 'Name' }).fill('Gym');
      await pressButton(page, 'Use my current position');
      await page.getByRole('radio', { name: 'Personal' }).click();
    },
  },
  {
    name: 'location-offline',
    route: { name: 'NamedLocationForm' },
    async preparePage(page) {
      await page.evaluate(() => {
        preview.setGeocoderFailure('unavailable');
      });
      await submitAddress(page, '100 Main Street', 'needs the internet');
    },
  },
  {
    name: 'location-no-permission',
    route: { name: 'NamedLocationForm' },
    permissions: { foregroundLocation: 'denied', backgroundLocation: 'denied' },
    async preparePage(page) {
      await pressButton(page, 'Use my current position');
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'location-no-match',
    route: { name: 'NamedLocationForm' },
    preparePage: (page) => submitAddress(page, '1 Unlisted Road', 'No match'),
  },
  { name: 'purposes', route: { name: 'Purposes' }, purposes: PURPOSES },
  {
    name: 'purpose-edit',
    route: { name: 'Purposes' },
    purposes: PURPOSES,
    preparePage: (page) => pressButton(page, 'Appraisal'),
  },
  { name: 'rates', route: { name: 'Rates' }, fixedTime: JANUARY_2027 },
  {
    name: 'rate-unconfirmed',
    route: { name: 'RateForm', params: { effectiveFrom: '2027-01-01' } },
  },
  {
    name: 'rate-invalid',
    route: { name: 'RateForm' },
    async preparePage(page) {
      await page.getByRole('textbox', { name: 'Cents a mile' }).fill('0.725');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'rate-calculator',
    route: { name: 'RateCalculator' },
    preparePage: (page) => page.getByRole('textbox', { name: 'Miles' }).fill('20,000'),
  },
  { name: 'vehicles-empty', route: { name: 'Vehicles' } },
  { name: 'vehicles', route: { name: 'Vehicles' }, vehicles: VEHICLES },
  {
    name: 'vehicle-edit',
    route: { name: 'VehicleForm', params: { vehicleId: 'sedan' } },
    vehicles: VEHICLES,
  },
  {
    name: 'vehicle-year',
    route: { name: 'VehicleYear', params: { vehicleId: 'sedan', year: 2025 } },
    vehicles: VEHICLES,
    isFullHeight: true,
  },
  { name: 'profile', route: { name: 'Profile' }, settings: { agentName: 'Sample Agent' } },
  { name: 'about', route: { name: 'About' }, isFullHeight: true },
];
