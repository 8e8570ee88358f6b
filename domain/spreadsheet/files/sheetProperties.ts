/** Reads what `read-excel-file` does not report about a sheet: its visibility and its merged cells. */

import { strFromU8, type Unzipped } from 'fflate';
import { decode } from 'html-entities';

/** Zero-based and inclusive. A merged range keeps its value in its first cell. */
export type MergedRange = {
  columnIndex: number;
  firstRowIndex: number;
  lastRowIndex: number;
};

export type SheetProperties = {
  isHidden: boolean;
  mergedRanges: MergedRange[];
};

export const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const MERGED_RANGE_PATTERN =
  /[<:]mergeCell ref=["']([A-Z]+)(\d+):[A-Z]+(\d+)["']/g;

/** Returns 1 for `A` and 27 for `AA`. */
export function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
    0,
  );
}

/** Returns the attributes of each `tagName` element, without namespace prefixes. */
function listElements(bytes: Uint8Array | undefined, tagName: string) {
  const tagPattern = new RegExp(`<(?:\\w+:)?${tagName}\\s[^<]*`, 'g');
  const tags = (bytes && strFromU8(bytes).match(tagPattern)) ?? [];
  return tags.map(tag => {
    const attributes = [...tag.matchAll(/[\s:](\w+)=(["'])(.*?)\2/g)];
    return new Map(
      attributes.map(([, name, , value]) => [
        name,
        decode(value, { level: 'xml' }),
      ]),
    );
  });
}

function listMergedRanges(bytes: Uint8Array | undefined): MergedRange[] {
  const xml = bytes ? strFromU8(bytes, true) : '';
  return [...xml.matchAll(MERGED_RANGE_PATTERN)].map(
    ([, letters = '', firstRow, lastRow]) => ({
      columnIndex: getColumnNumber(letters) - 1,
      firstRowIndex: Number(firstRow) - 1,
      lastRowIndex: Number(lastRow) - 1,
    }),
  );
}

/** Returns the properties by sheet name. */
export function readSheetProperties(parts: Unzipped) {
  const pathsById = new Map(
    listElements(parts[RELATIONSHIPS_PATH], 'Relationship').map(attributes => [
      attributes.get('Id'),
      attributes.get('Target')?.replace(/^(\/?xl\/)?/, 'xl/'),
    ]),
  );
  return new Map<string | undefined, SheetProperties>(
    listElements(parts[WORKBOOK_PATH], 'sheet').map(attributes => [
      attributes.get('name'),
      {
        isHidden: (attributes.get('state') ?? 'visible') !== 'visible',
        mergedRanges: listMergedRanges(
          parts[pathsById.get(attributes.get('id')) ?? ''],
        ),
      },
    ]),
  );
}
