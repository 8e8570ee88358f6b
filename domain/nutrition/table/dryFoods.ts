// `foodTable.ts` describes the format and credits the source.

export const GRAINS = `
rice/white rice/long grain/basmati/jasmine rice/parboiled rice/converted rice/pudding rice/short grain/medium grain/arborio/calrose/sushi rice/sticky rice/glutinous rice/paella rice/risotto rice/bomba/jasmine/sona masoori/ponni/carnaroli/nishiki/kokuho rose/botan/arroz/chawal/idli rice/broken rice/uncle bens/bens original/riceland/vialone nano/tastic | 20044 365 7.1 0.7 | cup=185
+ canned | 20045 130 2.7 0.3 | cup=158
+ cooked | 20045 130 2.7 0.3 | pack=250 pouch=250 cup=158
brown rice/wholegrain rice/whole grain rice/brown basmati/black rice/red rice/brown jasmine/quinoa brown rice/brown rice quinoa | 20036 367 7.5 3.2 | cup=185
+ cooked | 20037 123 2.7 1 | pack=250 pouch=250 cup=202
instant rice/minute rice/instant brown rice/success rice/quick rice | 20048 380 7.8 0.9 | box=397 pack=0 cup=95
wild rice | 20088 357 14.7 1.1 | cup=160
rice mix/rice roni/rice pilaf/spanish rice/rice sides/knorr sides/jambalaya/zatarains/risotto mix/savoury rice/yellow rice/rice blend/dirty rice/mexican rice/risotto/pilaf/flavored rice/savory rice/saffron rice/jambalaya mix/gumbo mix/near east/rice dinner/rice dishes/fried rice mix/spanish rice mix/dirty rice mix/knorr rice/red beans rice mix/herb rice/chicken flavored rice/rice side dish | 32002 359 10.4 1.4 | box=170 pouch=155 cup=204 pack=155
+ cooked | 20045 130 2.7 0.3 | pack=250 pouch=250 cup=158
wheat/grains/seed wheat/wheat berries/wheat kernels/wheat grain/red wheat/hard wheat/winter wheat/spring wheat/whole wheat/cracked wheat/durum/hard red/wheat flakes/rolled wheat/red winter/white winter/prairie gold/bronze chief/hrw/hrs wheat/hard red winter/hard red spring/trigo/gehun/turkey red/red fife/wheatberries | 20072 327 12.6 1.5 | cup=192 can=2268 jar=0 piece=0
white wheat/soft wheat/hard white/soft white/hww/hard white winter/hard white spring | 20074 342 11.3 1.7 | cup=192 can=2268 jar=0 piece=0
spelt/farro/einkorn/emmer/spelt berries/spelt flakes | 20140 338 14.6 2.4 | cup=174
kamut/khorasan/kamut berries | 20138 337 14.5 2.1 | cup=186
rye/rye berries/rye flakes | 20062 338 10.3 1.6 | cup=169
triticale | 20069 336 13.1 2.1 | cup=192
millet/millet groats/bajra/ragi/fonio/finger millet/pearl millet | 20031 378 11 4.2 | cup=200
sorghum/milo grain/sorghum grain/sorghum berries/jowar/maltabella/mabele/sorghum meal | 20067 329 10.6 3.5 | cup=192
amaranth | 20001 371 13.6 7 | cup=193
teff | 20142 367 13.3 2.4 | cup=193
buckwheat/kasha/buckwheat groats/buckwheat grits | 20008 343 13.2 3.4 | cup=170
quinoa | 20035 368 14.1 6.1 | cup=170 bag=340
+ cooked | 20137 120 4.4 1.9 | pack=250 cup=185 pouch=250
barley/pearl barley/pearled barley/hulled barley/barley flakes/pot barley/scotch barley/barley groats/job tears | 20005 352 9.9 1.2 | cup=200 bag=454
bulgur/bulgur wheat/bulgar/freekeh/bulghur/burghul/dalia/broken wheat/kibbled wheat | 20012 342 12.3 1.3 | cup=140
couscous | 20028 376 12.8 0.6 | box=283 cup=173
dent corn/field corn/corn grain/maize/grain corn/whole corn/flint corn/samp/pozole corn/parched corn/indian corn/feed corn/cracked corn/blue corn | 20014 365 9.4 4.7 | cup=166
+ canned | 11170 61 1.9 0.8 | can=425 cup=256
cornmeal/corn meal/polenta/maize meal/mealie meal/masarepa/harina pan/mielie meal/mieliepap/maize flour/ugali flour/corn masa/polenta bramata/iwisa/indian meal | 20022 370 7.1 1.8 | box=680 cup=157
grits/corn grits/hominy grits/pearl hominy | 08090 370 7.7 1.8 | box=680 pack=0 cup=156
masa/masa harina/maseca | 20017 363 8.5 3.7 | cup=114
semolina/farina/cream wheat/germade/wheat cereal/malt meal/wheatena/maltomeal/coco wheats/cream rice/rice cereal/baby cereal/sooji/rava/semolina rimacinata/suji | 08102 370 10.5 1.5 | box=510 pack=0 cup=173
grain cereal/grain mix/multigrain cereal/hot cereal/six grain/nine grain/seven grain/ten grain/rolled cereal/multi grain cereal/red river cereal/scottish oats/grain blend/cereal mix | 08144 342 11.2 2 | cup=120
wheat germ | 20078 360 23.1 9.7 | jar=340 cup=115
wheat bran/bran | 20077 216 15.6 4.2 | cup=58
oat bran | 20033 246 17.3 7 | cup=94
rolled oats/oats/quick oats/regular oats/ready brek/porridge oats/old fashioned oats/thick oats/jumbo oats/quaker oats/oat flakes/poha/oatlets/flahavans/scotts porage/jungle oats/avena/quick cooking oats/oat meal | 08120 379 13.2 6.5 | box=340 canister=510 pack=0 cup=81 can=510 #10 can=1134 bucket=8392
+ cooked | 08121 71 2.5 1.5 | cup=234
instant oats/instant oatmeal/maple brown sugar/maple brown sugar oatmeal/brown sugar oatmeal/cinnamon oatmeal/apple cinnamon oatmeal/oat so simple/oatso simple/oats so simple/flavored oatmeal | 08120 379 13.2 6.5 | pack=34 box=300 cup=81
steel cut oats/oat groats/groats/whole oats/steel cut/irish oats/pinhead oatmeal | 20038 389 16.9 6.9 | cup=156
+ cooked | 08121 71 2.5 1.5 | cup=234
pasta/macaroni/pasta noodles/macaroni noodles/shells/elbows/elbow macaroni/lasagna noodles/lasagne sheets/orzo/manicotti/ditalini/bow ties/bowties/alphabet pasta/pasta shapes/penne/rotini/fusilli/rigatoni/ziti/farfalle/mostaccioli/acini pepe/pastina/wagon wheels/spirals/pasta spirals/gemelli/cavatappi/orecchiette/radiatore/campanelle/casarecce/pasta shells/jumbo shells/cannelloni/lasagna sheets/lasagne noodles/lasagna pasta/elbow noodles/penne noodles/rotini noodles/fideo/tubetti/stelline/elbow mac/risoni/spaghetti bites/mac/egg pasta/tortiglioni/pennette/macaroni elbows/elbo macaroni/maccaroni/macroni/salad macaroni/rotelle/trofie/paccheri/mafalda/ditali/small shells/curly pasta/corkscrew pasta | 20120 371 13 1.5 | cup=100 box=454 pack=454 bag=454 #10 can=1406 bucket=9072
+ canned | 22914 70 2.2 0.4 | can=425 cup=238
+ cooked | 20121 158 5.8 0.9 | cup=124
+ fresh | 20093 288 11.3 2.3 | pack=255
spaghetti/spaghetti noodles/spagetti/linguine/linguini/fettuccine/fettucini/fettuccini/tagliatelle/bucatini/capellini/pappardelle/spaghettini/angel hair/linguine noodles/fettuccine noodles/spagheti/spaghettie/speghetti/thin spaghetti/linguine pasta | 20120 371 13 1.5 | cup=100 box=454 pack=454 bag=454 #10 can=1950 bucket=13608
+ canned | 22914 70 2.2 0.4 | can=425 cup=238
+ cooked | 20121 158 5.8 0.9 | cup=124
+ fresh | 20093 288 11.3 2.3 | pack=255
egg noodles/noodles/kluski/lo mein/lo mein noodles/somen/spaetzle/no yolks/asian noodles | 20109 384 14.2 4.4 | pack=250 bag=340 cup=38 #10 can=680
+ cooked | 20110 138 4.5 2.1 | cup=160
rice noodles/vermicelli/glass noodles/rice sticks/bean threads/cellophane noodles/pad thai noodles/rice vermicelli/rice paper/rice wrappers/spring roll wrappers/pho noodles | 20133 364 6 0.6 | pack=200 cup=90
+ cooked | 20134 108 1.8 0.2 | cup=176
instant noodles/ramen/ramen noodles/top ramen/pot noodle/super noodles/ramen soup/maggi noodles/minute noodles/instant ramen/raman/raman noodles/oodles noodles/yakisoba/noodle bowls/mi goreng/shin ramyun/maruchan/indomie/chicken ramen/beef ramen/shrimp ramen/ramen chicken/ramen beef/mr noodles/ichiban/sapporo ichiban/nissin/koka noodles/mama noodles/chinese noodles/oriental noodles/ramin/ramon noodles/ramen soups/instant pasta | 06583 440 10.2 17.6 | pack=85 box=85 cup=64 piece=85
macaroni cheese/mac cheese/kraft dinner/kraft mac/annies/macaroni dinner/cheese dinner/kraft blue/mac n cheese/mac chz/macaroni n cheese/cheesy mac/kraft blue mac/blue mac | 32004 334 12.7 10.7 | box=206 pack=206
+ canned | 22247 82 3.4 2.5 | can=425
+ frozen | 22970 149 5.6 6.4 | box=283 cup=137
+ cooked | 32005 164 6.7 5 | cup=198
hamburger helper/pasta sides/pasta roni/tuna helper/chicken helper/skillet dinner/suddenly salad/pasta salad/boxed dinners/boxed meals/taco kit/dinner kit/noodle sides/lipton noodles/pasta mix/noodle mix/helper/cheeseburger mac/cheeseburger macaroni/sidekicks/knorr pasta/velveeta skillets/noodle roni/noodles sauce/pasta dinners/hamburger helpers/beef helper/stroganoff helper/continental pasta | 32009 354 12.3 1.8 | box=150 pouch=122 pack=122
instant mashed potato/potato flakes/instant potatoes/potato buds/instant mash/idahoan/smash/instant mashed potatoes/mashed potato flakes/potato powder/mashed potato mix/instant mashed/instant potato flakes/idahoan buttery/hungry jack potatoes/potatoe flakes/mash potato mix/instant potatos/instant spuds/spud flakes | 11378 354 8.3 0.4 | box=390 pouch=113 cup=60
scalloped potatoes/boxed potatoes/au gratin potatoes/augratin potatoes/julienne potatoes/au gratin | 11386 358 7.8 4.6 | box=133
stuffing mix/stuffing/stove top/stovetop/stovetop stuffing/cornbread stuffing/paxo/stuffing cubes/bread cubes | 18081 386 11 3.4 | box=170 bag=170 pack=170 cup=60
breakfast cereal/cereal/cold cereal/corn flakes/cheerios/rice krispies/chex/puffed rice/puffed wheat/cocoa krispies/kix/wheaties/life cereal/frosted flakes/oat cereal/honey bunches/honeycomb cereal/corn chex/rice chex/golden grahams/trix/cookie crisp/honey smacks/kashi/murmura/crispix/puffins/nutrigrain cereal/sultana bran/pronutro | 08506 357 5.9 0.9 | box=340 bag=340 cup=28 single=28
+ cooked | 08506 357 5.9 0.9 | box=340 bag=340 cup=28
granola | 08054 421 10.6 11.6 | bag=340 box=340 cup=96
muesli/alpen/dorset cereals/bircher | 08220 388 8.4 5.5 | bag=500 box=500 cup=83
popcorn kernels/popcorn/popping corn/pop corn/popcorn seeds/unpopped popcorn/popcorn kernals | 20014 365 9.4 4.7 | cup=190 box=225
flour/all purpose flour/white flour/cake flour/pastry flour/plain flour/self rising flour/self raising flour/wheat flour/pizza flour/wondra/sr flour/ap flour/unbleached flour/all purpose/self raising/self rising/maida/harina/farine/mehl/strong flour/patent flour/lily white/white lily/robin hood/five roses/bleached flour/enriched flour | 20081 364 10.3 1 | cup=125 #10 can=2041 bucket=11340
bread flour/strong white/strong white flour/high gluten flour/bakers flour/high grade flour | 20083 361 12 1.7 | cup=137 #10 can=2041 bucket=11340
wholemeal flour/whole wheat flour/spelt flour/rye flour/oat flour/atta/barley flour/buckwheat flour/graham flour/einkorn flour/kamut flour/ww flour/teff flour/whole grain flour/strong wholemeal/coarse wholemeal/stoneground wholemeal/plain wholemeal/chapati flour/wheatmeal | 20080 340 13.2 2.5 | cup=120 bucket=11340
rice flour/gluten free flour/sorghum flour/millet flour/gf flour/quinoa flour/amaranth flour/cassava flour/flour blend/flour mix/semolina flour/mochiko/ground rice/ragi flour/corn masa flour | 20061 366 6 1.4 | cup=158
almond flour/almond meal/ground almonds/hazelnut flour/nut flour/pecan meal/hazelnut meal/nut meal | 12061 579 21.1 49.9 | cup=100
coconut flour/chickpea flour/gram flour/soy flour/besan/garbanzo flour/bean flour/pea flour/falafel mix/legume flour | 16157 387 22.4 6.7 | cup=92
wheat gluten/vital wheat gluten/vital gluten | 48052 370 75.2 1.9 | cup=120
cornflour/cornstarch/arrowroot/potato starch/corn starch/tapioca starch/tapioca flour/xanthan gum/arrowroot powder/arrowroot flour/starch/guar gum/thickener | 20027 381 0.3 0.1 | box=454 cup=128
tapioca/tapioca pearls/sago/minute tapioca/sabudana | 20068 358 0.2 0 | box=227 cup=152
breadcrumbs/shake n bake/shake bake/bread crumbs/cracker crumbs/cracker meal/matzo meal/cornflake crumbs/breading/coating mix/fish fry/batter mix/tempura/tempura mix/fry mix | 18079 395 13.3 5.3 | cup=60 box=227 can=425 bag=200 canister=425
pancake mix/waffle mix/krusteaz/pancake flour/hotcake mix/kodiak/kodiak cakes/crepe mix/flapjack mix/pancake waffle mix/yorkshire pudding mix/krusteaz pancake/krusteaz buttermilk pancake/hungry jack/aunt jemima/pancake complete/complete pancake/pancake batter mix | 18289 368 9.8 3.1 | cup=125 box=900
baking mix/biscuit mix/bisquick/bread mix/roll mix/scone mix/tortilla mix/pizza crust mix/pizza dough mix/dumpling mix/bread machine mix/pizza mix/hush puppy mix/bannock mix/quick bread mix/sopapilla mix | 18010 428 8 15.4 | cup=120 box=450
cake mix/cupcake mix/gingerbread mix/cheesecake mix/sponge mix/dessert mix/coffee cake mix/funfetti/crumble mix/crisp mix/cobbler mix/devils food/duncan hines/super moist/yellow cake/white cake mix/spice cake mix/angel food mix/angel food cake mix/cake mixes | 18097 391 4.6 8.1 | cup=120 box=432 pack=432
brownie mix/cookie mix/brownies | 18152 434 4 14.9 | cup=120 box=500
muffin mix/cornbread mix/corn bread mix/corn muffin mix/jiffy/jiffy corn muffin/jiffy mix/jiffy cornbread | 18022 418 7 12.2 | cup=120 box=200 pack=200
soup mix/soup base/cup soup/bear creek/broth mix/soup broth mix/instant soup/noodle soup mix/lipton cup soup/cuppa soup/cupa soup/slim soup | 06128 377 15.4 6.5 | cup=100 pack=16 box=56
sugar/white sugar/white granulated/granulated sugar/raw sugar/cane sugar/turbinado/fructose/dextrose/sucanat/maple sugar/date sugar/rapadura/caster sugar/castor sugar/beet sugar/sugar cubes/evaporated cane juice/jaggery/palm sugar/piloncillo/cinnamon sugar/jam sugar/golden caster/azucar/zucker/suger/sugar crystals/panela sugar/bakers sugar/superfine sugar/preserving sugar/loaf sugar/lump sugar | 19335 387 0 0 | cup=200
brown sugar/coconut sugar/demerara/muscovado/brn sugar | 19334 380 0.1 0 | cup=220 box=454 #10 can=2005 bucket=14969
icing sugar/powdered sugar/confectioners sugar/powder sugar/confectionary sugar/icing mixture | 19336 389 0 0 | cup=120 box=454
wholewheat pasta/whole wheat pasta/whole wheat spaghetti/soba | 20124 352 13.9 2.9 | cup=91 box=375 pack=375 bag=375
chow mein noodles | 20113 475 8.1 15.4 | bag=142 can=85 cup=56
tortellini | 22901 307 13.5 7.2 | pack=250 cup=108
gnocchi/udon | 20134 108 1.8 0.2 | pack=200
potato flour | 11413 357 6.9 0.3 | cup=160
rice bran | 20060 316 13.3 20.9 | cup=118
carob/carob powder/carob flour | 16055 222 4.6 0.7 | cup=103
pie crust mix/pastry mix | 18332 518 6.9 31.4 | box=283 cup=120
onion soup mix/dip mix/dressing mix/ranch mix/lipton onion/lipton soup/ranch seasoning/ranch powder/ranch dip mix/onion mix/french onion soup mix/hidden valley mix/italian dressing mix | 06094 293 7.5 0.3 | pack=28 box=56 cup=120
sauce mix/alfredo mix/alfredo sauce mix/cheese sauce mix/casserole mix/white sauce mix/hollandaise mix | 06118 367 10.7 9.6 | pack=25 cup=100
gluten free pasta/gf pasta/rice pasta/corn pasta/quinoa pasta/lentil pasta/chickpea pasta/gluten free spaghetti/gf spaghetti/banza/legume pasta/bean pasta | 20091 357 7.5 2.1 | box=340 pack=340 bag=340 cup=105
shredded wheat/mini wheats/raisin bran/bran flakes/all bran/bran cereal/weetabix/grape nuts/wheat biscuits/weet bix/weetbix/vita brits/oatibix/fruit fibre/bran sticks | 08147 337 11.4 2 | box=460 cup=55 biscuit=19
kettle corn/caramel corn/popped popcorn | 19039 431 3.8 12.8 | bag=170 cup=25
potato pearls/potato granules | 11380 372 8.2 0.5 | cup=115
panko | 18079 395 13.3 5.3 | cup=60 box=227 can=227 bag=200
cup noodles/cup ramen/instant lunch | 06583 440 10.2 17.6 | pack=64 piece=64 cup=64
velveeta shells/shells cheese/deluxe macaroni cheese | 32004 334 12.7 10.7 | box=340
instant grits | 08092 343 7.3 2.1 | pack=28 cup=156
oatmeal | 08120 379 13.2 6.5 | box=340 canister=510 pack=34 cup=81 can=510 #10 can=1134 bucket=8392
+ cooked | 08121 71 2.5 1.5 | cup=234
easy mac/mac cheese cups/macaroni cheese cups | 32004 334 12.7 10.7 | piece=58 snack=58 pack=61
skinnypop/skinny pop/smartfood/cheese popcorn/white cheddar popcorn | 19035 583 7.3 43.5 | bag=125 cup=11
`;

export const LEGUMES = `
beans/legumes/pulses/bean mix/bean soup mix/soup beans/mixed beans/pink beans/anasazi beans/mayocoba beans/peruano beans/field beans/beans lentils/sprouting beans/bean blend/calico beans/bean medley/flageolet/appaloosa beans/october beans/three bean/soldier beans/anasazi/mayocoba/peruano/sugar beans/speckled beans/jacobs cattle/yellow eye beans/heirloom beans/rancho gordo/tepary beans/canary beans/brown beans/romano beans | 16042 347 21.4 1.2 | cup=193
+ canned | 16044 82 4.6 0.6 | can=425 cup=240
+ pickled | 11054 15 0.7 0.2 | jar=450 cup=240
pinto beans/pintos/pinto | 16042 347 21.4 1.2 | cup=193
+ canned | 16044 82 4.6 0.6 | can=425 cup=240
black beans/black turtle/turtle beans/frijoles/frijol negro/frijoles negros | 16014 341 21.6 1.4 | cup=194 bag=454 piece=0
+ canned | 16018 91 6 0.3 | can=425 cup=240
kidney beans/red beans/kidney/small red beans/small reds/red kidney/rajma/rajma chitra/light red kidney/dark red kidney/habichuelas | 16027 333 23.6 0.8 | cup=184 bag=454 piece=0
+ canned | 16029 84 5.2 0.6 | can=425 cup=256
white beans/great northern/navy beans/great northern beans/northern beans/cannellini/small white beans/haricot beans/navy/pea beans/white kidney beans/cannellini beans/cannelini/northern/alubia/gigante beans/corona beans/great northerns/haricots | 16049 333 23.4 0.8 | cup=202 bag=454 piece=0
+ canned | 16026 114 7.4 0.4 | can=425 cup=262
lima beans/butter beans/limas/lima/baby limas/butterbeans/butter peas/speckled butterbeans/fordhook | 16071 338 21.5 0.7 | cup=178 bag=454 piece=0
+ canned | 16073 79 4.9 0.2 | can=425 cup=241
+ frozen | 11039 132 7.6 0.4 | bag=340 cup=164
broad beans/fava beans/favas/fava | 16052 341 26.1 1.5 | cup=150
+ canned | 16054 71 5.5 0.2 | can=425 cup=256
+ frozen | 11088 72 5.6 0.6 | bag=454 cup=109
mung beans/sprouting seeds/mung dal/sprouting mix/sprout seeds/broccoli seeds/radish seeds/alfalfa seeds/alfalfa/clover seeds/sprouting peas/mung/moong/moong dal/moth beans/urad/black gram/green gram/urad gota/whole urad/mung bean/moong beans/horse gram/urid/black urid | 16080 347 23.9 1.1 | cup=207
+ canned | 16044 82 4.6 0.6 | can=400 cup=240
adzuki beans/azuki beans/adzuki/aduki/aduki beans | 16001 329 19.9 0.5 | cup=197
+ canned | 16044 82 4.6 0.6 | can=425 cup=240
soybeans/soy beans/soya beans | 16108 446 36.5 19.9 | cup=186
+ canned | 16018 91 6 0.3 | can=425 cup=240
chickpeas/garbanzos/garbanzo beans/chick peas/chana/ceci/kabuli chana/kala chana/chole/garbonzo beans/garbanzo/garbonzos | 16056 378 20.5 6 | cup=200 bag=454 piece=0
+ canned | 16360 88 4.9 1.9 | can=425 cup=240
lentils/masoor/puy/split lentils/lentil beans/lentels/lentles/daal/masoor dal/lentejas | 16069 352 24.6 1.1 | cup=192 bag=454
+ canned | 16044 82 4.6 0.6 | can=400 cup=240
split peas/yellow peas/whole peas/green split/yellow split/soup peas/pease/split pea/carlin peas | 16085 352 23.8 1.2 | cup=197 bag=454
+ canned | 06050 77 4.6 1.7 | can=520 cup=240
black eyed peas/blackeyed peas/black eye peas/blackeye peas/black eyed beans/cowpeas/field peas/crowder peas/purple hull peas/blackeye beans/black eyed/southern peas/cream peas/zipper peas/pink eye peas/blackeyes/lobia/pink eye/purple hulls/pink eye purple hulls/lady peas/crowders/acre peas/blackeyed | 16062 336 23.5 1.3 | cup=167 bag=454 piece=0
+ canned | 16064 77 4.7 0.6 | can=425 cup=240
+ frozen | 11195 139 9 0.7 | bag=454 cup=160
soya mince/tvp/textured vegetable protein/vegetable protein/soy curls/taco tvp/beef tvp/chicken tvp/bacon tvp/ham tvp/sausage tvp/meat substitute/meat extender/chicken substitute/beef substitute/soy protein/soy mince/soy chunks/soya chunks/textured soy/sloppy joe tvp/tvp mince/tvp chunks/tvp granules/bacon bits tvp | 16117 327 51.5 1.2 | cup=90
pigeon peas/toor dal/dal/dhal/urad dal/chana dal/gandules/toor/tuvar dal/arhar dal/gungo peas | 16101 343 21.7 1.5 | cup=205
+ canned | 16064 77 4.7 0.6 | can=425 cup=240
cranberry beans/borlotti beans/roman beans/borlotti | 16019 335 23 1.2 | cup=195
+ canned | 16044 82 4.6 0.6 | can=400 cup=240
+ fresh | 11195 139 9 0.7 | cup=160
soy nuts | 16111 449 43.3 21.6 | cup=93
bean flakes/instant beans | 16042 347 21.4 1.2 | cup=80
`;
