import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { getItemAt } from '../../src/domain/arrays';
import type { PermissionSnapshot } from '../../src/services/Permissions';
import type { Preview } from '../Preview';

const LOCATION_LEVELS = [
  { label: 'Not asked', foregroundLocation: 'undetermined', backgroundLocation: 'undetermined' },
  { label: 'Never', foregroundLocation: 'denied', backgroundLocation: 'denied' },
  { label: 'While using', foregroundLocation: 'granted', backgroundLocation: 'denied' },
  { label: 'Always', foregroundLocation: 'granted', backgroundLocation: 'granted' },
] as const;

function getLocationLevelIndex(snapshot: PermissionSnapshot): number {
  if (snapshot.backgroundLocation === 'granted') return LOCATION_LEVELS.length - 1;
  return LOCATION_LEVELS.findIndex(
    (level) => level.foregroundLocation === snapshot.foregroundLocation,
  );
}

const convertToStatus = (isGranted: boolean) => (isGranted ? 'granted' : 'denied');

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => {
          onChange(event.target.checked);
        }}
      />
    </label>
  );
}

export const DeviceControls = observer(function DeviceControls({ preview }: { preview: Preview }) {
  const { permissions } = preview.services;
  const snapshot = permissions.snapshot.value;
  const [isOnline, setIsOnline] = useState(true);
  return (
    <fieldset>
      <label>
        Location access
        <select
          value={getLocationLevelIndex(snapshot)}
          onChange={(event) => {
            const { foregroundLocation, backgroundLocation } = getItemAt(
              LOCATION_LEVELS,
              event.target.selectedIndex,
            );
            void permissions.updateSnapshot({ foregroundLocation, backgroundLocation });
          }}
        >
          {LOCATION_LEVELS.map(({ label }, index) => (
            <option key={label} value={index}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <Checkbox
        label="Location services"
        isChecked={snapshot.isLocationServiceEnabled}
        onChange={(isOn) => void permissions.updateSnapshot({ isLocationServiceEnabled: isOn })}
      />
      <Checkbox
        label="Precise location"
        isChecked={snapshot.isLocationPrecise}
        onChange={(isOn) => void permissions.updateSnapshot({ isLocationPrecise: isOn })}
      />
      <Checkbox
        label="Motion"
        isChecked={snapshot.motion === 'granted'}
        onChange={(isOn) => void permissions.updateSnapshot({ motion: convertToStatus(isOn) })}
      />
      <Checkbox
        label="Notifications"
        isChecked={snapshot.notifications === 'granted'}
        onChange={(isOn) =>
          void permissions.updateSnapshot({ notifications: convertToStatus(isOn) })
        }
      />
      <Checkbox
        label="Address look-up is online"
        isChecked={isOnline}
        onChange={(isOn) => {
          setIsOnline(isOn);
          preview.setGeocoderFailure(isOn ? null : 'unavailable');
        }}
      />
    </fieldset>
  );
});
