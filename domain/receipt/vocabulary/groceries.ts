// Product tables. `productTables.ts` describes the format.

export const PROCESSED_FOODS = `
flour | plain flour/all purpose flour, self raising flour/self rising flour, bread flour, wholemeal flour/whole wheat flour/wholewheat flour/atta
almond flour/almond meal
coconut flour
rice flour
cornstarch/corn starch/cornflour/corn flour/starch
baking soda/bicarbonate/bicarb/bicarbonate soda/bicarb soda/bi carb soda
baking powder
yeast
yeast extract | | marmite, vegemite
extract/essence
powder | garlic powder, onion powder, chili powder/chilli powder, curry powder
seasoning/rub/masala | garlic salt, celery salt, lemon pepper
seeds | chia, flax/flaxseed/linseed, sunflower seeds, pumpkin seeds/pepitas
sweetener | stevia | splenda
breadcrumbs/bread crumbs/panko/crumbs
chocolate chips/chocolate morsels/chocolate chunks/chipits/milk chocolate chips/dark chocolate chips
oil/cooking oil | olive oil/evoo/extra virgin, vegetable oil
vegetable oil | canola oil/rapeseed oil/canola, sunflower oil, corn oil
coconut oil
sesame oil
avocado oil
cooking spray/oil spray
ghee
lard/shortening
margarine/imperial spread/buttery spread/vegetable spread/olive spread | | stork, becel, flora, country crock, nuttelex
vinegar | balsamic, cider vinegar/apple cider vinegar, rice vinegar, wine vinegar, malt vinegar
syrup | maple syrup, pancake syrup, golden syrup, corn syrup, agave
molasses/treacle
jam/preserves/conserve/fruit spread/grape jelly/strawberry jelly | marmalade | bonne maman
jelly/gelatin/jello
peanut butter | | jif, skippy
nut butter | almond butter, cashew butter
chocolate spread/hazelnut spread | | nutella
spread
topping/filling
puree
tahini
curd
paste | curry paste, miso
tomato paste/tomato puree/tomato concentrate
canned tomatoes/tinned tomatoes/diced tomatoes/chopped tomatoes/crushed tomatoes/peeled tomatoes/stewed tomatoes/whole tomatoes/peeled plum tomatoes/fire roasted tomatoes/san marzano/polpa | | rotel
passata/strained tomatoes
baked beans/pork beans/beanz
refried beans
wheat berries
soya mince/vegan mince/veggie mince
mincemeat
instant mashed potato
dried fruit
canned chilli/con carne
coconut milk
coconut cream
coconut water
almond milk/almond beverage/almond vanilla/almond original/almondmilk | | almond breeze, silk almond, unsweetened almond
oat milk/oat beverage/oat drink/oatmilk | | oatly
soy milk/soya milk/soy beverage/soya drink/soymilk
rice milk
plant milk | hemp milk, cashew milk, flax milk
chocolate milk
eggnog/egg nog
powdered milk/milk powder/dry milk/dried milk/skim milk powder
evaporated milk | | carnation
condensed milk
buttermilk
kefir
sour cream/soured cream/creme fraiche
whipped cream/whipped topping/cool whip
cream cheese/soft cheese/cream cheese spread | | philadelphia
cottage cheese
coffee creamer/creamer/coffee cream/coffee whitener/half half | | coffee mate, coffeemate, international delight
bread/loaf/loaves/sandwich bread/sandwich loaf/toast bread | sourdough, baguette, ciabatta, bloomer, boule, batard, rye bread/light rye/dark rye, pumpernickel | hovis, warburtons, kingsmill, helgas, dempsters, tip top, wonder bread, natures own, daves killer
garlic bread
brioche
flatbread/flat bread | naan/naan bread, pita/pitta/pita bread/pitta bread, roti, focaccia
buns/bread rolls/white rolls/crusty rolls/seeded rolls/potato rolls/sandwich rolls/dinner rolls/hamburger buns/brioche rolls/brioche buns/wholemeal rolls/sausage buns/finger rolls/bakery rolls/floury rolls/turkish rolls/burger buns/hot dog buns/hot dog rolls/baps/kaiser
tortillas/flour tortillas/corn tortillas/tortilla wraps/wraps
taco shells
noodles/noodle bowl/rice sticks | ramen, udon, soba, vermicelli | indomie, maruchan
sausages/bangers | bratwurst/brats, chipolatas, kielbasa, chorizo
hot dogs/hotdogs/bun length franks/wieners/bar franks/franks/frankfurters/frankfurts
salami
pepperoni
bologna
pastrami
corned beef
luncheon meat/lunch meat/spam
juice/nectar | orange juice/oj, apple juice, grape juice, cranberry juice, pineapple juice, tomato juice, grapefruit juice, mango juice | tropicana, minute maid, copella
orange juice | | simply orange, tropicana orange, minute maid orange
lemon juice
lime juice
coffee/filter coffee | dark roast, medium roast, coffee beans/whole bean coffee, instant coffee/coffee granules, coffee pods/coffee capsules/kcups, espresso | nescafe, folgers, maxwell house, lavazza, moccona, kenco, nespresso
pickles/gherkins/dills/cornichons | | vlasic, bicks
sauerkraut
kimchi
capers
water chestnuts
mustard/dijon
ketchup/catsup/tomato ketchup
mayonnaise/mayo | aioli | hellmanns, miracle whip
relish
chutney
hummus/houmous/hommus/humous
guacamole
salsa/pico gallo
applesauce/apple sauce
sauce | pasta sauce/spaghetti sauce/marinara/bolognese sauce/pasta bake sauce, soy sauce/soya sauce/tamari, hot sauce/sriracha/tabasco, barbecue sauce, fish sauce, oyster sauce, tomato sauce, pizza sauce, worcestershire, pesto
pasta sauce | alfredo sauce, arrabbiata | prego, ragu, dolmio, classico
soy sauce | | kikkoman
marinade
gravy | | bisto
stock/broth | stock cubes/bouillon/chicken stock cubes/beef stock cubes/vegetable stock cubes, chicken broth/chicken stock, beef broth/beef stock, vegetable broth/vegetable stock | oxo
`;

export const PREPARED_FOODS = `
tuna/albacore/skipjack | | starkist, chicken sea, john west, rio mare, sirena
sardines
anchovies
mackerel
yogurt/yoghurt/yogourt | skyr | chobani, yoplait, activia, oikos, fage, danone, dannon, iogo, liberte, astro, vaalia, jalna, muller, siggis, danino, danactive, actimel, yeo valley, onken, stonyfield, noosa, gogurt, gippsland
salad dressing/dressing/vinaigrette/salad cream
dip/tzatziki
salad | coleslaw/slaw
bagels
muffins
english muffins
crumpets
croissants
hot cross buns
cinnamon rolls/cinnamon buns
scones
pastry/choux/choux buns/turnover/cobbler/bakewell/macaroons/danish/strudel/eclairs
dough/crust
cookie dough
pain au chocolat
panettone/stollen
french toast
corn dogs
potato gratin/gratin
donuts/doughnuts
pancakes/pikelets/crepes
waffles | | eggo
pancake mix/waffle mix/pancake batter | | bisquick
baking mix/bread mix/cornbread/corn bread/cake mix/brownie mix/muffin mix/cookie mix | | duncan hines
frosting/icing
cake/sponge cake/cheesecake/cupcakes/gateau
brownies
pie/tart/crumble/pasty/quiche/mince pies | | pukka, ginsters
pudding/creme caramel/creme brulee/rice pudding/muller rice/tiramisu/profiteroles/fool/parfait/compote/custard/mousse/trifle/dessert
soup/bisque/chowder | minestrone | progresso
stew/casserole/hotpot/stroganoff/fajitas/tacos/satay/parmigiana/piccata/wellington/pate
curry/korma/tikka/vindaloo/biryani/butter chicken
fried rice/risotto/pilaf/paella | | rice roni, zatarains
stir fry/chow mein/pad thai
mac cheese/macaroni cheese/shells cheese/shells cheddar/mac cheddar/macaroni cheddar/kraft dinner/kd
lasagne/lasagna/pasta bake/cannelloni/manicotti/carbonara
ravioli/tortellini/gnocchi
dumplings/gyoza/potstickers/wontons/pierogies/perogies/bao/dim sum
spring rolls/egg rolls/samosas
sausage rolls
rice paper
scotch eggs
pizza rolls
pizza | | goodfellas, digiorno, delissio
burgers/patties/hamburgers/cheeseburgers/sliders
meatballs/meatloaf
meat substitute/vege chicken/veggie chicken/vegan chicken/meatless/meat free/seitan | | quorn
nuggets/goujons/dippers/schnitzel/kiev/kyiv/popcorn chicken
fish fingers/fish sticks/fish cakes/fishcakes
french fries/fries/oven chips/frozen chips/crinkle cut chips/straight cut chips/potato wedges/crinkle cut fries
hash browns/hashbrowns/tater tots/tots/mash/mashed potatoes
onion rings
sandwich/panini/sub/breakfast wrap
burritos/enchiladas/quesadilla/taquitos/tamales
sushi
falafel/bhajis/croquettes/fritters/kebabs/skewers
stuffing | | stove top, paxo
croutons/crispy onions/fried onions
ready meal/dinner/entree/meal/platter/bites/bowl/kit
tea/tea bags/teabags | green tea, black tea, earl grey, english breakfast, chai, herbal tea/rooibos/chamomile | tetley, twinings, pg tips, dilmah
iced tea/ice tea/sweet tea
iced coffee/cold brew/latte/frappuccino/cappuccino
hot chocolate/drinking chocolate/hot cocoa
sparkling water/seltzer/soda water/club soda/carbonated water/sparkling mineral water | | perrier, pellegrino, la croix, lacroix, bubly, topo chico, spindrift, waterloo
soda/soft drink/pop/fizzy drink/soda pop | cola, ginger ale/gingerale, root beer, ginger beer, cream soda | coke/coca cola/coca cola drink/cola drink, schweppes, pepsi, sprite, fanta, dr pepper, mountain dew, canada dry, crush, fresca, sunkist, mug root beer, barqs, irn bru
tonic/tonic water
lemonade
limeade
drink/beverage/punch/cocktail | | snapple, capri sun, kool aid, ribena, robinsons, sunny delight
cordial
fruit cocktail
energy drink | | red bull, monster, rockstar
sports drink | | gatorade, powerade, lucozade
smoothie/shake/milkshake
kombucha
beer/lager/ale/stout/ipa
cider
wine | rose wine, merlot, chardonnay, sauvignon, pinot, shiraz, cabernet, prosecco
spirits/liqueur | vodka, gin, rum, whisky/whiskey, tequila
`;

export const SNACKS = `
cereal/breakfast cereal | corn flakes/cornflakes, bran flakes, raisin bran, shredded wheat, wheat biscuits, toasted oats/crispy oats, crisp rice/crispy rice | cheerios, corn pops, crunchy nut, capn crunch, fruity pebbles, weetabix/weet bix/weetbix, rice krispies/rice bubbles, frosted flakes/frosties, froot loops, coco pops, shreddies, chex, mini wheats, lucky charms, toast crunch, honey bunches, nutri grain, grape nuts, cocoa puffs, apple jacks
granola/granola cereal
muesli
granola bars/cereal bars/muesli bars/oat bars/chewy bars/snack bars/nut bars/flapjacks | | nature valley, quaker chewy
protein bars/energy bars | | clif
bars
crackers | saltines, crispbread, water biscuits | jacobs, carrs, tuc, ritz, premium plus, breton, vita weat, sakata, arnotts shapes, triscuit, wheat thins, cheez, goldfish, ryvita, mini cheddars, jatz, salada
rice cakes/rice thins/corn thins/corn cakes
breadsticks/bread sticks
cookies/biscuits | sandwich cremes, shortbread, fig rolls, malted milk, bourbon creams, digestives, hobnobs, wafers, biscotti, custard creams | jaffa cakes, tunnocks, bahlsen, oreo, mcvities, belvita, bear paws, scotch finger, chips ahoy, tim tam
chips | potato chips/pot chips/crisps/potato crisps/kettle chips, tortilla chips/corn chips/nacho chips/nachos
potato chips | | lays, pringles, ruffles, walkers, miss vickies, old dutch, cape cod, salt vinegar, sour cream onion, smiths, mccoys, seabrook, tyrrells
tortilla chips | | doritos, tostitos
fruit crisps/vegetable crisps/oat crisps/rice crisps
snacks/puffs/curls/twists | | hula hoops, wotsits, cheetos, twisties
popcorn/microwave pop/micro pop/popping corn/pop corn/kettle corn/caramel corn | | orville, skinnypop
pretzels/pretzel crisps
trail mix
jerky
seaweed/nori
candy/candied/crystallised/crystallized/glace/sweets/lollies/gummies/gummy/gummi/bears/licorice/liquorice/jelly beans/toffee/fudge/lollipops | | haribo, swizzels, maynards, rowntrees, starburst, skittles, twizzlers
chocolate/bittersweet/semisweet | truffles, peanut butter cups, easter eggs | galaxy, mars, aero, twirl, rolo, revels, minstrels, wispa, tonys, after eight, cadbury, lindt, lindor, hersheys, toblerone, kitkat/kit kat, snickers, twix, maltesers, reeses, kinder, terrys, whittakers, ghirardelli, milka, milkybar, ferrero
marshmallows
gum
ice cream/icecream/gelato | | viennetta, nuii, haagen dazs, ben jerrys, breyers, chapmans, blue bell, magnum
sorbet/pops/popsicles/ice lollies/frozen yogurt
cones
`;
