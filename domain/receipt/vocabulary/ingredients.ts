// Product tables. `productTables.ts` describes the format.

export const FLAVOURINGS = `
salt | sea salt, table salt, kosher salt
black pepper/pepper/peppercorns/ground pepper/cracked pepper/black peppercorns
sugar | white sugar/granulated sugar, caster sugar, cane sugar, raw sugar | domino sugar, silver spoon, tate lyle, redpath
brown sugar/demerara/muscovado/dark sugar/golden sugar/yellow sugar/demerara sugar
icing sugar/powdered sugar/confectioners sugar
honey
cinnamon/cinnamon sticks
garlic/garlic cloves/garlic bulb
chillies/chili/chile/chilli/chili peppers/chili pepper/hot peppers | jalapeno/jalapeno peppers/jalapeno pepper, serrano/serrano peppers, habanero/habanero peppers, poblano/poblano peppers, chipotle/chipotle peppers, anaheim/anaheim peppers, shishito/shishito peppers, banana peppers, scotch bonnet, pepperoncini
herbs | basil, parsley, cilantro/coriander, mint, dill, rosemary, thyme, sage, oregano, chives, bay leaves, lemongrass/lemon grass
spices | cumin, paprika, turmeric, nutmeg, cayenne/cayenne pepper, cardamom, allspice, white pepper, crushed red pepper
ginger/ginger root
vanilla/vanilla bean
caramel
sesame
peppermint
maple
`;

export const PRODUCE = `
apples | gala/gala apples/royal gala, fuji/fuji apples, honeycrisp/honey crisp, granny smith/granny, pink lady, braeburn, mcintosh, ambrosia, red delicious/red del, golden delicious/golden del, cosmic crisp
bananas
lemons
limes/key limes
oranges | navel/navel oranges, blood oranges
mandarins/clementines/satsumas/tangerines/easy peelers/mandarin oranges | | cuties, halos
grapes
berries | strawberries, blueberries, raspberries, blackberries, cranberries
cherries
peaches
nectarines
plums
apricots
pears | bartlett, anjou, bosc
pineapple
mango
papaya
guava
lychee
kiwi/kiwifruit/kiwi fruit
melon | watermelon/water melon, cantaloupe/rockmelon, honeydew/honey dew
grapefruit
pomegranate
passionfruit/passion fruit
rhubarb
figs
avocados/hass
plantains
tomatoes | cherry tomatoes, grape tomatoes, roma tomatoes/roma/plum tomatoes, vine tomatoes, cherry vine tomatoes, cocktail tomatoes, salad tomatoes, beefsteak tomatoes/beef tomatoes
potatoes/spuds/baking potatoes/baby potatoes/white potatoes/red potatoes | dutch cream, russet/russet potatoes, yukon gold, maris piper/piper potatoes, king edward
sweet potatoes/yams/kumara
onions | red onions, yellow onions/brown onions, white onions, sweet onions/vidalia
green onions/spring onions/scallions/salad onions/onion scallions
shallots
leeks
carrots
celery
broccoli | sprouting broccoli, broccolini, tenderstem
cauliflower
cabbage | savoy, napa, wombok
lettuce | romaine/cos lettuce, iceberg, butter lettuce, little gem, green leaf, red leaf
spinach
kale
chard/silverbeet
greens/spring mix/salad leaves
arugula/rocket
bok choy/pak choi/bok choi/choy
cucumbers/cukes
bell peppers/peppers/bell pepper/capsicum/sweet peppers/sweet pepper/red pepper/green pepper/yellow pepper/orange pepper/orange peppers/red bell/green bell/red bell pepper/green bell pepper/yellow bell pepper/orange bell pepper/romano peppers/mixed pepper/mini pepper/red sweet pep/green sweet pep/yellow sweet pep
mushrooms/closed cups | cremini/crimini, portobello/portabella, shiitake, enoki, baby bella, oyster mushrooms, chestnut mushrooms
green beans/string beans/french beans/runner beans/fine beans/round beans/haricots verts
snap peas/snow peas/mangetout/sugar snap/sugar snap peas
zucchini/courgettes/zucchini squash
eggplant/aubergine/egg plant
squash | butternut, acorn squash, spaghetti squash
pumpkin
asparagus
artichokes
beets/beetroot
radishes/daikon
turnips
swede/rutabaga
parsnips
fennel
okra
sprouts | brussels sprouts, bean sprouts
`;

export const INGREDIENTS = `
milk | whole milk/vitamin milk/full cream milk/homo milk/homogenized, skim milk/skimmed milk/skimmed, semi skimmed milk/semi skimmed, long life milk/uht milk | lactaid, natrel, neilson, beatrice, dairyland, sealtest, fairlife, cravendale
butter/sweet cream butter/garlic butter/salted but/unsalted but/salted butt/unsalted butt | | lurpak, western star
cream | heavy cream/whipping cream/double cream/thickened cream/thick cream/heavy whipping, single cream/light cream/table cream
eggs/white eggs/grade brown/grade large/free run large/free range large | | egglands, naturegg, happy hens, happy egg
egg whites/liquid eggs
chocolate/chocolate bar/chocolate block | milk chocolate/milk chocolate bar, dark chocolate, white chocolate
cocoa/cocoa powder/cacao
nuts | peanuts, almonds, cashews, walnuts, pecans, pistachios, hazelnuts, macadamias, pine nuts, brazil nuts
raisins/sultanas/currants
coconut
dates/medjool
prunes
olives/kalamata
corn/sweetcorn/sweet corn/corn cob/creamed corn
peas/frozen peas/petits pois/garden peas/green peas/sweet peas
mixed vegetables/vegetables/veggies
fruit
ice/ice cubes
water/bottled water/spring water/drinking water/still water/mineral water/purified water | | dasani, aquafina, evian, volvic, poland spring, smartwater, pure life, fiji, buxton, highland spring, deer park, ozarka, arrowhead, zephyrhills, crystal geyser
`;

export const STAPLES = `
rice | basmati, jasmine rice, arborio, sushi rice, risotto rice, long grain, calrose | sunrice, mahatma, tilda
pasta | rice pasta, lentil pasta, egg pasta, lasagne pasta/lasagna pasta, spaghetti, penne, fusilli, macaroni/elbows, rigatoni, linguine, fettuccine, tagliatelle, farfalle, rotini, orzo, ziti, angel hair, conchiglie, pappardelle, bucatini, rotelle, orecchiette, tagliolini, cavatappi, gemelli, ditalini, capellini, pasta twists, pasta shells, spaghettini, lasagne sheets/lasagna sheets/lasagna noodles | barilla, de cecco, catelli, san remo, ronzoni, creamette, muellers, garofalo
oats/rolled oats/oatmeal/porridge/porridge oats/quick oats/steel cut oats
quinoa
couscous/cous cous
barley
bulgur
cornmeal/polenta/corn meal/grits
beans | black beans/turtle beans, kidney beans, pinto beans, cannellini, navy beans/haricot beans, butter beans/lima beans, borlotti, broad beans
chickpeas/chick peas/garbanzo/garbanzo beans
lentils/dal/dhal/masoor
split peas/green split peas/yellow split peas
black eyed peas/blackeye peas
edamame
tofu/tofu puffs/bean curd/egg tofu
tempeh
cheese/string cheese/cheese sticks/american singles/sliced swiss/milk cheese | cheddar/mature cheddar/sharp cheddar, roquefort, mozzarella, parmesan/parmigiano/reggiano, feta/fetta, gouda, brie, camembert, provolone, havarti, edam, emmental, gruyere, halloumi/haloumi, colby, monterey jack, pepper jack, muenster, asiago, pecorino/pecorino romano, manchego, stilton, gorgonzola, red leicester, grana padano, paneer, bocconcini, queso, cotija, oaxaca, romano, fontina, burrata, chevre, jarlsberg, wensleydale, double gloucester | babybel, leerdammer, boursin, cathedral city, kraft singles, cheestrings
ricotta/ricotta cheese
mascarpone
chicken/chicken steaks | chicken breast/chicken tenders/boneless breast, chicken thighs/boneless thighs, chicken wings/split wings/party wings, chicken drumsticks/drumsticks/chicken legs, chicken leg quarters/leg quarters, ground chicken/chicken mince
turkey
ground turkey/turkey mince/minced turkey
duck
lamb/lamb chops/lamb mince/ground lamb/lamb steaks
veal
beef | ground beef/beef mince/minced beef/mince/steak mince/ground chuck/ground sirloin/hamburger meat, steak/beef steak, brisket, chuck roast
steak | sirloin, ribeye/rib eye, striploin, porterhouse, scotch fillet, rump, flank, filet mignon
pork/pork chops/pork loin/pork steaks/pork sirloin/pork mince/ground pork/back ribs/spare ribs/side ribs/louis ribs/pork ribs/al pastor
bacon/rashers/turkey bacon | pancetta, lardons
ham/gammon/ham steak | prosciutto
fish | salmon/salmon steaks/sockeye, sole, cod, haddock, tilapia, trout, halibut, pollock, basa, hake, barramundi, sea bass, catfish, plaice
shrimp/prawns/king prawns
crab
lobster
scallops
mussels
clams
oysters
squid/calamari
`;
