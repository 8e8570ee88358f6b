// `foodTable.ts` describes the format and credits the source.

export const DAIRY = `
milk/long life milk/long-life milk/powdered milk/uht milk/lowfat milk/semi skimmed milk/lactose free milk/parmalat/uht | 01079 50 3.3 2 | carton=1000 bottle=1000 cup=244
+ canned | 01096 134 6.8 7.6 | can=354 cup=252
+ dried | 01092 358 35.1 0.7 | cup=90 box=725 #10 can=1600 bucket=13154
whole milk/raw milk/goat milk/goats milk/full cream milk/full cream/uht whole/leche entera/homo milk/vitamin milk/jersey milk | 01077 61 3.1 3.2 | carton=1000 bottle=1000 cup=244
+ dried | 01212 496 26.3 26.7 | cup=120 can=360
nido | 01212 496 26.3 26.7 | cup=120 can=360
skim milk/nonfat milk/non fat milk/fat free milk/skimmed milk/trim milk | 01085 34 3.4 0.1 | carton=1000 bottle=1000 cup=245
+ dried | 01092 358 35.1 0.7 | cup=90 box=725 #10 can=1600 bucket=13154
instant milk/nfdm/milk alternative/morning moos/instant nonfat milk/instant non fat milk/nonfat instant milk/milk substitute/marvel/country cream | 01092 358 35.1 0.7 | cup=90 box=725 #10 can=1600
buttermilk/kefir | 01088 40 3.3 0.9 | carton=970 cup=245
+ dried | 01094 387 34.3 5.8 | can=340 cup=120
chocolate milk | 01104 62 3.5 1 | carton=240 cup=250
+ dried | 14192 398 6.7 4 | cup=130
plant milk/oat milk/soy milk/rice milk/soymilk/oatmilk/soya milk/hemp milk/coconut beverage/non dairy milk/grain milk/alpro/alpro soya/soy beverage | 16139 43 2.6 1.5 | carton=970 cup=243
+ dried | 16115 434 37.8 20.6 | cup=100
almond milk/almondmilk/cashew milk/nut milk/flax milk/alpro almond/almond breeze | 14091 15 0.6 1.1 | carton=970 cup=262
eggs/whole eggs/chicken eggs/hen eggs/scrambled eggs/liquid eggs/huevos/brown eggs/farm eggs/pullet eggs | 01123 143 12.6 9.5 | piece=50 carton=600 dozen=600 cup=243 tray=1500
+ dried | 01133 592 48 43.9 | cup=85 bucket=9072
+ pickled | 01129 155 12.6 10.6 | piece=50 cup=136
egg whites/egg white | 01124 52 10.9 0.2 | carton=454 cup=243 piece=33
+ dried | 01173 382 81.1 0 | cup=100
egg white powder | 01173 382 81.1 0 | cup=100
egg mix/scrambled egg mix/egg crystals/egg substitute/egg replacer/ova easy/ovaeasy | 01133 592 48 43.9 | cup=85
cheese/hard cheese/cheddar/cheese blend/colby/colby jack/monterey jack/pepper jack/jack cheese/swiss cheese/gouda/edam/gruyere/provolone/muenster/havarti/manchego/blue cheese/gorgonzola/stilton/bega/taco cheese/pizza cheese/swiss/baby swiss/cheese curds/cheddar loaf/tasty cheese/comte/brunost/raclette/marble cheese/caerphilly/mexican blend/fiesta blend/tillamook/cracker barrel/chedder/dubliner/cabot/black diamond | 01009 404 22.9 33.3 | block=227 pack=200 bag=200 cup=113 slice=20
+ dried | 01032 420 28.4 27.8 | cup=100
+ lowFat | 01260 309 27.4 20.4
mozzarella/feta/brie/halloumi/camembert/paneer/queso fresco/burrata/mozzarella cheese/feta cheese/queso blanco/farmers cheese | 01026 300 22.2 22.4 | pack=200 bag=200 cup=112
+ dried | 01032 420 28.4 27.8 | cup=70
parmesan/romano/pecorino/asiago/parmesan cheese/cotija/grana padano | 01032 420 28.4 27.8 | can=227 jar=227 cup=100
velveeta/velvetta/cheese spread/cheez whiz/easy cheese/cheese wedges/cheese triangles/laughing cow/dairylea/primula/cheese portions/cheese whiz/cheese loaf/processed cheese loaf | 01048 290 16.4 21.2 | box=454 cup=140 jar=227 wedge=17
goat cheese/chevre/goats cheese | 01159 264 18.5 21.1
cream cheese/mascarpone/boursin/philadelphia | 01017 350 6.2 34.4 | pack=227 tub=200 cup=232 block=227 box=227
+ lowFat | 43274 201 7.8 15.3 | cup=240
cottage cheese | 01012 98 11.1 4.3 | tub=300 cup=226
yogurt/yogurt bites/dahi/curd/curds/plain yogurt/natural yogurt/lassi | 01117 63 5.2 1.6 | cup=245 tub=500 piece=125 snack=150
+ dried | 01092 358 35.1 0.7 | cup=45
+ frozen | 01298 139 8 2.5 | cup=174
+ sugarFree | 01256 59 10.2 0.4
cream/table cream/media crema | 01050 191 3 19.1 | carton=240 cup=240 can=225
heavy cream/clotted cream/uht cream/cooking cream | 01053 340 2.8 36.1 | carton=240 cup=238
sour cream | 01056 198 2.4 19.4 | tub=227 cup=230
+ dried | 01069 529 2.5 32.9 | cup=100
+ lowFat | 01179 136 3.5 10.6 | cup=230
coffee creamer | 01049 123 3.1 10.4 | bottle=480 cup=242
+ dried | 01069 529 2.5 32.9 | cup=94
coffee mate/non dairy creamer/nondairy creamer/coffee whitener/coffeemate/cremora/ellis brown/dairy whitener | 01069 529 2.5 32.9 | jar=170 cup=94
ice cream/gelato/soft scoop/soft scoop vanilla/neapolitan/rocky road | 19095 207 3.5 11 | tub=500 cup=132
duck eggs | 01138 185 12.8 13.8 12 | piece=70
quail eggs | 01140 158 13.1 11.1 8 | piece=9
egg yolks | 01125 322 15.9 26.5 | piece=17 cup=243
+ dried | 01137 669 33.6 59.1 | cup=67
american cheese/cheese slices/kraft singles/cheese singles/process cheese/processed cheese | 01253 371 18.1 31.8 | slice=19 piece=19 cup=113
string cheese/cheese sticks/babybel | 01029 295 23.8 19.8 | piece=26 stick=26 cup=132
ricotta/ricotta cheese | 01036 174 11.3 13 | tub=425 cup=248
+ lowFat | 01037 138 11.4 7.9 | cup=248
greek yogurt/skyr/oikos/fage/quark/labneh/fromage frais/greek style yogurt | 01287 73 9.9 1.9 | cup=245 piece=150 snack=150
+ sugarFree | 01256 59 10.2 0.4
+ fatFree | 01256 59 10.2 0.4
half half | 01049 123 3.1 10.4 | carton=484 cup=242
cool whip/whipped topping/whipped cream | 01073 318 1.2 25.3 | tub=227 can=184 cup=75
ice cream bars/ice cream sandwiches/magnums/cornettos/klondike bars/choc ices/fudgesicles/drumstick cones | 01238 237 4.3 8.6 | piece=70 bar=70
sorbet/sherbet | 19097 144 1.1 2 | cup=148
popsicles/ice pops/ice lollies/otter pops/ice pop | 19283 79 0 0.2 | piece=52
buttermilk blend/saco/saco buttermilk | 01094 387 34.3 5.8 | can=340 tub=340 cup=120
fruit yogurt/vanilla yogurt/flavored yogurt/flavoured yogurt/yoplait/gogurt/activia/chobani/muller/drinkable yogurt | 01119 85 4.9 1.2 | piece=150 snack=150 tub=500
+ dried | 01092 358 35.1 0.7 | cup=45
+ sugarFree | 01256 59 10.2 0.4
neufchatel | 01031 253 9.2 22.8 | pack=227 block=227 box=227
haagen dazs/ben jerrys/talenti/premium ice cream | 19089 249 3.5 16.2 | tub=428 cup=214
whey liquid/liquid whey | 01114 27 0.8 0.4 | cup=246
`;
