// Lists of lower-case words, separated by white space.

/** Words that describe a product or its pack without changing what it is. */
export const DESCRIPTORS = `
organic natural original classic premium select choice finest best value basic essential everyday simply pure real
traditional homestyle style deluxe fancy extra super ultra regular special signature gourmet great good new
small medium large jumbo mini baby big giant petite family size bulk club party twin multi double triple single half
pack package packet bag bagged box bottle jar tub carton case sheet bunch loose each punnet pouch sachet cup
clamshell prepack head heart crown floret stalk stick block piece portion dozen pint quart gallon litre liter pound ounce count net
sliced slice shredded shred grated diced chopped minced crushed cubed cut chunk chunky halves peeled washed brushed trimmed pitted
ground crumbled shaved flaked flake solid kernel strip spear thick thin fine coarse smooth creamy crunchy crispy
raw cooked roasted roast smoked unsmoked grilled baked toasted cured seasoned marinated steamed ripe ready eat instant quick easy cook
boneless skinless bone skin lean fillet filet loin tenderloin shoulder belly chop rib streaky back middle center shank tail cutlet
low reduced light lite fat nonfat lowfat full free range run cage grade barn pasture raised grass fed wild farm farmed caught
sweet sweetened unsweetened sour mild sharp mature aged vintage tasty old hot spicy rich strong soft firm hard plain dark
salted unsalted iodized granulated enriched bleached unbleached refined virgin filtered pasteurized lactose gluten sodium
wheat grain wholegrain multigrain wholemeal wholewheat rye seeded seedless long short purpose all self raising rising
gold golden pink purple blue orange mixed mix assorted variety blend marble rainbow tri colour color leaf vine field garden
hothouse greenhouse local imported british english scottish irish french italian greek swiss spanish american canadian australian
spain italy holland mexico china philippines saudi egypt morocco peru ecuador prepacked
mexican thai indian japanese chinese asian atlantic pacific alaskan california lebanese persian continental european
button closed flat baking cooking dessert snacking breakfast deli spreadable pulp concentrate calcium protein diet zero decaf
clover blossom wildflower manuka runny squeezy clear liquid kosher halal vegan fairtrade rspca approved
active dry fast action scented unscented sensitive advanced complete clean total care ply tablet capsule caplet pod gel spray refill
country valley harvest nature market farmer kitchen home house brand name first top forest star gram quarters batons cobs leaves root stem wide fashioned
cavendish truss campari heirloom kanzi jazz envy spartan empire cortland cox bramley valencia cara imperial
shepard conference packham desiree charlotte idaho oakleaf butterhead curly meyer globe cotton thompson crimson
parboiled rindless rind unpasteurized pasteurised creamed omega cultured churned rigate farmhouse bakery wholesome fibre fiber
medley gulf headless deveined steam steamable artisan
sunny morning added source fortified homogenised microfiltered standard savers imperfect wonky odd
bicolor bicolour tender side split rotisserie tray jug gable tetra shelled shell unpeeled ripened ripen vacuum
stewing frying roasting slicing pickling sauteing lunchbox kids individual resealable recycled eco
shopped weight adjusted substituted substitution probiotic tube rose sprouted wholesale sale crisp salty smart moisture links bunched breaded unwaxed uncured milkfat joint fully length tips
cubes rounds wedges coins sleeve rings ends bulb logs segments segs sections cheeks knuckles crumbles
`;

/** Store brands and brands that span many products, so they name no product. */
export const GENERAL_BRANDS = `
kirkland kroger tesco sainsbury asda morrisons waitrose aldi lidl coles woolworths safeway publix wegmans meijer walmart target
compliments selection macro gather truth lucerne heinz kraft nestle campbell kellogg quaker dole chiquita goya hunts
essentials duchy marketside signature private kro pco organics earthbound nellies foster oscar mayer hormel hillshire
johnsonville smithfield schneiders pillsbury betty crocker mccormick smuckers bushs libbys aylmer unico mutti napolina
del monte birds eye mccain tyson perdue dove nivea clorox glad hefty kerrygold tillamook sargento driscoll
`;

/** Qualifiers of which a product has at most one from each line: brown rice is not white rice. */
export const CONTRASTING_QUALIFIERS = `
white brown red green yellow black wholemeal wholewheat
fresh frozen canned dried pickled
whole breast thigh wing leg drumstick liver
salted unsalted
smooth crunchy
`;

/** Qualifiers that make produce a different product from the fresh one. */
export const PRESERVED_FORMS = 'frozen canned dried pickled';

/** In the singular, these are as often the flavour of another product as the product itself. */
export const FLAVOURS = `
lemon lime orange grape grapefruit strawberry raspberry blueberry cranberry berry cherry peach mango watermelon coconut
tangerine clementine almond
`;
