import type { Services } from '../services/Services';
import { createDamageActions } from './actions/damageActions';
import { createDeviceActions } from './actions/deviceActions';
import { createExportActions } from './actions/exportActions';
import { createHistoryActions } from './actions/historyActions';
import { createLifecycleActions } from './actions/lifecycleActions';
import { createRecordActions } from './actions/recordActions';
import { createSpreadsheetActions } from './actions/spreadsheetActions';
import { Repository } from './storage/Repository';
import { StoreCore } from './StoreCore';

type StoreServices = Pick<Services, 'billing' | 'clock' | 'files' | 'storage'>;

export function createAppStore(services: StoreServices) {
  const core = new StoreCore(new Repository(services.storage), services.clock);
  const deviceActions = createDeviceActions(core, services);
  const { getInitialState, getState, subscribe } = core.state;
  return {
    getInitialState,
    getState,
    subscribe,
    actions: {
      ...deviceActions,
      ...createLifecycleActions(core),
      ...createRecordActions(core),
      ...createSpreadsheetActions(core),
      ...createHistoryActions(core),
      ...createDamageActions(core),
      ...createExportActions(
        core,
        services.files,
        deviceActions.updatePreferences,
      ),
    },
  };
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppActions = AppStore['actions'];
