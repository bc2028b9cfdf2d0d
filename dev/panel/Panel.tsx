import { format } from 'date-fns';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { Preview } from '../Preview';
import { DeviceControls } from './DeviceControls';
import { DATA_ACTIONS, DRIVE_ACTIONS, type PanelAction } from './panelActions';

interface PanelStatus {
  kind: 'idle' | 'running' | 'failure';
  message: string;
}

const INITIAL_STATUS: PanelStatus = {
  kind: 'idle',
  message: 'Finish setup and simulate a drive, or load a sample year.',
};

const OPEN_FAILURE_STATUS: PanelStatus = {
  kind: 'failure',
  message: 'The preview runs in one tab at a time. Close any other, then tap Retry.',
};

export const Panel = observer(function Panel({ preview }: { preview: Preview }) {
  const [actionStatus, setActionStatus] = useState(INITIAL_STATUS);
  const { coreState } = preview.runtime;
  const status = coreState.status === 'failed' ? OPEN_FAILURE_STATUS : actionStatus;

  async function runAction(action: PanelAction): Promise<void> {
    setActionStatus({ kind: 'running', message: 'Working…' });
    try {
      setActionStatus({ kind: 'idle', message: await action.run(preview) });
    } catch (error) {
      setActionStatus({
        kind: 'failure',
        message: error instanceof Error ? error.message : String(error),
      });
    }
  }

  const renderActions = (actions: PanelAction[]) => (
    <fieldset disabled={status.kind === 'running' || coreState.status === 'opening'}>
      {actions.map((action) => (
        <button key={action.label} onClick={() => void runAction(action)}>
          <action.icon size={18} />
          {action.label}
        </button>
      ))}
    </fieldset>
  );

  return (
    <>
      <h1>Mileage preview</h1>
      <p>Phone date: {format(preview.services.clock.getTimestamp(), 'EEE, MMM d, yyyy')}</p>
      <output className={status.kind}>{status.message}</output>
      <h2>Driving</h2>
      {renderActions(DRIVE_ACTIONS)}
      <h2>Data</h2>
      {renderActions(DATA_ACTIONS)}
      <h2>Phone</h2>
      <DeviceControls preview={preview} />
    </>
  );
});
