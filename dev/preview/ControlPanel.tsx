import { useEffect, useReducer } from 'react';
import { addCalendarDays, toCalendarDate } from '../../domain/common/dates';
import { SCENARIOS } from '../samples/scenarios';
import type { Control } from './controls';
import type { PreviewServices } from './createPreviewServices';

const REFRESH_INTERVAL_MS = 1000;

type ControlPanelProps = { controls: Control[]; services: PreviewServices };

function openScenario(scenario: string, isReset = false) {
  const query = new URLSearchParams({
    ...(scenario && { scenario }),
    ...(isReset && { reset: '' }),
  });
  location.search = query.toString();
}

function applyControl(control: Control, value: string) {
  control.setValue(value);
  // The subscription is stored. In the query, it would override a later purchase at each reload.
  if (control.name !== 'billing') {
    const url = new URL(location.href);
    url.searchParams.set(control.name, value);
    history.replaceState(null, '', url);
  }
  // react-native-web reports this as a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

function renderOptions(options: string[]) {
  return options.map(option => <option key={option}>{option}</option>);
}

export function ControlPanel({ controls, services }: ControlPanelProps) {
  // The stand-ins are plain objects that the app also changes, so the panel polls them.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const scenario = new URLSearchParams(location.search).get('scenario') ?? '';
  function changeControl(control: Control | undefined, value: string) {
    if (control && value) applyControl(control, value);
    refresh();
  }
  function advanceWeek() {
    const dateControl = controls.find(control => control.name === 'date');
    changeControl(
      dateControl,
      addCalendarDays(toCalendarDate(services.clock.getNow()), 7),
    );
  }

  return (
    <>
      <h2>Preview controls</h2>
      <label>
        Household
        <select
          value={scenario}
          onChange={event => openScenario(event.target.value)}
        >
          <option value="">your own</option>
          {renderOptions(Object.keys(SCENARIOS))}
        </select>
      </label>
      {controls.map(control => {
        const fieldProps = {
          value: control.getValue(),
          onChange: (event: { target: { value: string } }) =>
            changeControl(control, event.target.value),
        };
        return (
          <label key={control.name}>
            {control.label}
            {control.options ? (
              <select {...fieldProps}>{renderOptions(control.options)}</select>
            ) : (
              <input type="date" {...fieldProps} />
            )}
          </label>
        );
      })}
      <button onClick={advanceWeek}>Go forward one week</button>
      <button onClick={() => services.billing.approvePendingPurchase()}>
        Approve a pending purchase
      </button>
      <button onClick={() => services.reminders.simulateTap()}>
        Tap the reminder
      </button>
      <button onClick={() => openScenario(scenario, true)}>
        Reset this household
      </button>
    </>
  );
}
