import {
  type EmergencyItem,
  type EmergencyItemInput,
  emergencyItemSchema,
} from './emergency';
import { MAX_EMERGENCY_ITEM_COUNT } from '../limits';
import type { OperationContext, Records } from '../records';
import { RuleError } from '../RuleError';

function getEmergencyItem(records: Records, id: string): EmergencyItem {
  const entry = records.emergencyItems.find(other => other.id === id);
  if (!entry) throw new RuleError('notFound', `no emergency item has id ${id}`);
  return entry;
}

function appendEntry(records: Records, entry: EmergencyItem): Records {
  if (records.emergencyItems.length >= MAX_EMERGENCY_ITEM_COUNT) {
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

/** Undoes a deletion. Does nothing while the entry exists, so a second tap is harmless. */
export function restoreEmergencyItem(
  records: Records,
  _context: OperationContext,
  entry: EmergencyItem,
): Records {
  const exists = records.emergencyItems.some(({ id }) => id === entry.id);
  return exists ? records : appendEntry(records, entry);
}

export function updateEmergencyItem(
  records: Records,
  _context: OperationContext,
  id: string,
  changes: Partial<EmergencyItemInput>,
): Records {
  const entry = getEmergencyItem(records, id);
  const updatedEntry = emergencyItemSchema.parse({ ...entry, ...changes });
  const emergencyItems = records.emergencyItems.map(other =>
    other === entry ? updatedEntry : other,
  );
  return { ...records, emergencyItems };
}

export function deleteEmergencyItem(
  records: Records,
  _context: OperationContext,
  id: string,
): Records {
  const entry = getEmergencyItem(records, id);
  const emergencyItems = records.emergencyItems.filter(
    other => other !== entry,
  );
  return { ...records, emergencyItems };
}

/** Using the last unit deletes the entry. */
export function consumeEmergencyUnit(
  records: Records,
  context: OperationContext,
  id: string,
): Records {
  const units = getEmergencyItem(records, id).units - 1;
  return units > 0
    ? updateEmergencyItem(records, context, id, { units })
    : deleteEmergencyItem(records, context, id);
}
