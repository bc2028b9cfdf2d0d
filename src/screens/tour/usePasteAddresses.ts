import { useFormContext } from 'react-hook-form';
import { useServices } from '../../app/AppContext';
import { useSnackbar } from '../../components/feedback/SnackbarProvider';
import { parseAddressList } from '../../domain/forms/parseAddressList';
import type { TourValues } from '../../domain/forms/tourForm';
import { formatCount } from '../../domain/numbers/formatNumber';
import { listPasteIndexes, type Tour } from '../../domain/suggestions/tourStops';
import { UserError } from '../../domain/UserError';
import { useAsyncAction } from '../../hooks/useAsyncAction';

function describePaste(addressCount: number, stopCount: number): string {
  const stops = formatCount(stopCount, 'stop');
  if (addressCount <= stopCount) return `Filled ${addressCount} of ${stops}`;
  return `Filled ${stops}. ${formatCount(addressCount - stopCount, 'address', 'addresses')} left over.`;
}

/** Returns a function that fills the addresses of `tour`, in order, from the clipboard. */
export function usePasteAddresses(tour: Tour): () => void {
  const { clipboard } = useServices();
  const { showSnackbar } = useSnackbar();
  const { getValues, setValue } = useFormContext<TourValues>();

  function setAddresses(addresses: string[]): void {
    setValue('addresses', addresses, { shouldDirty: true, shouldValidate: true });
  }

  return useAsyncAction(async () => {
    const pastedAddresses = parseAddressList(await clipboard.readText());
    if (pastedAddresses.length === 0) {
      throw new UserError('Copy your list of addresses first, with one address on each line.');
    }
    const indexes = listPasteIndexes(tour, pastedAddresses);
    const previousAddresses = [...getValues('addresses')];
    setAddresses(
      previousAddresses.map((address, index) => pastedAddresses[indexes.indexOf(index)] ?? address),
    );
    showSnackbar(describePaste(pastedAddresses.length, indexes.length), {
      label: 'Undo',
      onPress: () => {
        setAddresses(previousAddresses);
      },
    });
  }, 'Nothing to paste').run;
}
