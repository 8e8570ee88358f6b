import assert from 'node:assert/strict';
import { listForegroundNodes } from '../host/viewTree.mjs';

/** @react-native-community/datetimepicker: an inline view on iOS, and a dialog on Android. */
export class DateTimePickerStub {
  #dialog = null;
  #device;

  constructor(device) {
    this.#device = device;
  }

  /** Selects `YYYY-MM-DD`. Android's dialog closes; on iOS the app's own Done confirms. */
  selectDate(isoDate) {
    const [year, month, day] = isoDate.split('-').map(Number);
    return this.#changeValue(date => date.setFullYear(year, month - 1, day));
  }

  /** Selects `HH:mm`, as `selectDate` does a date. */
  selectTime(isoTime) {
    const [hour, minute] = isoTime.split(':').map(Number);
    return this.#changeValue(date => date.setHours(hour, minute, 0, 0));
  }

  /** Cancels Android's dialog. */
  async dismissDialog() {
    assert.ok(this.#closeDialog(), 'No picker dialog is open.');
    await this.#device.settle();
  }

  install(runtime) {
    this.#dialog = null;
    if (this.#device.isIos) return;
    const createModule = action => ({
      open: ({ value }) =>
        new Promise(resolve => {
          this.#dialog = { action, value, resolve };
        }),
      dismiss: async () => this.#closeDialog(),
    });
    runtime.registerModule('RNCDatePicker', createModule('dateSetAction'));
    runtime.registerModule('RNCTimePicker', createModule('timeSetAction'));
    // The library requires these at import, and the app never opens them.
    runtime.registerModule('RNCMaterialDatePicker', {});
    runtime.registerModule('RNCMaterialTimePicker', {});
  }

  #closeDialog(result = { action: 'dismissedAction' }) {
    const dialog = this.#dialog;
    this.#dialog = null;
    dialog?.resolve(result);
    return dialog !== null;
  }

  /** Both pickers keep the fields of their initial value that they do not show. */
  async #changeValue(setFields) {
    const { fabric } = this.#device.runtime;
    const view = listForegroundNodes(fabric.rootNodes).find(
      ({ name }) => name === 'RNDateTimePicker',
    );
    assert.ok(view ?? this.#dialog, 'No date or time picker is open.');
    const date = new Date(view ? view.props.date : this.#dialog.value);
    setFields(date);
    const value = {
      timestamp: date.getTime(),
      utcOffset: -date.getTimezoneOffset(),
    };
    if (view) fabric.dispatchDiscreteEvent(view, 'topChange', value);
    else this.#closeDialog({ ...value, action: this.#dialog.action });
    await this.#device.settle();
  }
}
