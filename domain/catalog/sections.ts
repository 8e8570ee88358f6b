import { BABY } from './entries/baby';
import { BAKERY } from './entries/bakery';
import { BAKING } from './entries/baking';
import { CANNED } from './entries/canned';
import { CLEANING } from './entries/cleaning';
import { DAIRY } from './entries/dairy';
import { DRINKS } from './entries/drinks';
import { FROZEN } from './entries/frozen';
import { GRAINS } from './entries/grains';
import { HOUSEHOLD } from './entries/household';
import { MEAT } from './entries/meat';
import { MEDICINE } from './entries/medicine';
import { OILS } from './entries/oils';
import { PAPER_GOODS } from './entries/paperGoods';
import { PERSONAL_CARE } from './entries/personalCare';
import { PET } from './entries/pet';
import { PRODUCE } from './entries/produce';
import { PULSES } from './entries/pulses';
import { SAUCES } from './entries/sauces';
import { SEASONING } from './entries/seasoning';
import { SNACKS } from './entries/snacks';
import { SOAP } from './entries/soap';
import { SPREADS } from './entries/spreads';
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
