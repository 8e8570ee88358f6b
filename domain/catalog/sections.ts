import { BABY } from './baby';
import { BAKERY } from './bakery';
import { BAKING } from './baking';
import { CANNED } from './canned';
import { CLEANING } from './cleaning';
import { DAIRY } from './dairy';
import { DRINKS } from './drinks';
import { FROZEN } from './frozen';
import { GRAINS } from './grains';
import { HOUSEHOLD } from './household';
import { MEAT } from './meat';
import { MEDICINE } from './medicine';
import { OILS } from './oils';
import { PAPER_GOODS } from './paperGoods';
import { PERSONAL_CARE } from './personalCare';
import { PET } from './pet';
import { PRODUCE } from './produce';
import { PULSES } from './pulses';
import { SAUCES } from './sauces';
import { SEASONING } from './seasoning';
import { SNACKS } from './snacks';
import { SOAP } from './soap';
import { SPREADS } from './spreads';
import type { CatalogSection } from './types';

/** One section per category, in display order. */
export const CATALOG_SECTIONS: readonly CatalogSection[] = [
  GRAINS,
  PULSES,
  CANNED,
  BAKING,
  OILS,
  SAUCES,
  SPREADS,
  SEASONING,
  SNACKS,
  DRINKS,
  FROZEN,
  DAIRY,
  BAKERY,
  PRODUCE,
  MEAT,
  PAPER_GOODS,
  SOAP,
  PERSONAL_CARE,
  CLEANING,
  MEDICINE,
  BABY,
  PET,
  HOUSEHOLD,
];
