// `foodTable.ts` describes the format and credits the source.

export const CANNED_FOODS = `
baked beans/pork beans/bbq beans/heinz beans/bushs beans/grillin beans/barbecue beans/boston beans/maple beans/van camps/beans pork/beans tomato sauce/beans in tomato sauce/brown sugar beans/pork n beans/showboat/branston beans/watties beans/beans with pork/bushs | 16009 106 5.2 1.6 | can=415 cup=253
refried beans/refried black beans/refried pinto beans/refried/bean dip | 16103 90 5 2 | can=440 cup=238
+ dried | 16042 347 21.4 1.2 | cup=80
hominy | 20030 72 1.5 0.9 18 | can=360 cup=165
tomato paste/tomato concentrate/tom paste/double concentrate/tomatoe paste | 11546 82 4.3 0.5 | can=156 tube=130 cup=264
+ dried | 11548 302 12.9 0.4 | cup=100
sloppy joe sauce/manwich/pizza sauce | 06152 54 2.2 1.1 | can=425 jar=396 cup=252
passata/tomato sauce/strained tomatoes/pomi/tomatoe sauce/tom sauce | 11549 24 1.2 0.3 | can=425 jar=500 bottle=500 carton=500 cup=245
tuna/tuna fish/chunk light/tunafish/tuna chunks/tuna flakes/tuna creations/atun/yellowfin tuna/light tuna | 15121 86 19.4 1 20 | can=113 pouch=70 pack=74 cup=170 ounce=25
tuna in oil/tuna in olive oil/tuna in sunflower oil | 15119 198 29.1 8.2 20 | can=113 cup=146
sardines/herring/pilchards/sprats/brisling/sild/fish steaks/herring fillets/mackerel in oil/mackerel in tomato/mackerel in tomato sauce/sardinas/sardine fillets/king oscar/smoked oysters/sardines oil/sardines soybean oil/sardines olive oil | 15088 208 24.6 11.4 20 | can=88 cup=149
anchovies | 15002 210 28.9 9.7 20 | can=40 jar=40
mackerel | 15048 156 23.2 6.3 25 | can=110 cup=190
oysters/mussels | 15170 68 7.1 2.5 | can=100 cup=248
clams | 15160 142 24.2 1.6 62 | can=70 cup=160
crab/crab meat | 15141 83 17.9 0.7 25 | can=120 cup=135 ounce=24
luncheon meat/spam/treet/prem/klik/pork luncheon/chopped ham/chopped pork/luncheon loaf/camp pie/holiday luncheon/plumrose/spiced ham/ham loaf | 07908 315 13.4 26.6 | can=340
+ lowFat | 07909 196 15.2 13.9
meat | 13348 250 27.1 14.9 | can=340
+ dried | 19002 410 33.2 25.6 | cup=40
corned beef/corn beef/bully beef | 13348 250 27.1 14.9 | can=340
corned beef hash/hash/beef hash/roast beef hash | 22908 164 8.7 10.2 | can=400 cup=236
vienna sausages/viennas/vienna/salchichas/vienna sausage/vienas/vienna weenies | 07083 230 10.5 19.4 15 | can=130
potted meat/meat spread/deviled ham/pate/liver pate/chicken spread/ham spread/meat paste/fish paste/underwood/devilled ham/sandwich paste/liver spread/rillettes | 07031 216 8.7 15.5 | can=85
soup | 06019 48 2.4 1.6 | can=400 carton=500 cup=248
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
+ homemade | 06037 56 3.7 1.1 | cup=248
chicken soup/chicken noodle soup/noodle soup/chicken noodle/turkey soup/turkey noodle soup/chicken stars/chicken vegetable soup/gumbo/wonton soup | 06019 48 2.4 1.6 | can=298 cup=248
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
+ homemade | 06314 41 3.7 0.6
chunky soup/big soup/taco soup/tortilla soup/hamburger soup/wedding soup/hearty soup/campbells chunky/sirloin burger/chunky sirloin burger/chunky beef/chunky chicken/chunky chowder/chunky clam chowder/amys soup/baxters/italian wedding | 06070 66 4 1.1 | can=520 cup=245
tomato soup/tomato basil soup/tomato bisque/cream tomato/cream tomato soup/tomato rice soup | 06159 66 1.5 0.4 | can=330 cup=248
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
+ homemade | 06067 39 1.1 0.4 | cup=231
mushroom soup/golden mushroom/cream mushroom/cream celery/cream soup/cream mushroom soup/cream celery soup/celery soup/cream asparagus/cream asparagus soup/cream onion/creamed soup/condensed mushroom/cream mush/crm mushroom/cr mushroom/cream anything/cream whatever/cr celery | 06043 79 1.4 5.3 | can=298 cup=252
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
cream chicken/cream chicken soup/cr chicken/crm chicken/cr chix/cream chix/crm chix | 06016 90 2.4 5.8 | can=298 cup=252
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
chowder/clam chowder/corn chowder/bisque/fish chowder | 27042 79 2.6 3.9 | can=425 cup=254
chilli/chili/chilli beef/chili con carne/con carne/beef chili/chili with beans/chili no beans/chicken chili/white chicken chili/turkey chili/chile con carne/hormel chili/wolf chili/stagg/vegetarian chili/venison chili/hot dog chili/hot dog sauce/coney sauce/nalley/nalleys/dennisons/skyline/chilli con carne/chili carne/chili soup | 22904 107 5.8 3.5 | can=425 cup=242
+ dried | 16042 347 21.4 1.2 | cup=60
stew/beef stew/dinty moore/minced beef onion/irish stew/chicken stew/brunswick stew/venison stew/stewed steak/goulash/hotpot/braised steak/meat vegetables/steak vegetables/beef vegetables/steak onions/savoury mince/savory mince/mulligan stew/hunters stew/lamb stew/pork stew/meat stew/cassoulet/gulasch/posole stew/puritan/harvest stew/steak gravy | 22905 99 4.4 5.5 | can=425 cup=240
+ dried | 32009 354 12.3 1.8 | cup=45 pouch=110 bucket=0
ravioli/beef ravioli/mini ravioli | 22900 97 3.2 3.4 | can=425 cup=262
+ frozen | 22901 307 13.5 7.2 | bag=700 cup=108
+ fresh | 22901 307 13.5 7.2 | pack=255 cup=108
spaghetti meatballs/pasta meatballs/beefaroni/spaghettios with meatballs/spagettios with meatballs/spaghettios meatballs/spaghetti with meatballs/chef boyardee/boyardee/beef macaroni/macaroni beef | 22912 100 4.4 4.1 | can=425 cup=246
steak pie/steak kidney pie/fray bentos/pot pie/meat pies/chicken pie/chicken pot pie/turkey pot pie/beef pot pie/pork pies/tourtiere/four twenty | 22529 220 7.2 11.4 | can=425 piece=198
boston brown bread/brown bread boston | 18021 195 5.2 1.5 | can=454
spaghettios/spaghetti hoops/spaghetti os/spagettios/alphagetti/spaghetti rings/alphabetti/spagetti hoops | 22914 70 2.2 0.4 | can=425 cup=238
curry/chicken curry/tikka masala/korma/tasty bite/chana masala/dal makhani/madras lentils | 22905 99 4.4 5.5 | can=400 cup=196 pouch=285
broth/consomme/beef consomme/clam juice/chicken broth/beef broth/vegetable broth/dashi/chicken broth soup/vegetable stock/veggie stock/veggie broth/swanson/college inn/veg broth/veg stock/pho broth/mushroom broth/mushroom stock | 06194 6 0.6 0.2 | can=411 carton=907 box=907 cup=249
+ dried | 06076 170 17.3 4 | cup=150
coconut milk | 12118 197 2 21.3 | can=385 cup=226
+ lowFat | 01077 61 3.1 3.2 | cup=244
cream coconut/coco lopez | 12116 357 1.2 16.3 | can=425 cup=296
evaporated milk/evap milk/evap/carnation/pet milk/evaporated/evaporated skim/ideal milk/leche evaporada/condensed unsweetened | 01096 134 6.8 7.6 | can=354 cup=252
+ lowFat | 01097 78 7.5 0.2 | cup=256
+ fatFree | 01097 78 7.5 0.2 | cup=256
condensed milk/sweetened condensed/eagle brand/sweetened milk/sweet condensed/la lechera/lechera/milkmaid/leche condensada/sweetend condensed/condensed/condensated milk | 01095 321 7.9 8.7 | can=397 cup=306
fruit cocktail/fruit cups/fruit salad/tropical fruit/fruit mix/fruit medley/fruit coctail/two fruits/chunky mixed fruit/fruitcocktail/fruit bowls/mixed fruit cups | 09099 57 0.4 0.1 | can=425 cup=242 snack=113
+ dried | 09009 346 1.3 0.6 | cup=60
+ inJuice | 09097 46 0.5 0 | can=425 cup=237 snack=113
+ inHeavySyrup | 09100 73 0.4 0.1 | can=432 cup=248
apple sauce/pearsauce/fruit sauce/applesauce/apple puree/stewed apples/gogo squeez/gravenstein sauce/apple mus/apfelmus/appelsauce | 09019 42 0.2 0.1 | jar=650 can=425 pouch=90 cup=244 snack=110
+ sweetened | 09020 68 0.2 0.2 | cup=246
rhubarb sauce/stewed rhubarb | 09310 116 0.4 0.1 | cup=240
baby food | 03117 37 0 0 | jar=113 pouch=99
pie filling/apple pie filling/cherry pie filling/fruit filling/fried apples/compote/fruit topping | 19312 100 0.1 0.1 | can=595 cup=255
pumpkin pie mix/pumpkin pie filling | 11426 104 1.1 0.1 | can=850 cup=270
mincemeat | 18322 289 2.6 10.8 | jar=411
cranberry sauce/cranberry jelly/jellied cranberry/cranberry relish/whole berry sauce | 09081 159 0.9 0.1 | can=397 cup=277
olives | 09193 115 0.8 10.7 40 | jar=150 can=170 cup=135 ounce=28
pickles/dill pickles/dills/gherkins/cornichons/kosher dills/pickle spears/pickle chips/pickle slices/dill spears/claussen/claussen spears/sour pickles/half sours/hamburger dills/mt olive/dill chips/hamburger slices/hamburger chips | 11937 12 0.5 0.3 | jar=450 cup=155
sweet pickles/bread butter pickles/sweet gherkins/bread butter/zucchini pickles/watermelon pickles/lime pickles/mustard pickles/sweet cucumber pickles/sweet dill pickles/cinnamon pickles/cinnamon cucumber pickles/icicle pickles/million dollar pickles/curried pickles/squash pickles/bread butter chips/sweet chunk pickles/day pickles/virginia chunk/sweet garlic pickles/sweet garlic dill pickles/red hot pickles/christmas pickles/sweet pickle chips/watermelon rind/watermelon rind pickles/cowboy candy/candied jalapenos/day sweets/zuchini pickles/cucumber rings/cinnamon rings/banana pickles/sweet chunks | 11940 91 0.6 0.4 | jar=360 cup=153
sauerkraut/kraut/sour kraut/curtido | 11439 19 0.9 0.1 | jar=450 can=411 cup=200
water chestnuts/waterchestnuts | 11590 50 0.9 0.1 | can=227 cup=140
bamboo shoots | 11028 19 1.7 0.4 38 | can=140 cup=131
tofu/bean curd | 16427 76 8.1 4.8 | pack=350 cup=248 block=400
crushed tomatoes | 11693 32 1.6 0.3 | can=411 cup=242
tomato puree/tom puree/pureed tomatoes | 11547 38 1.6 0.2 | can=305 cup=250
stewed tomatoes/italian tomatoes/okra tomatoes/tomatoes okra/tomatoes zucchini | 11533 26 0.9 0.2 | can=411 cup=255
bean soup/bean bacon soup/bean bacon/ham bean soup/ham beans/legume soup/bean ham soup | 06004 129 5.9 4.4 | can=319 cup=260
+ dried | 16042 347 21.4 1.2 | cup=193 bag=454
+ homemade | 06050 77 4.6 1.7 | cup=240
lentil soup/minestrone/scotch broth/beef barley soup/barley soup/minestrone soup/black bean soup/vegetable barley/lentil ham soup/progresso lentil | 06037 56 3.7 1.1 | can=480 cup=248
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
cheese soup/cheddar soup/broccoli soup/potato soup/cream potato/cream broccoli/cheddar cheese soup/broccoli cheese soup/broccoli cheddar soup/cream potato soup/leek soup/nacho cheese soup | 06053 74 1.5 1.9 | can=298 cup=250
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
+ homemade | 06208 65 1.2 4.5 | cup=245
beef soup/beef noodle soup/chicken rice soup/vegetable beef soup/condensed soup/oxtail soup/beef vegetable soup/vegetable beef/mulligatawny/meat soup | 06023 68 1.8 1.6 | can=298 cup=250
+ dried | 06128 377 15.4 6.5 | cup=100 pack=28
+ homemade | 06742 44 6.2 0.7
beans franks/beanee weenee/beans wieners/beans sausages/beanie weenies/beenie weenies/beans with sausages | 16008 142 6.8 6.6 | can=220 cup=259
tamales/chicken dumplings/chicken ala king/chicken la king/chow mein | 22905 99 4.4 5.5 | can=425 cup=240
+ dried | 32009 354 12.3 1.8 | cup=45 pouch=110 bucket=0
succotash/bean salad | 11499 63 2.6 0.5 | can=425 cup=255
pimentos/roasted peppers/roasted red peppers/piquillo/piquillo peppers/pimientos/peppadew | 11943 23 1.1 0.3 | jar=113 cup=192
hearts palm/palm hearts | 11961 28 2.5 0.6 45 | can=220 cup=146
maraschino cherries | 09328 165 0.2 0.2 | jar=150 cup=160
tempeh | 16114 192 20.3 10.8 | pack=227 cup=166
chili beans/chilli beans/chili hot beans/chili starter | 16029 84 5.2 0.6 | can=440 cup=256
+ dried | 16027 333 23.6 0.8 | cup=184
mushy peas/pease pudding/batchelors peas/bigga peas | 16044 82 4.6 0.6 | can=300 cup=240
french onion soup/french onion/onion soup | 06045 46 3.1 1.4 | can=298 cup=246
+ dried | 06094 293 7.5 0.3 | pack=28 box=56 cup=120
+ homemade | 06067 39 1.1 0.4 | cup=240
grape leaves/dolmas/dolmades | 11975 69 4.3 2 | jar=227 can=280
baby corn | 11028 19 1.7 0.4 42 | can=240 cup=131
rotel/ro tel/tomatoes chilies/tomatoes green chilies/tomatoes with green chilies/tomatoes with chilies | 11537 15 0.7 0.1 | can=283 cup=241
chicken stock/turkey stock/bone broth/turkey broth/rooster stock/hen stock/duck stock/poultry stock/turkey bone broth/chicken bone broth/meat stock/pork stock/goose stock/rabbit stock | 06194 6 0.6 0.2 | can=411 carton=907 box=907 cup=249
+ homemade | 06172 36 2.5 1.2 | cup=240
+ dried | 06076 170 17.3 4 | cup=150
beef stock/fish stock/beef bone broth/stock/crab stock/shrimp stock/venison stock/lamb stock/moose stock/ham stock | 06008 7 1.1 0.2 | can=411 carton=907 box=907 cup=240
+ homemade | 06170 13 2 0.1 | cup=240
+ dried | 06076 170 17.3 4 | cup=150
kimchi | 11118 15 1.1 0.5 | jar=400 cup=150
albacore/albacore tuna/white tuna/solid white | 15126 128 23.6 3 20 | can=113 pouch=74 cup=170
ranch beans/ranch style beans/charro beans/cowboy beans/borracho beans | 16044 82 4.6 0.6 | can=425 cup=240
kippers/kipper snacks/kippered herring/smoked herring/kippered snacks | 15042 217 24.6 12.4 | can=92
liverwurst/liver sausage/braunschweiger/pate campagne/terrine | 07041 326 14.1 28.5 | can=125 pack=227
vegetable soup/veggie soup/squash soup/pumpkin soup/carrot soup/butternut soup/cabbage soup/borscht/gazpacho/miso soup/vegetarian soup/egg drop soup/hot sour soup/broth soup | 06067 39 1.1 0.4 | can=400 carton=500 cup=231
+ dried | 06128 377 15.4 6.5 | cup=100 pack=20
progresso/progresso soup/progresso chicken noodle/progresso chicken/healthy choice soup | 06018 41 3.1 1.2 | can=525 cup=243
pea soup/split pea soup/pea ham soup/habitant/habitant pea soup/yellow pea soup/split pea ham soup/split pea ham | 06050 77 4.6 1.7 | can=520 cup=240
+ dried | 16085 352 23.8 1.2 | cup=197 bag=454
coconut cream | 12115 330 3.6 34.7 | can=400 cup=240
blueberry pie filling/blueberry filling/saskatoon pie filling/berry pie filling | 44158 181 0.4 0.2 | can=595 cup=262
green olives/stuffed olives/manzanilla/castelvetrano/spanish olives/kalamata olives/kalamatas/castelvetrano olives | 09195 145 1 15.3 40 | jar=150 can=170 cup=135 ounce=28
smoked tofu/baked tofu/cauldron tofu | 16426 144 17.3 8.7 | pack=350 block=400 cup=252
harvard beets/spiced beets/sweet sour beets | 11605 73 0.8 0.1 | can=425 jar=454 cup=246
tomatoes in oil/marinated tomatoes | 11956 213 5.1 14.1 35 | jar=170 cup=110
+ dried | 11956 213 5.1 14.1 35 | jar=170 cup=110
giardiniera/escabeche | 31034 22 0.8 0.4 | jar=300 cup=136
marrowfats/marrowfat peas/processed peas | 11306 58 3 0.5 | can=300 cup=248
+ dried | 16085 352 23.8 1.2 | cup=197
corn relish/hot dog relish | 11944 91 1.5 0.5 | jar=280 cup=244
silken tofu/mori nu/morinu/soft tofu | 16162 62 6.9 2.7 | pack=349 box=349 block=349
`;
