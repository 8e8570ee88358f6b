import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Avocado from 'lucide-react-native/icons/avocado';
import Baby from 'lucide-react-native/icons/baby';
import Bacon from 'lucide-react-native/icons/bacon';
import Banana from 'lucide-react-native/icons/banana';
import Bandage from 'lucide-react-native/icons/bandage';
import Bath from 'lucide-react-native/icons/bath';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Beer from 'lucide-react-native/icons/beer';
import Bird from 'lucide-react-native/icons/bird';
import Bone from 'lucide-react-native/icons/bone';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import BowlChopsticks from 'lucide-react-native/icons/bowl-chopsticks';
import Broccoli from 'lucide-react-native/icons/broccoli';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Bubbles from 'lucide-react-native/icons/bubbles';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Can from 'lucide-react-native/icons/can';
import CanSoda from 'lucide-react-native/icons/can-soda';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import Cat from 'lucide-react-native/icons/cat';
import Cheese from 'lucide-react-native/icons/cheese';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Cherry from 'lucide-react-native/icons/cherry';
import ChocolateBar from 'lucide-react-native/icons/chocolate-bar';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Cuboid from 'lucide-react-native/icons/cuboid';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Cupcake from 'lucide-react-native/icons/cupcake';
import Dog from 'lucide-react-native/icons/dog';
import Donut from 'lucide-react-native/icons/donut';
import Droplet from 'lucide-react-native/icons/droplet';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Ear from 'lucide-react-native/icons/ear';
import Egg from 'lucide-react-native/icons/egg';
import Eye from 'lucide-react-native/icons/eye';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Grape from 'lucide-react-native/icons/grape';
import Grip from 'lucide-react-native/icons/grip';
import Ham from 'lucide-react-native/icons/ham';
import Hamburger from 'lucide-react-native/icons/hamburger';
import Hand from 'lucide-react-native/icons/hand';
import Hexagon from 'lucide-react-native/icons/hexagon';
import House from 'lucide-react-native/icons/house';
import IceCreamBowl from 'lucide-react-native/icons/ice-cream-bowl';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Layers from 'lucide-react-native/icons/layers';
import Leaf from 'lucide-react-native/icons/leaf';
import LeafyGreen from 'lucide-react-native/icons/leafy-green';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MaterialRoll from 'lucide-react-native/icons/material-roll';
import Microwave from 'lucide-react-native/icons/microwave';
import Milk from 'lucide-react-native/icons/milk';
import Mop from 'lucide-react-native/icons/mop';
import Nut from 'lucide-react-native/icons/nut';
import Package from 'lucide-react-native/icons/package';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PaperBag from 'lucide-react-native/icons/paper-bag';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Pipette from 'lucide-react-native/icons/pipette';
import Pizza from 'lucide-react-native/icons/pizza';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Scissors from 'lucide-react-native/icons/scissors';
import Scroll from 'lucide-react-native/icons/scroll';
import Shirt from 'lucide-react-native/icons/shirt';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet';
import Soup from 'lucide-react-native/icons/soup';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Tablets from 'lucide-react-native/icons/tablets';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Toilet from 'lucide-react-native/icons/toilet';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import ToothbrushSparkles from 'lucide-react-native/icons/toothbrush-sparkles';
import Trash from 'lucide-react-native/icons/trash';
import TubeLotion from 'lucide-react-native/icons/tube-lotion';
import Utensils from 'lucide-react-native/icons/utensils';
import Venus from 'lucide-react-native/icons/venus';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';
import type { ItemIconName } from '../domain/catalog/iconName';
import { CATALOG_SECTIONS } from '../domain/catalog/sections';
import type { ItemKind } from '../domain/items/categories';
import type { Item } from '../domain/items/item';
import { findSuggestionBySuffix } from '../domain/catalog/suggestions';
import type { Tone } from '../theme/tones';

export type ItemIconSource = Pick<Item, 'name' | 'category' | 'kind'>;

type TintedIcon = { icon: LucideIcon; tone: Exclude<Tone, 'danger'> };

const ITEM_ICONS: Record<ItemIconName, TintedIcon> = {
  apple: { icon: Apple, tone: 'primary' },
  avocado: { icon: Avocado, tone: 'primary' },
  baby: { icon: Baby, tone: 'accent' },
  bacon: { icon: Bacon, tone: 'accent' },
  banana: { icon: Banana, tone: 'warning' },
  bandage: { icon: Bandage, tone: 'primary' },
  bath: { icon: Bath, tone: 'info' },
  'battery-full': { icon: BatteryFull, tone: 'warning' },
  bean: { icon: Bean, tone: 'accent' },
  beef: { icon: Beef, tone: 'accent' },
  beer: { icon: Beer, tone: 'warning' },
  bird: { icon: Bird, tone: 'warning' },
  bone: { icon: Bone, tone: 'warning' },
  'bottle-wine': { icon: BottleWine, tone: 'accent' },
  'bowl-chopsticks': { icon: BowlChopsticks, tone: 'warning' },
  broccoli: { icon: Broccoli, tone: 'primary' },
  'brush-cleaning': { icon: BrushCleaning, tone: 'primary' },
  bubbles: { icon: Bubbles, tone: 'info' },
  'cake-slice': { icon: CakeSlice, tone: 'accent' },
  can: { icon: Can, tone: 'accent' },
  'can-soda': { icon: CanSoda, tone: 'accent' },
  candy: { icon: Candy, tone: 'accent' },
  carrot: { icon: Carrot, tone: 'accent' },
  cat: { icon: Cat, tone: 'warning' },
  cheese: { icon: Cheese, tone: 'warning' },
  'chef-hat': { icon: ChefHat, tone: 'warning' },
  cherry: { icon: Cherry, tone: 'accent' },
  'chocolate-bar': { icon: ChocolateBar, tone: 'accent' },
  citrus: { icon: Citrus, tone: 'warning' },
  coffee: { icon: Coffee, tone: 'accent' },
  cookie: { icon: Cookie, tone: 'warning' },
  'cooking-pot': { icon: CookingPot, tone: 'accent' },
  croissant: { icon: Croissant, tone: 'warning' },
  cuboid: { icon: Cuboid, tone: 'warning' },
  'cup-soda': { icon: CupSoda, tone: 'info' },
  cupcake: { icon: Cupcake, tone: 'warning' },
  dog: { icon: Dog, tone: 'warning' },
  donut: { icon: Donut, tone: 'warning' },
  droplet: { icon: Droplet, tone: 'warning' },
  drumstick: { icon: Drumstick, tone: 'accent' },
  ear: { icon: Ear, tone: 'info' },
  egg: { icon: Egg, tone: 'warning' },
  eye: { icon: Eye, tone: 'info' },
  fish: { icon: Fish, tone: 'info' },
  flame: { icon: Flame, tone: 'accent' },
  'flame-kindling': { icon: FlameKindling, tone: 'accent' },
  'flask-conical': { icon: FlaskConical, tone: 'primary' },
  'glass-water': { icon: GlassWater, tone: 'info' },
  grape: { icon: Grape, tone: 'primary' },
  grip: { icon: Grip, tone: 'neutral' },
  ham: { icon: Ham, tone: 'accent' },
  hamburger: { icon: Hamburger, tone: 'accent' },
  hand: { icon: Hand, tone: 'primary' },
  hexagon: { icon: Hexagon, tone: 'warning' },
  house: { icon: House, tone: 'warning' },
  'ice-cream-bowl': { icon: IceCreamBowl, tone: 'info' },
  'ice-cream-cone': { icon: IceCreamCone, tone: 'info' },
  layers: { icon: Layers, tone: 'warning' },
  leaf: { icon: Leaf, tone: 'primary' },
  'leafy-green': { icon: LeafyGreen, tone: 'primary' },
  lightbulb: { icon: Lightbulb, tone: 'warning' },
  'material-roll': { icon: MaterialRoll, tone: 'info' },
  microwave: { icon: Microwave, tone: 'info' },
  milk: { icon: Milk, tone: 'info' },
  mop: { icon: Mop, tone: 'primary' },
  nut: { icon: Nut, tone: 'warning' },
  package: { icon: Package, tone: 'neutral' },
  'package-open': { icon: PackageOpen, tone: 'info' },
  'paper-bag': { icon: PaperBag, tone: 'warning' },
  'paw-print': { icon: PawPrint, tone: 'warning' },
  pill: { icon: Pill, tone: 'primary' },
  'pill-bottle': { icon: PillBottle, tone: 'primary' },
  pipette: { icon: Pipette, tone: 'primary' },
  pizza: { icon: Pizza, tone: 'accent' },
  popcorn: { icon: Popcorn, tone: 'warning' },
  salad: { icon: Salad, tone: 'primary' },
  sandwich: { icon: Sandwich, tone: 'warning' },
  scissors: { icon: Scissors, tone: 'info' },
  scroll: { icon: Scroll, tone: 'neutral' },
  shirt: { icon: Shirt, tone: 'info' },
  'shower-head': { icon: ShowerHead, tone: 'info' },
  shrimp: { icon: Shrimp, tone: 'info' },
  snowflake: { icon: Snowflake, tone: 'info' },
  'soap-dispenser-droplet': { icon: SoapDispenserDroplet, tone: 'info' },
  soup: { icon: Soup, tone: 'accent' },
  sparkles: { icon: Sparkles, tone: 'primary' },
  'spray-can': { icon: SprayCan, tone: 'primary' },
  sprout: { icon: Sprout, tone: 'primary' },
  sun: { icon: Sun, tone: 'warning' },
  tablets: { icon: Tablets, tone: 'primary' },
  thermometer: { icon: Thermometer, tone: 'primary' },
  toilet: { icon: Toilet, tone: 'info' },
  toothbrush: { icon: Toothbrush, tone: 'info' },
  'toothbrush-sparkles': { icon: ToothbrushSparkles, tone: 'info' },
  trash: { icon: Trash, tone: 'neutral' },
  'tube-lotion': { icon: TubeLotion, tone: 'info' },
  utensils: { icon: Utensils, tone: 'neutral' },
  venus: { icon: Venus, tone: 'accent' },
  'washing-machine': { icon: WashingMachine, tone: 'info' },
  wheat: { icon: Wheat, tone: 'warning' },
  wine: { icon: Wine, tone: 'accent' },
};

const CATEGORY_ICON_NAMES = new Map<string, ItemIconName>(
  CATALOG_SECTIONS.map(({ category, defaults }) => [category, defaults.icon]),
);

const KIND_ICON_NAMES: Record<ItemKind, ItemIconName> = {
  food: 'utensils',
  supply: 'package',
};

/** Resolves the icon and tone by `name`, then by `category`, then by `kind`. */
export function getItemIcon({
  name,
  category,
  kind,
}: ItemIconSource): TintedIcon {
  const iconName =
    findSuggestionBySuffix(name, kind)?.icon ??
    CATEGORY_ICON_NAMES.get(category) ??
    KIND_ICON_NAMES[kind];
  return ITEM_ICONS[iconName];
}
