import type { HealthAccess } from '@fettle/mobile/providers/services/health-store.ts';
import type { ReactNode } from 'react';
import type { HealthScenario } from '../../fakes/health-store.ts';
import type { FakeServices } from '../../fakes/services.ts';
import { OptionSelect } from './OptionSelect.tsx';

const SCENARIO_LABELS: Record<HealthScenario, string> = {
  rested: 'Well rested',
  average: 'An average night',
  shortSleep: '5 h of sleep, low HRV',
  newWatch: 'Four days of data',
  changedDevice: 'First night with another device',
  hrvOnly: 'Only HRV today',
  noData: 'No data',
};

const ACCESS_LABELS: Record<HealthAccess, string> = {
  granted: 'Allowed',
  denied: 'Denied',
  unavailable: 'No health store',
};

export function HealthControls({ services }: { services: FakeServices }): ReactNode {
  const { healthStore } = services;
  return (
    <fieldset>
      <legend>Health store</legend>
      <OptionSelect
        label="Data"
        optionLabels={SCENARIO_LABELS}
        onChange={(scenario) => healthStore.setScenario(scenario)}
      />
      <OptionSelect
        label="Access"
        optionLabels={ACCESS_LABELS}
        onChange={(access) => healthStore.setAccess(access)}
      />
      <label>
        <input type="checkbox" onChange={(event) => healthStore.setFailing(event.target.checked)} />{' '}
        Reads fail
      </label>
      <small>Open the Recovery screen to read the store again.</small>
    </fieldset>
  );
}
