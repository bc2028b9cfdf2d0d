import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useCore } from '../app/AppContext';
import type { Core } from '../app/Core';
import { useSnackbar } from '../components/feedback/SnackbarProvider';
import { computeTripAmounts } from '../domain/money/deduction';
import { formatCount } from '../domain/numbers/formatNumber';
import type { Classification } from '../domain/records/trip';
import type { Vehicle } from '../domain/records/vehicle';
import { deleteTrips } from '../operations/trips/deleteTrips';
import { editTrips } from '../operations/trips/editTrips';
import { type BusinessDetails, setBusinessDetails } from '../operations/trips/setBusinessDetails';
import { undoTripChange } from '../operations/trips/undoTripChange';
import { useAsyncAction } from './useAsyncAction';
import { useAsyncRead } from './useAsyncRead';
import { useClassifyTrips } from './useClassifyTrips';
import { useConfirm } from './useConfirm';
import type { TripSelection } from './useTripSelection';
import { useUndoSnackbar } from './useUndoSnackbar';

export type SelectionActions = ReturnType<typeof useSelectionActions>;

async function hasOutstandingAmount(core: Core, tripIds: readonly string[]): Promise<boolean> {
  const trips = await core.database.trips.findByIds(tripIds);
  const { ratePeriods } = core.settingsStore;
  return trips.some(
    (trip) => trip.status === 'business' && computeTripAmounts(trip, ratePeriods).outstanding.gt(0),
  );
}

/** The actions on the selected trips. One that succeeds ends the selection; a failure keeps it. */
export function useSelectionActions({ selectedIds, endSelection }: TripSelection) {
  const core = useCore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const classifyTrips = useClassifyTrips();
  const { showSnackbar } = useSnackbar();
  const showUndoSnackbar = useUndoSnackbar();
  const tripIds = [...selectedIds];
  const outstandingRead = useAsyncRead(
    useCallback(() => hasOutstandingAmount(core, [...selectedIds]), [core, selectedIds]),
  );

  async function saveDetails(details: BusinessDetails): Promise<void> {
    const change = await setBusinessDetails(core, tripIds, details);
    const message = `Updated ${formatCount(change.nextTrips.length, 'business trip')}`;
    showUndoSnackbar(message, () => undoTripChange(core, change));
    endSelection();
  }

  const detailsAction = useAsyncAction(saveDetails);
  const vehicleAction = useAsyncAction(async (vehicle: Vehicle) => {
    const change = await editTrips(core, tripIds, () => ({ vehicleId: vehicle.id }));
    const message = `Moved ${formatCount(tripIds.length, 'trip')} to ${vehicle.name}`;
    showUndoSnackbar(message, () => undoTripChange(core, change));
    endSelection();
  });
  const classifyAction = useAsyncAction(async (classification: Classification) => {
    await classifyTrips(tripIds, classification);
    endSelection();
  });
  const deleteAction = useAsyncAction(async () => {
    const tripCountText = formatCount(tripIds.length, 'trip');
    const isConfirmed = await confirm({
      title: `Delete ${tripCountText}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTrips(core, tripIds);
    showSnackbar(`Deleted ${tripCountText}`);
    endSelection();
  }, 'Couldn’t delete');

  const createRouteHandler = (routeName: 'MergeTrips' | 'RecordPayment') => () => {
    navigation.navigate(routeName, { tripIds });
    endSelection();
  };

  return {
    isPending: [classifyAction, detailsAction, vehicleAction, deleteAction].some(
      (action) => action.isPending,
    ),
    hasOutstandingAmount: outstandingRead.value ?? outstandingRead.hasError,
    classifySelection: classifyAction.run,
    setDetails: detailsAction.run,
    setVehicle: vehicleAction.run,
    /** Rejects on failure, so that its form stays open. */
    saveClient: (clientName: string) => saveDetails({ clientName }),
    deleteSelection: deleteAction.run,
    openMerge: createRouteHandler('MergeTrips'),
    openPayment: createRouteHandler('RecordPayment'),
  };
}
