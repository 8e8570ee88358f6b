/**
 * The table of record kinds. Storage, backups, validation before a write and
 * the handling of damaged records all derive from it.
 */

import { z } from 'zod';
import { idSchema } from '../../domain/common/fieldSchemas';
import type { Log } from '../../domain/common/log';
import { emergencyItemSchema } from '../../domain/emergency/emergency';
import { householdSchema } from '../../domain/household/household';
import { PLACEHOLDER_HOUSEHOLD } from '../../domain/household/placeholderHousehold';
import { itemSchema } from '../../domain/items/item';
import { receiptSchema } from '../../domain/receipt/receipt';
import {
  RECENT_CLOSE_COUNT,
  RECENT_LIST_COUNT,
  type Records,
} from '../../domain/records';
import {
  getLineKey,
  type ShoppingList,
  shoppingListSchema,
} from '../../domain/shopping/shoppingLine';
import { importUndoSchema } from '../../domain/spreadsheet/importUndo';
import { closeUndoSchema, confirmUndoSchema } from '../../domain/stock/undo';
import { weekCloseSchema } from '../../domain/weeks/weekClose';

type BaseKind<Value> = {
  /** Validates one record. */
  schema: z.ZodType<Value>;
  /** The first format version that has this kind, by default 1. Older data starts without such records. */
  sinceVersion?: number;
};

/** One record. `fallback` takes the place of a damaged one. */
type SingleKind<Value> = BaseKind<Value> & {
  layout: 'single';
  fallback: Value;
};

/** An array of records with unique ids. */
type CollectionKind<Value> = BaseKind<Value> & { layout: 'collection' };

/** A history, of which launch reads the newest `recentCount` entries. */
type LogKind<Entry> = BaseKind<Entry> & { layout: 'log'; recentCount: number };

type KindOf<Value> = [Value] extends [Log<infer Entry>]
  ? LogKind<Entry>
  : [Value] extends [readonly (infer Element extends { id: string })[]]
    ? CollectionKind<Element>
    : SingleKind<Value>;

function createListSchema(status: ShoppingList['status']) {
  return shoppingListSchema
    .extend({ status: z.literal(status) })
    .refine(
      ({ lines }) => new Set(lines.map(getLineKey)).size === lines.length,
      {
        error: 'lines must have unique group and itemId pairs',
      },
    );
}

export const RECORD_KINDS: { [Name in keyof Records]: KindOf<Records[Name]> } =
  {
    household: {
      layout: 'single',
      schema: householdSchema,
      fallback: PLACEHOLDER_HOUSEHOLD,
    },
    items: { layout: 'collection', schema: itemSchema },
    emergencyItems: { layout: 'collection', schema: emergencyItemSchema },
    openList: {
      layout: 'single',
      schema: createListSchema('open').nullable(),
      fallback: null,
    },
    receipts: { layout: 'collection', schema: receiptSchema, sinceVersion: 2 },
    receiptCorrections: {
      layout: 'single',
      schema: z.record(z.string(), idSchema.nullable()),
      fallback: {},
    },
    confirmUndo: {
      layout: 'single',
      schema: confirmUndoSchema.nullable(),
      fallback: null,
    },
    closeUndo: {
      layout: 'single',
      schema: closeUndoSchema.nullable(),
      fallback: null,
    },
    importUndo: {
      layout: 'collection',
      schema: importUndoSchema,
      sinceVersion: 2,
    },
    confirmedLists: {
      layout: 'log',
      schema: createListSchema('confirmed'),
      recentCount: RECENT_LIST_COUNT,
    },
    weekCloses: {
      layout: 'log',
      schema: weekCloseSchema,
      recentCount: RECENT_CLOSE_COUNT,
    },
  };

export type KindName = keyof Records;

type NameWithLayout<Layout> = {
  [Name in KindName]: (typeof RECORD_KINDS)[Name]['layout'] extends Layout
    ? Name
    : never;
}[KindName];

export type CollectionName = NameWithLayout<'collection'>;
export type LogName = NameWithLayout<'log'>;
export type LogEntry<Name extends LogName> = Records[Name]['recent'][number];

export const KIND_NAMES = Object.keys(RECORD_KINDS) as KindName[];

function getKindNames<Layout extends 'single' | 'collection' | 'log'>(
  layout: Layout,
) {
  return KIND_NAMES.filter(
    (name): name is NameWithLayout<Layout> =>
      RECORD_KINDS[name].layout === layout,
  );
}

export const SINGLE_NAMES = getKindNames('single');
export const COLLECTION_NAMES = getKindNames('collection');
export const LOG_NAMES = getKindNames('log');

export function existsInVersion(name: KindName, version: number): boolean {
  return (RECORD_KINDS[name].sinceVersion ?? 1) <= version;
}

/** One record. `id` locates it within a collection or a log. */
export type RecordEntry = {
  kind: KindName;
  id?: string | number;
  value: unknown;
};

/** Returns the record's name for an error message, such as `weekCloses.3`. */
export function getRecordPath({ kind, id }: RecordEntry): string {
  return id === undefined ? kind : `${kind}.${id}`;
}
