import type { ItemKind } from '../../items/categories';
import {
  findBuiltInCategory,
  findLabelKind,
  isGroupLabel,
  isLocationLabel,
} from '../cells/labels';
import { PRESERVED_CATEGORIES } from '../vocabulary';

/** What the label rows above a row say about it. */
export type Section = {
  kind?: ItemKind;
  category?: string;
  location?: string;
  /** The text of the nearest label. */
  label?: string;
};

/** Returns Canned for `Canned vegetables` too. */
function findSectionCategory(label: string): string | undefined {
  const leadingCategory = findBuiltInCategory(label.replace(/ .*/, ''));
  return (
    findBuiltInCategory(label) ??
    PRESERVED_CATEGORIES.find(category => category === leadingCategory)
  );
}

/**
 * Follows a sheet's label rows. A location such as `Basement` holds until the
 * next label, or until the next location when a group follows it directly.
 * Likewise, a group holds across food names such as `BEANS` when one follows it directly.
 */
export function createSectionTracker(sheetSection: Section) {
  let section = sheetSection;
  let isAfterLocation = false;
  let isAfterGroup = false;
  let hasNestedGroups = false;
  let hasSubheadings = false;

  return {
    addLabel(cell: string) {
      const label = cell.replace(/\s*:$/, '');
      const isLocation = isLocationLabel(label);
      const isGroup = isGroupLabel(label) || !!findLabelKind(label);
      hasSubheadings =
        !isLocation && !isGroup && (hasSubheadings || isAfterGroup);
      if (hasSubheadings) {
        section = { ...section, label };
        return;
      }
      isAfterGroup = isGroup && !isLocation;
      hasNestedGroups = !isLocation && (hasNestedGroups || isAfterLocation);
      isAfterLocation = isLocation;
      const outerSection = hasNestedGroups ? section : sheetSection;
      section = {
        kind: findLabelKind(label) ?? sheetSection.kind,
        category: findSectionCategory(label),
        location: isLocation ? label : outerSection.location,
        label,
      };
    },

    /** Returns the section of the next item row. */
    addRow(): Section {
      isAfterLocation = false;
      isAfterGroup = false;
      return section;
    },
  };
}
