import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { Button } from '../../components/controls/Button';
import { FormScreen } from '../../components/layout/FormScreen';
import type { Position } from '../../domain/places/geo';
import { UserError } from '../../domain/UserError';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { geocodeAddress } from '../../operations/location/findPosition';
import { saveNamedLocation } from '../../operations/settings/editNamedLocations';
import { DeleteLocationButton } from './DeleteLocationButton';
import { getInitialValues, type LocationFormOutput, locationFormSchema } from './locationForm';
import { PositionFields } from './PositionFields';
import { RuleFields } from './RuleFields';

export function NamedLocationFormScreen({ route: { params } }: ScreenProps<'NamedLocationForm'>) {
  const core = useCore();
  const [id] = useState(() =>
    params && 'locationId' in params ? params.locationId : core.services.crypto.createUuid(),
  );
  const [location] = useState(() =>
    core.settingsStore.namedLocations.find((item) => item.id === id),
  );
  const form = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues: getInitialValues(
      location,
      params && 'prefill' in params ? params.prefill : undefined,
    ),
  });

  /** Resolves to null after it shows under the field why `address` has no position. */
  async function findAddressPosition(address: string): Promise<Position | null> {
    if (location?.address === address) return location.position;
    try {
      return await geocodeAddress(core, address);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      form.setError('address', { message: error.message }, { shouldFocus: true });
      return null;
    }
  }

  async function saveValues({ pinnedPosition, ...fields }: LocationFormOutput): Promise<boolean> {
    const position = pinnedPosition ?? (await findAddressPosition(fields.address));
    if (!position) return false;
    const defaultPurposeId = fields.defaultStatus === 'business' ? fields.defaultPurposeId : null;
    await saveNamedLocation(core, { ...fields, id, position, defaultPurposeId });
    return true;
  }

  const { submitForm, isSaving, closeForm } = useFormSubmit(form, saveValues);
  return (
    <FormScreen footer={<Button label="Save" isLoading={isSaving} onPress={submitForm} />}>
      <PositionFields form={form} />
      <RuleFields form={form} />
      {location && <DeleteLocationButton location={location} onDeleted={closeForm} />}
    </FormScreen>
  );
}
