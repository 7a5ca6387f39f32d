import { STORE_OUTCOMES } from '../../fakes/fakeBilling';
import type { Simulator } from '../simulator/createSimulator';
import { SelectField } from './SelectField';

type Props = { simulator: Simulator };

const PERMISSIONS = [
  'undetermined',
  'granted',
  'approximate',
  'denied',
] as const;

export function DeviceControls({ simulator }: Props) {
  const state = simulator.getState();
  const { updateSettings } = simulator;
  return (
    <>
      <SelectField
        label="GPS"
        value={state.isGpsEnabled}
        options={[true, false]}
        formatOption={isEnabled => (isEnabled ? 'on' : 'no signal')}
        onChange={isGpsEnabled => updateSettings({ isGpsEnabled })}
      />
      <SelectField
        label="Network"
        value={state.isOnline}
        options={[true, false]}
        formatOption={isOnline => (isOnline ? 'online' : 'offline')}
        onChange={isOnline => updateSettings({ isOnline })}
      />
      <SelectField
        label="Location access"
        value={state.locationPermission}
        options={PERMISSIONS}
        onChange={locationPermission => updateSettings({ locationPermission })}
      />
      <SelectField
        label="Store outcome"
        value={state.storeOutcome}
        options={STORE_OUTCOMES}
        onChange={storeOutcome => updateSettings({ storeOutcome })}
      />
      {state.storeOutcome === 'pending' && (
        <button onClick={() => simulator.approvePendingPurchase()}>
          Approve the pending purchase
        </button>
      )}
    </>
  );
}
