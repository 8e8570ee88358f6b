import {
  type EmergencyItem,
  type EmergencyItemInput,
  emergencyItemSchema,
  getActiveEntries,
} from './emergency';
import { MAX_EMERGENCY_ITEM_COUNT } from '../limits';
import type { OperationContext, Records } from '../records';
import { RuleError } from '../RuleError';

function getEmergencyItem(records: Records, id: string): EmergencyItem {
  const entry = records.emergencyItems.find(other => other.id === id);
  if (!entry || entry.deletedOn) {
    throw new RuleError('notFound', `no active emergency item has id ${id}`);
  }
  return entry;
}

function replaceEntry(records: Records, entry: EmergencyItem): Records {
  const emergencyItems = records.emergencyItems.map(other =>
    other.id === entry.id ? entry : other,
  );
  return { ...records, emergencyItems };
}

function removeEntry(records: Records, id: string): Records {
  const emergencyItems = records.emergencyItems.filter(
    entry => entry.id !== id,
  );
  return { ...records, emergencyItems };
}

function appendEntry(records: Records, entry: EmergencyItem): Records {
  if (
    getActiveEntries(records.emergencyItems).length >= MAX_EMERGENCY_ITEM_COUNT
  ) {
    const message = `emergency item count exceeds ${MAX_EMERGENCY_ITEM_COUNT}`;
    throw new RuleError('emergencyItemLimit', message);
  }
  return { ...records, emergencyItems: [...records.emergencyItems, entry] };
}

export function addEmergencyItem(
  records: Records,
  context: OperationContext,
  input: EmergencyItemInput,
): Records {
  return appendEntry(
    records,
    emergencyItemSchema.parse({ ...input, id: context.createId() }),
  );
}

/** Undoes a deletion or the use of the last unit. Does nothing while the entry is active, so a second tap is harmless. */
export function restoreEmergencyItem(
  records: Records,
  _context: OperationContext,
  entry: EmergencyItem,
): Records {
  const stored = records.emergencyItems.find(({ id }) => id === entry.id);
  if (stored && !stored.deletedOn) return records;
  const restored = { ...(stored ?? entry) };
  delete restored.deletedOn;
  return appendEntry(removeEntry(records, entry.id), restored);
}

export function updateEmergencyItem(
  records: Records,
  _context: OperationContext,
  id: string,
  changes: Partial<EmergencyItemInput>,
): Records {
  const entry = getEmergencyItem(records, id);
  return replaceEntry(
    records,
    emergencyItemSchema.parse({ ...entry, ...changes }),
  );
}

export function deleteEmergencyItem(
  records: Records,
  context: OperationContext,
  id: string,
): Records {
  const entry = getEmergencyItem(records, id);
  return replaceEntry(records, { ...entry, deletedOn: context.today });
}

/** Using the last unit removes the entry. */
export function consumeEmergencyUnit(
  records: Records,
  context: OperationContext,
  id: string,
): Records {
  const units = getEmergencyItem(records, id).units - 1;
  return units > 0
    ? updateEmergencyItem(records, context, id, { units })
    : removeEntry(records, id);
}
