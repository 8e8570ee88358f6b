// `foodTable.ts` describes the format and credits the source.

export const CANNED_FOODS = `
baked beans/pork beans/ranch beans/ranch style beans/bbq beans/heinz beans | 16009 106 5.2 1.6 | can=415 cup=253
refried beans/refried black beans/refried pinto beans | 16103 90 5 2 | can=440 cup=238
+ dried | 16042 347 21.4 1.2 | cup=80
hominy | 20030 72 1.5 0.9 | can=425 cup=165
tomato paste | 11546 82 4.3 0.5 | can=156 tube=130 cup=264
sloppy joe sauce/manwich/pizza sauce | 06152 54 2.2 1.1 | can=425 jar=396 cup=252
passata/tomato sauce | 11549 24 1.2 0.3 | can=227 jar=500 bottle=500 carton=500 cup=245
tuna/tuna fish | 15121 86 19.4 1 20 | can=113 pouch=70
tuna in oil/tuna in olive oil/tuna in sunflower oil | 15119 198 29.1 8.2 20 | can=113 cup=146
sardines/kippers/herring/kipper snacks | 15088 208 24.6 11.4 20 | can=88 cup=149
anchovies | 15002 210 28.9 9.7 20 | can=40 jar=40
mackerel | 15048 156 23.2 6.3 25 | can=110 cup=190
oysters/mussels | 15170 68 7.1 2.5 | can=100 cup=248
clams | 15160 142 24.2 1.6 50 | can=85 cup=160
crab/crab meat | 15141 83 17.9 0.7 25 | can=120 cup=135
luncheon meat/spam/treet | 07908 315 13.4 26.6 | can=340
meat | 13348 250 27.1 14.9 | can=340
+ dried | 19002 410 33.2 25.6 | cup=40
corned beef | 13348 250 27.1 14.9 | can=340
corned beef hash/hash/beef hash/roast beef hash | 22908 164 8.7 10.2 | can=400 cup=236
vienna sausages | 07083 230 10.5 19.4 15 | can=130
potted meat/meat spread/deviled ham | 07031 216 8.7 15.5 | can=85
soup/vegetable soup | 06067 39 1.1 0.4 | can=400 carton=500 cup=231
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
chicken soup/chicken noodle soup/noodle soup/chicken noodle | 06019 48 2.4 1.6 | can=298 cup=248
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
chunky soup/hearty soup | 06070 66 4 1.1 | can=520 cup=245
tomato soup/tomato basil soup/tomato bisque | 06159 66 1.5 0.4 | can=305 cup=248
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
mushroom soup/golden mushroom/cream mushroom/cream celery/cream soup | 06043 79 1.4 5.3 | can=298 cup=252
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
cream chicken/cream chicken soup | 06016 90 2.4 5.8 | can=298 cup=252
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
chowder/clam chowder | 27042 79 2.6 3.9 | can=425 cup=254
chilli/chili/chilli beef/chili con carne/con carne/beef chili/chili with beans/chili no beans/chicken chili/white chicken chili/turkey chili | 22904 107 5.8 3.5 | can=425 cup=242
+ dried | 16042 347 21.4 1.2 | cup=60
stew/beef stew/dinty moore/minced beef onion | 22905 99 4.4 5.5 | can=425 cup=196
+ dried | 32009 354 12.3 1.8 | cup=45 pouch=110 bucket=0
ravioli | 22900 97 3.2 3.4 | can=425 cup=262
spaghetti meatballs/pasta meatballs | 22912 100 4.4 4.1 | can=411 cup=246
steak pie/steak kidney pie/fray bentos/pot pie | 22529 220 7.2 11.4 | can=425
boston brown bread | 18021 195 5.2 1.5 | can=454
spaghettios/chef boyardee/spaghetti hoops/beefaroni | 22914 70 2.2 0.4 | can=425 cup=238
curry | 22905 99 4.4 5.5 | can=400 cup=196
broth/stock/consomme/beef consomme/bone broth/clam juice | 06194 6 0.6 0.2 | can=411 carton=907 box=907 cup=249
+ dried | 06076 170 17.3 4 | cup=150
coconut milk/coconut cream | 12118 197 2 21.3 | can=385 cup=226
cream coconut/coco lopez | 12116 357 1.2 16.3 | can=425 cup=296
evaporated milk | 01096 134 6.8 7.6 | can=354 cup=252
condensed milk/sweetened condensed/eagle brand | 01095 321 7.9 8.7 | can=397 cup=306
fruit cocktail/fruit cups/fruit salad | 09097 46 0.5 0 | can=425 cup=113 snack=113
+ dried | 09009 346 1.3 0.6 | cup=60
apple sauce/pear sauce/pearsauce/peach sauce/fruit sauce | 09019 42 0.2 0.1 | jar=650 can=425 pouch=90 cup=244 snack=110
rhubarb sauce/stewed rhubarb | 09310 116 0.4 0.1 | cup=240
baby food | 03117 37 0 0 | jar=113 pouch=99
pie filling | 19312 100 0.1 0.1 | can=595
pumpkin pie mix/pumpkin pie filling | 11426 104 1.1 0.1 | can=850 cup=270
mincemeat | 18322 289 2.6 10.8 | jar=411
cranberry sauce/cranberry jelly/jellied cranberry | 09081 159 0.9 0.1 | can=397 cup=277
olives | 09193 115 0.8 10.7 45 | jar=150 can=170
pickles/dilled tomatoes/dilled green tomatoes/pickled green tomatoes/pickled vegetables/pickled cucumbers | 11937 12 0.5 0.3 | jar=450 cup=155
pickled eggs | 01129 155 12.6 10.6 | piece=50 cup=136
sweet pickles/bread butter pickles/branston/branston pickle/piccalilli | 11940 91 0.6 0.4 | jar=360 cup=153
sauerkraut/kraut/kimchi | 11439 19 0.9 0.1 | jar=450 can=411 cup=142
water chestnuts | 11590 50 0.9 0.1 | can=227 cup=140
bamboo shoots | 11028 19 1.7 0.4 | can=140 cup=131
tofu | 16427 76 8.1 4.8 | pack=350 cup=248
crushed tomatoes | 11693 32 1.6 0.3 | can=411 cup=242
tomato puree | 11547 38 1.6 0.2 | can=305 cup=250
stewed tomatoes/rotel | 11533 26 0.9 0.2 | can=283 cup=255
bean soup/bean bacon soup/pea soup/split pea soup/bean bacon | 06004 129 5.9 4.4 | can=319 cup=260
+ dried | 16042 347 21.4 1.2 | cup=193
lentil soup/minestrone/scotch broth/beef barley soup/barley soup | 06037 56 3.7 1.1 | can=425 cup=248
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
cheese soup/cheddar soup/broccoli soup/potato soup/cream potato/cream broccoli | 06053 74 1.5 1.9 | can=298 cup=250
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
beef soup/beef noodle soup/chicken rice soup/vegetable beef soup/condensed soup | 06023 68 1.8 1.6 | can=298 cup=250
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
beans franks/beanee weenee/beans wieners | 16008 142 6.8 6.6 | can=220 cup=259
tamales/chicken dumplings/chicken ala king/chicken la king/chow mein | 22905 99 4.4 5.5 | can=425 cup=240
+ dried | 32009 354 12.3 1.8 | cup=45 pouch=110 bucket=0
succotash/bean salad | 11499 63 2.6 0.5 | can=425 cup=255
pimentos/roasted peppers/roasted red peppers | 11943 23 1.1 0.3 | jar=113 cup=192
hearts palm/palm hearts | 11961 28 2.5 0.6 | can=220 cup=146
maraschino cherries | 09328 165 0.2 0.2 | jar=150 cup=160
tempeh | 16114 192 20.3 10.8 | pack=227 cup=166
`;

export const FATS = `
vegetable oil/oil/cooking oil/salad oil | 04044 884 0 100 | bottle=680 cup=218
olive oil | 04053 884 0 100 | bottle=456 cup=216
coconut oil | 04047 892 0 99.1 | jar=380 cup=218
sesame oil | 04058 884 0 100 | bottle=140 cup=218
avocado oil/peanut oil | 04581 884 0 100 | bottle=456 cup=218
cooking spray | 04679 792 0.3 78.7 | can=140 cup=218
ghee | 01003 876 0.3 99.5 | jar=350 cup=205
shortening/crisco/vegetable shortening | 04031 884 0 100 | can=454 tub=454 cup=205
+ dried | 01069 529 2.5 32.9 | cup=100
lard/tallow/dripping/beef tallow/beef dripping/bacon grease/suet | 04002 902 0 100 | tub=454 cup=205
butter | 01001 717 0.8 81.1 | pack=227 stick=113 box=454 can=340 cup=227
+ dried | 01069 529 2.5 32.9 | cup=100
margarine | 04610 717 0.2 80.7 | tub=425 stick=113 cup=227
+ dried | 01069 529 2.5 32.9 | cup=100
mayonnaise | 04025 680 1 74.8 | jar=440 bottle=330 cup=220
miracle whip/salad cream | 04018 250 0.7 21.6 | jar=440 cup=235
salad dressing/dressing/vinaigrette | 04114 240 0.4 21.1 | bottle=450 cup=235
ranch/ranch dressing/caesar dressing/thousand island/blue cheese dressing/french dressing | 04639 430 1.3 44.5 | bottle=450 cup=240
+ dried | 06094 293 7.5 0.3 | pack=28 cup=120
peanut butter/pb | 16098 598 22.2 51.4 | jar=454 cup=258
+ dried | 16100 428 33.8 21.9 | cup=96
pb2/pbfit/peanut powder/peanut flour | 16100 428 33.8 21.9 | jar=184 cup=96
almond butter/nut butter/sun butter/sunbutter/sunflower butter/sunflower seed butter/cashew butter | 12195 614 21 55.5 | jar=340 cup=250
tahini | 12166 595 17 53.8 | jar=300 cup=240
chocolate spread | 19125 541 5.4 29.7 | jar=370 cup=296
sandwich spread | 04030 389 0.9 34 | jar=425 cup=245
tartar sauce | 27049 211 1 16.7 | jar=227 bottle=227 cup=240
almond paste/marzipan | 12071 458 9 27.7 | can=227 cup=227
`;

export const CONDIMENTS = `
pasta sauce | 06931 50 1.4 1.6 | jar=600 can=600
pesto | 06626 418 9.8 37.6 | jar=180 cup=252
ketchup | 11935 101 1 0.1 | bottle=567
mustard | 02046 60 3.7 3.3 | jar=200 bottle=227 cup=249
dill relish | 11937 12 0.5 0.3 | jar=280
relish/chutney | 11945 130 0.4 0.5 | jar=280
soy sauce/fish sauce | 16123 53 8.1 0.6 | bottle=290
teriyaki sauce/stir fry sauce | 06112 89 5.9 0 | bottle=290
barbecue sauce | 06150 172 0.8 0.6 | bottle=500 cup=286
hot sauce | 06168 11 0.5 0.4 | bottle=148 cup=230
sriracha | 06631 93 1.9 0.9 | bottle=255
worcestershire sauce/steak sauce/brown sauce/hp sauce/mint sauce/marinade | 06971 78 0 0 | bottle=280 cup=275
salsa/enchilada sauce/taco sauce/picante/picante sauce | 06164 29 1.5 0.2 | jar=425 can=283 cup=260 bottle=227
curry paste | 11546 82 4.3 0.5 | jar=115 cup=264
curry sauce | 06931 50 1.4 1.6 | jar=425
vinegar | 02053 18 0 0 | bottle=473 cup=238
gravy mix/gravy granules/bisto | 06118 367 10.7 9.6 | cup=100 pack=25
gravy | 06116 53 3.8 2.4 | jar=340 can=298 cup=233
+ dried | 06118 367 10.7 9.6 | cup=100 pack=25
stock cubes/bouillon/bouillon powder/bouillon granules/bullion/stock powder/oxo/oxo cubes/bouillon cubes/bullion cubes/chicken base/beef base | 06076 170 17.3 4 | piece=4 jar=100 cup=150
chicken bouillon/chicken bouillon granules/chicken bouillon powder | 06080 267 16.7 13.9 | piece=4 jar=100 cup=150
chicken bouillon cubes | 06081 198 14.6 4.7 | piece=4 jar=100 cup=150
lemon juice/lime juice | 09153 17 0.5 0.1 | bottle=250
yeast extract/bovril | 43406 185 23.9 0.9 | jar=125 cup=288
hummus | 16158 166 7.9 9.6 | tub=200 cup=246
jam/jelly/lemon curd | 19297 278 0.4 0.1 | jar=340 cup=320
marmalade | 19303 246 0.3 0 | jar=340 cup=320
apple butter/fruit butter/peach butter/pear butter/plum butter/apricot butter/pumpkin butter | 19294 173 0.4 0.3 | jar=480 cup=282
honey | 19296 304 0.3 0 | jar=340 bottle=340 cup=339
+ dried | 19336 389 0 0 | cup=120
maple syrup | 19353 260 0 0.1 | bottle=315 cup=315
syrup/pancake syrup/chocolate syrup/cocoa syrup/hersheys syrup/hersheys cocoa syrup | 19129 234 0 0 | bottle=680 cup=314
golden syrup/corn syrup/karo/agave | 19350 283 0 0.2 | bottle=454 can=454 cup=341
molasses | 19304 290 0 0.1 | jar=475 bottle=475 cup=337
hoisin/hoisin sauce/plum sauce | 06175 220 3.3 3.4 | jar=240 bottle=240 cup=256
sweet sour sauce/sweet chili sauce | 27050 150 0.3 0 | jar=283 bottle=283 cup=280
cocktail sauce/chili sauce | 27051 124 1.4 1.1 | bottle=340 cup=240
alfredo/alfredo sauce/white sauce/queso/nacho cheese/cheese sauce | 06930 174 6.7 13.3 | jar=425 can=425 cup=252
+ dried | 06118 367 10.7 9.6 | cup=100 pack=25
horseradish | 02055 48 1.2 0.7 | jar=142 cup=240
miso | 16112 198 12.8 6 | tub=300 cup=275
sorghum syrup/cane syrup/rice syrup/malt syrup | 19355 290 0 0 | jar=454 bottle=454 cup=330
caramel sauce/caramel topping/ice cream topping/hot fudge | 19364 216 1.2 0 | jar=340 cup=328
dulce leche | 01225 315 6.8 7.3 | can=380 cup=304
capers | 02054 23 2.4 0.9 | jar=60 cup=138
oyster sauce | 06176 51 1.4 0.2 | bottle=255 cup=288
balsamic vinegar/balsamic | 02069 88 0.5 0 | bottle=265 cup=255
`;

export const BAKING = `
baking powder | 18369 53 0 0 | can=200 cup=220
yeast | 18375 325 40.4 7.6 | pack=7 jar=113 cup=192
cocoa powder/cocoa/hersheys cocoa/hersheys cocoa powder | 19165 228 19.6 13.7 | can=227 box=227 pack=0 cup=86
chocolate chips/baking chocolate | 19080 480 4.2 30 | bag=283 cup=168
desiccated coconut/coconut | 12109 456 3.1 28 | bag=200 cup=85
gelatin/jello/jelly crystals/jell o/gelatine | 19172 381 7.8 0 | box=85 cup=170
custard | 19168 104 5 4.6 | can=400 cup=240 snack=92
+ dried | 19202 377 0 0.6 | box=96 cup=150
pudding/rice pudding | 19201 130 1.4 3.8 | can=400 cup=110 snack=92
+ dried | 19202 377 0 0.6 | box=96 cup=150
pudding mix/custard powder/instant pudding/angel delight/jello pudding/blancmange | 19202 377 0 0.6 | box=96 cup=150
frosting | 19230 418 0 16.2 | can=454 tub=454 cup=260
marshmallows | 19116 318 1.8 0.2 | bag=283 piece=7 cup=50
protein powder/whey/whey protein | 14058 359 58.1 1.2 | cup=90
infant formula/baby formula | 03867 503 12.5 25.6 | can=350 cup=110
pectin/sure jell/clear jel/clearjel/ultra gel | 19310 325 0.3 0.3 | box=49 pack=49 cup=130
marshmallow cream/marshmallow creme/marshmallow fluff | 19365 322 0.8 0.3 | jar=198 cup=96
butterscotch chips/white chocolate/white chocolate chips/peanut butter chips/almond bark | 19087 539 5.9 32.1 | bag=283 cup=170
graham crust/graham cracker crust/pie crust | 18942 501 5.1 24.8 | piece=170
dream whip/topping mix/whipped topping mix | 01070 577 4.9 39.9 | pack=37 box=74 cup=80
sprinkles | 19107 394 0 0.2 | jar=50 cup=190
`;

export const SNACKS = `
crackers | 18228 418 9.5 8.6 | box=250 bag=250 pack=200 sleeve=100 piece=3
graham crackers | 18173 430 6.7 10.6 | box=408 piece=14
pilot bread/hardtack/pilot crackers/matzo | 18217 395 10 1.4 | piece=25 cup=60
cookies | 18159 492 5.1 24.7 | pack=250 box=250 bag=250 piece=10
cereal bars/bars | 19015 471 10.1 19.8 | bar=24 piece=24 box=144
protein bars/energy bars/ration bars/food bars/calorie bars/survival bars/clif bars/power bars | 25017 363 14.2 3.1 | bar=50 piece=50
toaster pastries/pop tarts/poptarts | 18362 388 4.2 9.9 | box=384 piece=48
potato crisps/chips | 19411 532 6.4 34 | bag=150 can=149
tortilla chips/fritos | 19056 472 7.1 20.7 | bag=250
pretzels | 19047 384 10 2.9 | bag=340
rice cakes | 19051 387 8.2 2.8 | pack=126 piece=9
taco shells | 18360 476 6.4 21.8 | box=130 piece=11
croutons | 18242 407 11.9 6.6 | bag=140 cup=30
raisins | 09298 299 3.1 0.5 | box=340 bag=340 cup=145
prunes | 09291 240 2.2 0.4 | bag=250 cup=174
+ canned | 09288 105 0.9 0.2 | can=410 cup=234
dates | 09087 282 2.5 0.4 | pack=227 piece=7 cup=147
craisins | 09079 308 0.2 1.1 | bag=170 cup=160
banana chips | 19400 519 2.3 33.6 | bag=170 cup=60
apple chips | 09009 346 1.3 0.6 | cup=30
fruit snacks | 19014 371 0.1 3 | pouch=22 box=180
fruit leather/fruit roll ups | 19014 371 0.1 3 | piece=14 box=140
trail mix | 19059 462 13.8 29.4 | bag=280 cup=150
mixed nuts/nuts | 12135 607 19.5 53.5 | bag=227 can=250 jar=250 cup=131
peanuts | 16390 587 24.4 49.7 | jar=454 bag=340 can=340 cup=146
almonds | 12061 579 21.1 49.9 | bag=200 cup=143
walnuts | 12155 654 15.2 65.2 | bag=200 cup=100
pecans | 12142 691 9.2 72 | bag=170 cup=100
pistachios | 12151 560 20.2 45.3 | bag=200 cup=123
hazelnuts/filberts | 12120 628 14.9 60.8 | bag=100 cup=115
cashews | 12087 553 18.2 43.9 | bag=200 can=227 cup=130
sunflower seeds/pumpkin seeds/seeds/pepitas | 12036 584 20.8 51.5 | bag=200 cup=135
chia seeds/chia | 12006 486 16.5 30.7 | bag=250 cup=165
flaxseed/flax/flax seeds/hemp seeds/flaxseed meal/flax meal/linseed/hemp hearts | 12220 534 18.3 42.2 | cup=150
sesame seeds | 12023 573 17.7 49.7 | cup=144
chocolate/m ms/cacao nibs | 19120 535 7.7 29.7 | bar=43 piece=10
candy bars/snickers/mars bars | 19155 491 7.5 23.9 | bar=45 piece=45
sweets/candy/hard candy/candies/mint cake/kendal mint cake/mixed peel | 19107 394 0 0.2 | bag=150 piece=5
jerky/beef sticks/meat sticks/slim jims/pemmican/biltong | 19002 410 33.2 25.6 | bag=80 piece=15
ritz/ritz crackers/butter crackers/club crackers | 18229 510 6.6 26.4 | box=340 sleeve=90 piece=3
cheese crackers/goldfish/goldfish crackers/cheez it/cheez its | 18214 489 10.9 22.7 | box=198 bag=187 cup=62
peanut butter crackers/sandwich crackers | 18215 496 12.4 25.1 | pack=39 box=312
crispbread/crisp bread/ryvita/melba toast/oatcakes/oat cakes | 18216 366 7.9 1.3 | pack=250 box=250 piece=10
fig bars/fig newtons | 18170 348 3.7 7.3 | pack=283 piece=16
animal crackers/vanilla wafers | 28399 446 6.9 13.8 | box=283 bag=227
microwave popcorn | 25026 535 8.4 30.2 | bag=75 pack=75 box=225
cheese puffs/cheetos | 19008 567 5.5 36.5 | bag=198
french fried onions/fried onions | 19411 532 6.4 34 | can=79
pork rinds | 19041 544 61.3 31.3 | bag=85
currants | 09085 283 4.1 0.3 | box=283 cup=144
goji berries | 09110 349 14.3 0.4 | bag=113 cup=90
seaweed/nori/kelp/spirulina | 11667 290 57.5 7.7 | cup=15
macadamias/macadamia nuts | 12131 718 7.9 75.8 | bag=113 cup=134
brazil nuts/pine nuts | 12078 659 14.3 67.1 | bag=113 cup=133
chestnuts | 12167 245 3.2 2.2 | cup=143
caramels/toffee/taffy/butterscotch | 19074 382 4.6 8.1 | bag=200 piece=10
jelly beans/gumdrops/gummy bears/gummies/licorice/lollipops/suckers/mints/lifesavers/life savers/jolly ranchers | 19108 375 0 0.1 | bag=150 cup=180
`;

export const DRINKS = `
hot chocolate/swiss miss/instant breakfast/cocoa mix/instant cocoa/hot cocoa mix/chocolate drink mix/nesquik/quik/nestle quik/ovaltine | 14192 398 6.7 4 | pack=28 box=224 can=500 cup=130
drink mix/drink powder/juice mix/kool aid/koolaid/fruit flavored mix/cider mix/lemonade mix/tang/gatorade powder/breakfast drink/orange drink/apple drink/peach drink/punch mix/country time/gatorade mix/electrolyte powder/electrolyte mix/lemonade powder/apple cider mix | 14407 386 0 0 | can=538 cup=190
cordial/fruit drink/drinks/capri sun | 14242 54 0 0.1 | bottle=1000 pouch=177 cup=250
+ dried | 14407 386 0 0 | can=538 cup=190
coconut water | 12119 19 0.7 0.2 | can=330 cup=240
orange juice/juice | 09207 47 0.7 0.1 | bottle=1000 carton=1000 can=340 box=200 cup=249
+ dried | 14407 386 0 0 | can=538 cup=190
juice concentrate/oj concentrate/concentrated juice/concentrated fruit juice | 09214 148 2.4 0.2 | can=355 cup=262
grape juice/prune juice | 09135 60 0.4 0.1 | bottle=1000 can=340 cup=253
cranberry juice/pineapple juice/nectar/apple cider | 09273 53 0.4 0.1 | bottle=1000 can=340 cup=250
apple juice | 09016 46 0.1 0.1 | bottle=1000 carton=1000 can=340 box=200 cup=248
vegetable juice | 11578 22 0.9 0.3 | can=340 bottle=1000 cup=253
tomato juice | 11540 17 0.8 0.3 | can=340 bottle=1000 cup=243
soft drinks/soda/lemonade | 14148 42 0 0.2 | can=345 bottle=520 cup=246
+ dried | 14407 386 0 0 | canister=538 cup=190
sports drink | 14460 26 0 0 | bottle=600 cup=244
+ dried | 14407 386 0 0 | canister=520 cup=190
beer | 14003 43 0.5 0 | can=335 bottle=335 cup=237
wine | 14084 83 0.1 0 | bottle=745 cup=236
energy drink | 14154 43 0.5 0 | can=250 cup=258
nutrition shake/protein shake/ensure/meal replacement shake | 01057 88 4.5 4.2 | bottle=240 can=240 cup=250
+ dried | 14654 392 53.6 10.7 | cup=100
spirits/vodka/whiskey/whisky/rum/gin/brandy | 14037 231 0 0 | bottle=660 cup=222
malted milk/malt powder/horlicks | 14311 428 14.3 9.5 | jar=368 cup=112
`;

export const NON_CALORIC = `
salt/pickling salt/canning salt | 02047 0 0 0
baking soda | 18372 0 0 0
black pepper | 02030 0 0 0
spices/seasoning/taco seasoning/cloves/cream tartar/ground ginger/ginger powder/mustard powder/pepper flakes/chili flakes/coriander seeds/cumin seeds/mustard seeds/fennel seeds/celery seeds/caraway/anise/allspice berries/ancho/pumpkin pie spice/bay leaf/mace/marjoram/saffron/savory/tarragon/fenugreek/chervil/dill seed/dill weed/anise seed/poppy seeds/peppercorns/cayenne/cayenne pepper/lemon pepper/poultry seasoning/garam masala/msg/meat tenderizer/citric acid/alum/liquid smoke/food coloring/dough enhancer | 02009 0 0 0
mixed herbs/fresh herbs/herbs/oregano/bay leaves | 02027 0 0 0
garlic powder/garlic granules | 02020 0 0 0
onion powder | 02026 0 0 0
paprika | 02028 0 0 0
chilli powder/chili powder | 02009 0 0 0
cumin | 02014 0 0 0
cinnamon | 02010 0 0 0
turmeric | 02043 0 0 0
curry powder | 02015 0 0 0
vanilla extract/vanilla/extract/flavoring/maple flavoring/almond extract/mapleine | 02050 0 0 0
coffee/coffee beans/instant coffee/coffee pods | 14209 0 0 0
tea/herbal tea | 14355 0 0 0
bottled water/water/sparkling water | 14555 0 0 0
diet soda/diet coke/diet pepsi/coke zero/sweetener | 14146 0 0 0
`;
