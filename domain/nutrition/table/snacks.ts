// `foodTable.ts` describes the format and credits the source.

export const BAKING = `
baking powder | 18369 53 0 0 | can=200 cup=220
yeast/nutritional yeast/brewers yeast/saf/saf instant | 18375 325 40.4 7.6 | pack=7 jar=113 cup=192
cocoa powder/hersheys cocoa/hersheys cocoa powder/baking cocoa/cacao/cacao powder/dutch cocoa/coco powder/coacoa/bournville cocoa/unsweetened cocoa | 19165 228 19.6 13.7 | can=227 box=227 pack=0 cup=86
chocolate chips/choc chips/morsels/carob chips/semi sweet chips/milk chocolate chips/dark chocolate chips/chocolate chunks/cooking chocolate/baking chips/mint chips | 19080 480 4.2 30 | bag=312 cup=168
coconut/coconut flakes/flaked coconut/coconut meat | 12179 501 2.9 35.5 | bag=200 cup=85
+ fresh | 12104 354 3.3 33.5 | piece=397 cup=80
+ frozen | 12104 354 3.3 33.5 | cup=80
gelatin/jello/jelly crystals/jell o/gelatine/jello mix/gelatin mix/aeroplane jelly/jelly powder/jelly cubes/jellos/jell | 19172 381 7.8 0 | box=85 cup=170 pack=85
custard | 19168 104 5 4.6 | can=400 cup=240 snack=92
+ dried | 19202 377 0 0.6 | box=96 cup=150
pudding/snack pudding/pudding snacks/kozy shack | 19201 130 1.4 3.8 | can=400 cup=240 snack=98 piece=92
+ dried | 19202 377 0 0.6 | box=96 cup=150
pudding mix/custard powder/instant pudding/angel delight/jello pudding/blancmange | 19202 377 0 0.6 | box=96 cup=150
frosting/icing | 19230 418 0 16.2 | can=454 tub=454 cup=260
marshmallows/mini marshmallows | 19116 318 1.8 0.2 | bag=283 piece=7 cup=50
protein powder/whey/whey protein/collagen/collagen peptides/pea protein/whey powder/huel/shake mix | 14058 359 58.1 1.2 | cup=90
infant formula/baby formula/similac/enfamil/formula | 03867 503 12.5 25.6 | can=350 cup=110
pectin/sure jell/clear jel/clearjel/ultra gel | 19310 325 0.3 0.3 | box=49 pack=49 cup=130
marshmallow cream/marshmallow creme/marshmallow fluff | 19365 322 0.8 0.3 | jar=198 cup=96
butterscotch chips/white chocolate/white chocolate chips/peanut butter chips/almond bark/white chips/vanilla chips/candy melts/toffee bits/heath bits/candy coating/cinnamon chips/toffee chips | 19087 539 5.9 32.1 | bag=283 cup=170
graham crust/graham cracker crust/pie shells/pastry shells | 18942 501 5.1 24.8 | piece=170
dream whip/topping mix/whipped topping mix | 01070 577 4.9 39.9 | pack=37 box=74 cup=80
sprinkles | 19107 394 0 0.2 | jar=50 cup=190
baking chocolate/unsweetened chocolate/bakers chocolate/cacao nibs/cocoa nibs | 19078 642 14.3 52.3 | box=113 bar=113 cup=132
desiccated coconut/unsweetened coconut/coconut chips/creamed coconut/coconut block/copra/dessicated coconut | 12108 660 6.9 64.5 | bag=200 cup=85
unflavored gelatin/knox/plain gelatin/knox gelatine/knox gelatin/unflavoured gelatine/leaf gelatine/gelatine leaves | 19177 335 85.6 0.1 | pack=7 box=28
graham crumbs/graham cracker crumbs | 18173 430 6.7 10.6 | box=383 cup=84
candied fruit/glace cherries/candied ginger/crystallized ginger/mixed peel/candied peel/crystallised ginger/glace fruit/stem ginger/fruit cake mix/candied cherries/candied pineapple | 09426 322 0.3 0.1 | cup=170
tomato powder | 11548 302 12.9 0.4 | cup=130
rice pudding/creamed rice/tapioca pudding/sago pudding | 19193 108 3.2 2.1 | can=400 snack=113 cup=240
+ dried | 19202 377 0 0.6 | box=96 cup=150
cocoa | 19165 228 19.6 13.7 | can=227 box=227 cup=86
+ dried | 14192 398 6.7 4 | pack=28 cup=130
`;

export const SNACKS = `
crackers/oyster crackers/cream crackers/water crackers/rice crackers/triscuits/breadsticks/bread sticks/rusks/export sodas/cabin bread/grissini/provita/table water/soda biscuits/cracker biscuits/krisprolls/zwieback/galletas | 18228 418 9.5 8.6 | box=250 bag=250 pack=200 sleeve=100 piece=3 cup=70
graham crackers/grahams/honey grahams/honey maid | 18173 430 6.7 10.6 | box=408 piece=14
pilot bread/hardtack/pilot crackers/matzo/hard bread/ship biscuits/ships biscuits/sea biscuits/sailor boy/hard tack/matzah/matzoh/matzos/pilot biscuits | 18217 395 10 1.4 | piece=25 cup=60
cookies/oreos/biscuits/digestives/shortbread/ginger snaps/gingersnaps/rich tea/wafers/biscotti/gingernuts/ginger nuts/parle/marie biscuits/maria cookies/nutter butter/anzac biscuits/stroopwafels/girl scout cookies/thin mints/lorna doone/pecan sandies/speculaas/amaretti/macaroons/sponge fingers/ladyfingers/oatmeal creme pies | 18159 492 5.1 24.7 | pack=250 box=250 bag=250 piece=10 single=28
cereal bars/bars/granola bars/muesli bars/chewy bars/nut bars/oat bars/snack bars/flapjacks/quaker chewy/chewy granola bars/chewy bars choc chip/chocolate chip bars/chocolate chip granola bars/fiber one bars/fibre bars | 19015 471 10.1 19.8 | bar=24 piece=24 box=144
protein bars/energy bars/ration bars/food bars/calorie bars/survival bars/larabars/lara bars/luna bars/meal bars/rx bars/millennium bars/quest bars/builder bars/pure protein/zone bars/atkins bars/emergency rations/datrex/mainstay/sos bars/mayday bars/lifeboat rations | 25017 363 14.2 3.1 | bar=50 piece=50
toaster pastries/pop tarts/poptarts/toaster tarts/toastems | 18362 388 4.2 9.9 | box=384 piece=48 pack=96 pastry=48
potato crisps/chips/potato chips/crisps/pringles/veggie straws/veggie chips/pita chips/plantain chips/sun chips/potato sticks/vegetable chips/vegetable crisps/tayto/terra chips/hickory sticks | 19411 532 6.4 34 | bag=150 can=149 single=28
+ frozen | 11402 147 2.2 4.7 | bag=750
tortilla chips/fritos/corn chips/doritos/tostitos | 19056 472 7.1 20.7 | bag=250 single=28
pretzels | 19047 384 10 2.9 | bag=340 cup=45 single=28
rice cakes | 19051 387 8.2 2.8 | pack=126 piece=9
taco shells/tostadas/tostada shells/hard shells | 18360 476 6.4 21.8 | box=130 piece=11
croutons | 18242 407 11.9 6.6 | bag=140 cup=30
raisins/sultanas/golden raisins/kishmish/sun maid/sunmaid/rasins/raisens/pasas | 09298 299 3.1 0.5 | box=340 bag=340 cup=145 single=36
prunes/pruneaux | 09291 240 2.2 0.4 | bag=250 cup=174
+ canned | 09288 105 0.9 0.2 | can=410 cup=234
dates/khajur/tamarind/imli/deglet noor/date paste | 09087 282 2.5 0.4 | pack=227 piece=7 cup=147
craisins | 09079 308 0.2 1.1 | bag=170 cup=160
banana chips/honey banana/honey coated banana slices/honey banana slices | 19400 519 2.3 33.6 | bag=170 cup=60
apple chips/fruit chips/fruit crisps/apple crisps/zucchini chips/kale chips/squash chips/tomato chips/beet chips | 09009 346 1.3 0.6 | cup=45
fruit snacks | 19014 371 0.1 3 | pouch=22 box=180
fruit leather/fruit roll ups/fruit rolls/fruit strips/fruit rollups/roll ups/rollups/fruit foot/leather | 19014 371 0.1 3 | piece=16 box=140 roll=16 strip=14
trail mix/gorp/snack mix/chex mix/bombay mix/fruit nut mix/corn nuts/scroggin/student mix/mountain mix/nuts raisins/fruit nuts/namkeen/bhujia/chevda/nut mix/studentenfutter | 19059 462 13.8 29.4 | bag=280 cup=150 single=45
mixed nuts/nuts/hickory nuts/black walnuts | 12135 607 19.5 53.5 | bag=227 can=250 jar=250 cup=131 single=28
peanuts/planters/groundnuts/monkey nuts/beer nuts/goobers | 16390 587 24.4 49.7 | jar=454 bag=340 can=340 cup=146 single=28
almonds/badam | 12061 579 21.1 49.9 | bag=200 cup=143
walnuts/walnut meats/nut meats/nutmeats | 12155 654 15.2 65.2 | bag=200 cup=100
pecans/pecan meats | 12142 691 9.2 72 | bag=170 cup=100
pistachios | 12151 560 20.2 45.3 | bag=200 cup=123
hazelnuts/filberts/cobnuts | 12120 628 14.9 60.8 | bag=100 cup=115
cashews/kaju | 12087 553 18.2 43.9 | bag=200 can=227 cup=130
sunflower seeds/pumpkin seeds/seeds/pepitas/sunflower kernels/squash seeds/mixed seeds/sunflower kernals/sunflower nuts/sunflower hearts | 12036 584 20.8 51.5 | bag=200 cup=135
chia seeds/chia | 12006 486 16.5 30.7 | bag=250 cup=165
flaxseed/flax/flax seeds/hemp seeds/flaxseed meal/flax meal/linseed/hemp hearts/flax seed meal/ground flax/hemp | 12220 534 18.3 42.2 | cup=150
sesame seeds/sesame | 12023 573 17.7 49.7 | cup=144
chocolate/dark chocolate/milk chocolate/kisses/chocolate candy/peanut butter cups/ritter sport/toblerone/chocolate buttons/reeses pieces | 19120 535 7.7 29.7 | bar=43 piece=10 cup=170
candy bars/snickers/mars bars/kit kat/kit kat bars/kitkat/twix/twix bars/snickers bars/milky way/butterfinger/baby ruth/almond joy/three musketeers/musketeers/payday/crunchie/wispa/double decker/coffee crisp/oh henry/cherry ripe | 19155 491 7.5 23.9 | bar=45 piece=45
sweets/candy/hard candy/candies/mint cake/kendal mint cake/candy corn/skittles/starburst/smarties/peppermints/barley sugars/halva/nougat/werthers/werthers original/boiled sweets/butter mints/humbugs/mentos/glucose tablets/rock candy/peppermint candy/dum dums/jolly ranchers/lifesavers/life savers | 19107 394 0 0.2 | bag=150 piece=5 cup=180 roll=32
jerky/pemmican/biltong/beef jerky/turkey jerky/venison jerky/deer jerky/jack links | 19002 410 33.2 25.6 | bag=80 piece=18
ritz/ritz crackers/butter crackers/club crackers/wheat thins/townhouse crackers/wheat crackers | 18229 510 6.6 26.4 | box=300 sleeve=90 piece=3
cheese crackers/goldfish/goldfish crackers/cheez it/cheez its | 18214 489 10.9 22.7 | box=198 bag=187 cup=62 single=28
peanut butter crackers/sandwich crackers/cheese peanut butter crackers/crackers with peanut butter/peanut butter cheese crackers/lance crackers/toast chee/austin crackers/handi snacks/cheese sandwich crackers/pb crackers/cheese crackers with peanut butter/cheese cracker snack/ritz crackers with cheese/ritz with cheese/peanut butter cracker snacks | 18215 496 12.4 25.1 | pack=39 box=312 piece=39
crispbread/crisp bread/ryvita/melba toast/oatcakes/oat cakes/wasa/papad/poppadoms/knackebrod/finn crisp/cruskits/ryvita dark rye/ryvita rye/wasa husman/wasa rye/rye crisps/rye crackers/corn thins | 18216 366 7.9 1.3 | pack=250 box=250 piece=10
fig bars/fig newtons/fig rolls/fig cookies/newtons | 18170 348 3.7 7.3 | pack=283 piece=16
animal crackers/vanilla wafers | 28399 446 6.9 13.8 | box=283 bag=227
microwave popcorn/micro pop/microwave pop/act ii/pop secret | 25026 535 8.4 30.2 | bag=75 pack=75 box=225 single=34
cheese puffs/cheetos/wotsits/twisties/hula hoops | 19008 567 5.5 36.5 | bag=198
french fried onions/fried onions/crispy onions | 19411 532 6.4 34 | can=79
pork rinds/pork skins/chicharrones/pork scratchings/cracklings/pork crackling | 19041 544 61.3 31.3 | bag=85
currants | 09085 283 4.1 0.3 | box=283 cup=144
goji berries/goji/wolfberries | 09110 349 14.3 0.4 | bag=113 cup=90
seaweed/nori/kelp/spirulina/kombu/wakame/dulse | 11667 290 57.5 7.7 | cup=15
macadamias/macadamia nuts | 12131 718 7.9 75.8 | bag=113 cup=134
brazil nuts/pine nuts/brazils/pine kernels | 12078 659 14.3 67.1 | bag=113 cup=133
chestnuts | 12097 213 2.4 2.3 26 | cup=145
caramels/toffee/taffy/butterscotch/tootsie rolls | 19074 382 4.6 8.1 | bag=200 piece=7
jelly beans/gumdrops/gummy bears/gummies/licorice/mints/jelly babies/wine gums/fruit pastilles/gummy worms/gummi bears/swedish fish/sour patch/mike ike/dots candy/twizzlers/red vines/fruit chews/gum drops/lemon drops | 19108 375 0 0.1 | bag=150 cup=180 piece=5
fruit bars/nutrigrain bars/nutri grain bars/nutrigrain/breakfast bars/grain bars | 25062 383 13.2 10.5 | bar=37 piece=37 box=296
ice cream cones/cones/waffle cones | 18271 417 8.1 6.9 | piece=4 box=50
fudge | 19100 411 2.4 10.4 | piece=17
chocolate bars/hershey bars | 19120 535 7.7 29.7 | bar=43 piece=43
clif bars/cliff bars/power bars | 25051 346 14.7 5.9 | bar=68 piece=68
medjool dates/medjool | 09421 277 1.8 0.1 8 | piece=24 pack=340
nature valley/nature valley oats honey/oats honey bars/crunchy granola bars/kind bars/trail mix bars/kashi bars/sweet salty bars/nature valley bars/nature valley granola bars | 19015 471 10.1 19.8 | bar=38 piece=38 pouch=42 pack=42 box=240
rice krispie treats/rice krispies treats/lcms/marshmallow squares | 19438 414 3.4 9 | bar=22 piece=22 box=176
tootsie pops/blow pops/chupa chups/lollipops/suckers | 19107 394 0 0.2 | piece=15 bag=280
m ms/mms/plain mms/peanut mms/smarties chocolate | 19141 492 4.3 21.1 | pack=48 cup=208
slim jims/beef sticks/meat sticks/snack sticks/droewors/peperami/kabanos/landjager/pepperoni sticks/chomps | 19407 550 21.5 49.6 | piece=20
saltines/saltine crackers/soda crackers/premium crackers/zesta | 18228 418 9.5 8.6 | box=454 pack=113 sleeve=113 piece=3 cup=70
candy canes | 19107 394 0 0.2 | piece=14
chewing gum/gum | 19163 360 0 0.3 | piece=3 pack=40
`;
