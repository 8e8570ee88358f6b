// `foodTable.ts` describes the format and credits the source.

export const BAKERY = `
bread/sourdough/sandwich bread/wheat bread/white bread/rye bread/whole wheat bread/gluten free bread/texas toast/brioche/challah/panettone/vogels/sliced pan/multigrain bread/brown bread/pumpernickel/soda bread/bannock/potato bread/sliced white/toastie loaf/vollkornbrot/mixed grain loaf/granary/wholemeal loaf/wholemeal bread | 18069 266 8.8 3.3 | loaf=620 slice=28 bag=600
bread rolls/buns/hamburger buns/hot dog buns/rolls/hoagie rolls/sub rolls/hotdog buns/burger buns | 18350 279 9.8 3.9 | piece=43 pack=340 bag=340
baguette/french bread/italian bread/ciabatta | 18029 272 10.8 2.4 | piece=250 loaf=350
bagels/bagles | 18001 264 10.6 1.3 | piece=90
tortillas/flour tortillas/wraps/tortilla wraps | 18364 306 8.2 8 | piece=45 pack=320
flatbread/pita/pita bread/naan/naan bread/roti/chapati/lavash | 18041 275 9.1 1.2 | piece=60
english muffins/crumpets | 18258 227 8.9 1.7 | piece=57
croissants/pain au chocolat/pains au chocolat | 18239 406 8.2 21 | piece=57
muffins | 18278 285 6.5 10.8 | piece=60
+ dried | 18022 418 7 12.2 | box=200 cup=120
cornbread | 18023 330 6.6 9.6 | piece=60
+ dried | 18022 418 7 12.2 | box=200 cup=120
cake | 18133 290 5.4 2.7 | piece=340
+ dried | 18097 391 4.6 8.1 | box=432 cup=120
garlic bread/garlic toast/garlic baguette | 18963 350 8.4 16.6 | loaf=300 slice=43
banana bread/zucchini bread/pumpkin bread/fruit cake/fruitcake/pound cake/christmas pudding/malt loaf | 18110 324 2.9 9.1 | loaf=500 slice=50
corn tortillas | 18363 218 5.7 2.9 | piece=24
pizza crust/pizza dough/bread dough/pizza bases/dough | 18041 275 9.1 1.2
biscuit dough/crescent rolls/buttermilk biscuits/cinnamon rolls/grands/scones/grands biscuits/pillsbury biscuits/southern biscuits/baking powder biscuits | 18014 307 6.7 10.6 | piece=58 can=300 tube=300
+ dried | 18010 428 8 15.4 | box=450 cup=120
pie dough/shortcrust pastry/pie crust/shortcrust | 18948 445 3 25.5 | piece=200 box=400
puff pastry | 18337 551 7.3 38.1 | box=490 sheet=245 piece=245
phyllo/phyllo dough/filo/filo pastry/wonton wrappers/egg roll wrappers/wonton skins/dumpling wrappers/gyoza wrappers | 18338 299 7.1 6 | box=454
cookie dough | 18163 451 4 21.3 | tube=468 cup=240 piece=29
donuts/doughnuts/danish/pastry/pastries/strudel/turnovers | 18255 421 6.1 22.7 | piece=60
pie/apple pie/fruit pie/pumpkin pie/cobbler/crumble | 18301 237 1.9 11 | slice=125
cheesecake | 18147 321 5.5 22.5 | slice=80
dinner rolls/brown serve rolls/rhodes rolls/hawaiian rolls/yeast rolls/slider buns/parker house rolls | 18342 310 10.9 6.5 | piece=32 pack=340 bag=340
raisin bread/cinnamon raisin bread/cinnamon bread | 18047 274 7.9 4.4 | loaf=454 slice=26
burrito tortillas/burrito size tortillas/burrito size flour tortillas/large tortillas/large flour tortillas | 18364 306 8.2 8 | piece=70 pack=560
hot cross buns/teacakes/fruit buns | 18047 274 7.9 4.4 | piece=70
corn dogs | 22973 250 8.6 12 | piece=78
sausage rolls/pasties/egg rolls/empanadas/quiche/samosas/spring rolls | 22917 239 7.3 9.6
small tortillas/small flour tortillas/taco tortillas/fajita tortillas | 18364 306 8.2 8 | piece=32 pack=320
`;

export const FROZEN_MEALS = `
waffles/eggos/french toast sticks | 18403 312 7.2 9.6 | piece=35 box=280
pizza | 32012 328 8.7 10 | box=300
ready meals/lasagna/stroganoff/beef stroganoff/chili mac/chicken teriyaki/teriyaki chicken/chicken rice/rice chicken/noodles chicken/chicken noodles/pasta primavera/fettuccine alfredo/chicken alfredo/biscuits gravy/breakfast skillet/entrees/casserole/tv dinners/lasagne/shepherds pie/cottage pie/enchiladas/baked ziti/lean cuisine/stuffed peppers/cabbage rolls/stuffed shells/spaghetti bolognese/pad thai/fried rice/pasta bake/carbonara/dinners/meals | 22916 124 6.6 4.4 | box=280 cup=240
+ dried | 32009 354 12.3 1.8 | cup=45 pouch=110 bucket=0
mashed potatoes | 11371 113 2 4.2 | cup=210
+ dried | 11378 354 8.3 0.4 | cup=55 box=227 pack=113 pouch=113
oven chips/tater tots/french fries/fries/potato wedges/sweet potato fries/tots/curly fries/steak fries/french fried potatoes/roasties/roast potatoes/potato waffles/potato smiles/potato gems/home fries/crinkle cuts/aunt bessies | 11402 147 2.2 4.7 | bag=750
hash browns/hashbrowns | 11390 82 2.1 0.6 | bag=750 cup=210
+ dried | 11378 354 8.3 0.4 | cup=55 box=119 carton=119
taquitos/pizza rolls | 22917 239 7.3 9.6 | piece=20
dumplings/potstickers/pot stickers/gyoza/wontons | 32013 136 8.3 5.5 | piece=29
pierogies/perogies/pierogi | 32025 195 5.3 6.1 | piece=38
onion rings | 11295 258 3.1 14.1 | bag=454
pulled pork/sloppy joes/barbecue pork/bbq pork/bbq beef/taco meat/carnitas | 22972 168 13.2 4.4 | cup=249
potato salad/coleslaw | 22971 157 2 9.4 | cup=250
seitan/veggie burgers/vegetarian burgers/meatless/beyond meat/beyond burger/impossible burger/quorn/boca burgers/bean burgers/vegan sausages/vegetarian sausages/veggie sausages/nut roast/veggie dogs/vegetable burgers/legume burgers/vegan mince/veggie mince/vegan chicken/veggie chicken/quorn mince/quorn pieces/veggie crumbles/meatless crumbles/soy crumbles/morningstar/gardein/tofurky/field roast/linda mccartney/nutolene/nut meat/veggie patties/loma linda | 16147 177 15.7 6.3 | piece=70
falafel/fritters/croquettes/bhajis | 16138 333 13.3 17.8 | piece=17
tuna salad/chicken salad/egg salad/ham salad/macaroni salad | 15128 187 16 9.3 | cup=205
pancakes/crepes/french toast | 18288 233 5.2 6.8 | piece=42 box=280
+ dried | 18289 368 9.8 3.1 | cup=125 bucket=0
burritos/chimichangas/hot pockets | 22917 239 7.3 9.6 | piece=130
`;
