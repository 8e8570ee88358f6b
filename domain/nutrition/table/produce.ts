// `foodTable.ts` describes the format and credits the source.

export const FRUIT = `
fruit/mixed fruit/fruit galaxy | 09003 52 0.3 0.2 10 | cup=125
apples/apple slices/crabapples/crab apples/apple rings/pie apples/sauce apples/juice apples/cider apples/bramleys/bramley/gravenstein/jonathan apples/jonagold/winesap/northern spy/macoun/pippins/cortlands/idared/russet apples/manzanas/windfalls/transparents/spartans/apple snitz/schnitz | 09003 52 0.3 0.2 10 | piece=170 cup=125 bushel=17000
+ dried | 09011 243 0.9 0.3 | cup=86
+ dehydrated | 09009 346 1.3 0.6 | cup=40
bananas/banana slices | 09040 89 1.1 0.3 36 | piece=118 cup=225
+ dried | 09041 346 3.9 1.8 | cup=60
+ freezeDried | 09041 346 3.9 1.8 | cup=38
oranges/navels/blood oranges/tangelos/juice oranges | 09200 47 0.9 0.1 27 | piece=131 cup=180
mandarins/mandarin oranges/clementines/tangerines/satsumas/cuties/mandarin segments/mandarines/naartjies/manderin oranges/madarin oranges | 09218 53 0.8 0.3 26 | piece=74 cup=195
+ canned | 09220 61 0.5 0.1 | can=312 cup=249
+ inJuice | 09219 37 0.6 0 | can=312 cup=249
lemons | 09150 29 1.1 0.3 47 | piece=58 cup=212
limes | 09159 30 0.7 0.2 16 | piece=67
grapefruit/pomelo/pummelo/pamplemousse | 09111 32 0.6 0.1 50 | piece=246 cup=230
+ canned | 09120 37 0.7 0.1 | can=425 cup=249
grapes/muscadines/muscadine hulls/scuppernongs/concord grapes | 09132 69 0.7 0.2 4 | cup=130
berries/gooseberries/mulberries/berry mix/berry blend/lingonberries/smoothie mix/triple berry/mixed berries/summer fruits/goosegogs/partridgeberries/cloudberries/bakeapples/haskap/honeyberries/salmonberries/thimbleberries/jostaberries/forest fruits/wineberries/barberries/rosehips/rose hips/sea buckthorn/autumn olives | 09042 43 1.4 0.5 4 | bag=340 cup=144
strawberries/strawberrys/strawbs/fresas | 09316 32 0.7 0.3 6 | pack=400 cup=152
+ frozen | 09318 35 0.4 0.1 | bag=454 cup=149
+ sweetened | 09320 96 0.5 0.1 | cup=255
blueberries/huckleberries/saskatoons/bilberries/serviceberries/juneberries/blaeberries | 09050 57 0.7 0.3 5 | pack=170 cup=148
+ dried | 09163 317 2.5 2.5 | bag=100 cup=160
+ frozen | 09054 51 0.4 0.6 | bag=340 cup=155
raspberries/black raspberries/black caps | 09302 52 1.2 0.7 4 | pack=150 cup=123
cranberries | 09078 46 0.5 0.1 2 | bag=340 cup=110
+ dried | 09079 308 0.2 1.1 | bag=170 cup=160
cherries/bing cherries/rainiers/lamberts/sweet cherries | 09070 63 1.1 0.2 8 | cup=138
+ dried | 09044 333 1.2 0.7 | bag=140 cup=160
+ canned | 09073 67 0.6 0.1 8 | can=425 cup=252
+ frozen | 09070 63 1.1 0.2 | bag=340 cup=154
pears/asian pears/bartletts/seckel/comice/kieffer/nashi | 09252 57 0.4 0.1 10 | piece=172 cup=140 bushel=20400
+ canned | 09256 57 0.2 0 | can=425 cup=248
+ inJuice | 09254 50 0.3 0.1 | can=425 cup=248
+ dried | 09259 262 1.9 0.6 | bag=170 cup=160
peaches/nectarines/elbertas/red havens/redhaven/freestones/clingstones/cling peaches/duraznos | 09236 39 0.9 0.2 4 | piece=150 cup=154 bushel=20900
+ canned | 09240 54 0.5 0 | can=425 cup=250
+ inJuice | 09238 44 0.6 0 | can=425 cup=250
apricots | 09021 48 1.4 0.4 7 | piece=35 cup=155
+ canned | 09026 63 0.5 0.1 | can=425 cup=253
+ inJuice | 09024 48 0.6 0 | can=425 cup=244
+ dried | 09032 241 3.4 0.5 | bag=170 cup=130
plums/damsons/pluots/greengages | 09279 46 0.7 0.3 6 | piece=66 cup=165
+ canned | 09283 63 0.4 0.1 5 | can=425 cup=252
+ dried | 09291 240 2.2 0.4 13 | bag=250 cup=174
figs | 09089 74 0.8 0.3 1 | piece=50
+ dried | 09094 249 3.3 0.9 4 | bag=200 cup=149
kiwi | 09148 61 1.1 0.5 24 | piece=69 cup=180
melon/cantaloupe/honeydew/rockmelon/casaba/melon balls/muskmelon | 09181 34 0.8 0.2 49 | piece=660 cup=177
pineapple/pineapple tidbits/pineapple rings | 09266 50 0.5 0.1 49 | piece=905 cup=165
+ canned | 09268 60 0.4 0.1 | can=540 cup=249
+ dried | 09079 308 0.2 1.1 | bag=170 cup=60
+ inJuice | 09268 60 0.4 0.1 | can=540 cup=249
mangoes | 09176 60 0.8 0.4 29 | piece=207 cup=165
+ dried | 09079 308 0.2 1.1 | bag=170 cup=160
avocados | 09037 160 2 14.7 26 | piece=160 cup=150
rhubarb | 09307 21 0.9 0.2 25 | cup=122
+ sweetened | 09310 116 0.4 0.1 | cup=240
papaya/pawpaw/paw paw | 09226 43 0.5 0.3 38 | piece=157 cup=145
guava/feijoa/loquats | 09139 68 2.5 0.9 22 | cup=165
plantains | 09277 122 1.3 0.4 35 | piece=179 cup=148
watermelon | 09326 30 0.6 0.1 48 | cup=154
pomegranate/pomegranate seeds/anar/pomegranate arils | 09286 83 1.7 1.2 44 | piece=282 cup=174
persimmons | 09263 70 0.6 0.2 16 | piece=168
quince | 09296 57 0.4 0.1 39 | piece=92
lychees/longans/rambutan | 09164 66 0.8 0.4 40 | cup=190
+ canned | 09301 82 0.7 0.2 | can=565 cup=150
passion fruit/passionfruit | 09231 97 2.2 0.7 48 | piece=18 cup=236
kumquats | 09149 71 1.9 0.9 7 | piece=19
blackberries/marionberries/boysenberries/loganberries/dewberries/brambles/tayberries/olallieberries | 09042 43 1.4 0.5 4 | pack=170 cup=144
+ frozen | 09048 64 1.2 0.4 | bag=340 cup=151
sour cherries/tart cherries/pie cherries/montmorency/morello/morellos/nanking cherries/evans cherries | 09063 50 1 0.3 10 | cup=155
+ canned | 09064 36 0.8 0.1 | can=411 cup=244
+ dried | 09044 333 1.2 0.7 | bag=140 cup=160
elderberries/chokecherries/aronia | 09088 73 0.7 0.5 | cup=145
black currants/blackcurrants/red currants/redcurrants | 09083 63 1.4 0.4 2 | cup=112
breadfruit | 09059 103 1.1 0.2 22 | cup=220
dragon fruit/star fruit/starfruit/prickly pear/tamarillo | 09060 31 1 0.3 3 | piece=91 cup=132
chikoo/sapodilla/soursop/cherimoya/custard apple | 09313 83 0.4 1.1 20 | cup=241
`;

export const VEGETABLES = `
mixed vegetables/vegetables/vegetable blend/veggies/vegetable mix/soup vegetables/mixed veg/mixed veggies/veg all/vegall/veg/veges/vegies | 11583 72 3.3 0.5 | bag=340
+ canned | 11579 36 1.4 0.2 | can=425 cup=245
stew blend/vegetable stew blend | 11583 72 3.3 0.5
+ dried | 11683 341 8.1 1.5 | cup=60
peas/sweet peas/green peas/english peas/garden peas/petite peas/shelled peas/matar/hull peas/shell peas/shelling peas | 11312 77 5.2 0.4 | bag=340 cup=134
+ canned | 11306 58 3 0.5 | can=425 cup=248
+ dried | 16085 352 23.8 1.2 | cup=197
+ dehydrated | 16085 352 23.8 1.2 | cup=80
+ freezeDried | 16085 352 23.8 1.2 | cup=36
sweetcorn/corn/corn kernels/yellow corn/kernel corn/mexicorn/sweet corn/white corn/niblets/shoepeg corn/mielies/green mielies/peaches cream corn/silver queen/elote/cut corn/mealies/golden corn/corn kernals | 11178 88 3 0.8 | piece=90 bag=340 cup=150 ear=90 cob=90
+ canned | 11170 61 1.9 0.8 | can=425 cup=256
+ dried | 20014 365 9.4 4.7 | cup=80
+ freezeDried | 20014 365 9.4 4.7 | cup=36
+ fresh | 11167 86 3.3 1.4 64 | piece=90 ear=90 cup=145
+ homemade | 11178 88 3 0.8 | cup=150
snap peas/snow peas/sugar snap peas/mangetout/pea pods/sugar snaps/sugar peas/edible pod peas | 11300 42 2.8 0.2 6 | bag=227 cup=98
+ frozen | 11302 42 2.8 0.3 | bag=340 cup=144
edamame/green soybeans | 11211 109 11.2 4.7 | bag=340 cup=118
potatoes/russets/new potatoes/yukon gold/red potatoes/fingerlings/taters/aloo/kennebec/kennebecs/spuds/roosters potatoes/rooster potatoes/kerrs pinks/yukons/norlands/pontiac/katahdin/sebago/agria/tatties/papas/potatos/potatoe/irish potatoes/maincrop | 11352 77 2 0.1 25 | piece=185 cup=150 bushel=20400
+ canned | 11374 44 1.2 0.1 | can=425 cup=250
+ dried | 11378 354 8.3 0.4 | cup=55 #10 can=800
potato slices/potato shreds | 11352 77 2 0.1 | cup=150
+ dried | 11378 354 8.3 0.4 | cup=55
sweet potatoes/candied yams/yams/kumara/beauregard/camote/batata/sweet taters | 11507 86 1.6 0.1 28 | piece=130 cup=133 bushel=16300
+ canned | 11645 89 1 0.2 | can=425 cup=228
onions/red onions/pearl onions/walla wallas/vidalias/copra onions/pyaz/cebollas/cipollini/storage onions/candy onions/onion bits | 11282 40 1.1 0.1 10 | piece=110 cup=135
+ canned | 11285 19 0.8 0.1 | cup=224
+ dried | 11284 349 8.9 0.5 | cup=75
+ pickled | 11285 19 0.8 0.1 | can=411 jar=400 cup=224
spring onions | 11291 32 1.8 0.2 4 | pack=100 bunch=100 piece=15 cup=100
leeks | 11246 61 1.5 0.3 56 | piece=89 cup=89
garlic/garlic bulbs/garlic heads | 11215 149 6.4 0.5 13 | piece=38 cup=136 jar=120 clove=3 head=38 bulb=38
+ dried | 02020 331 16.6 0.7 | cup=155
+ pickled | 11215 149 6.4 0.5 | jar=200 cup=136
ginger | 11216 80 1.8 0.8 7 | piece=30 cup=96
carrots/gajar/zanahorias/nantes/chantenay | 11124 41 0.9 0.2 11 | piece=61 bag=454 cup=128 bunch=450
+ canned | 11126 23 0.6 0.1 | can=411 cup=246
+ dried | 11683 341 8.1 1.5 | cup=74
+ pickled | 11126 23 0.6 0.1 | jar=450 cup=246
tomatoes/peeled tomatoes/whole tomatoes/diced tomatoes/chopped tomatoes/green tomatoes/petite diced/fire roasted tomatoes/sauce tomatoes/maters/tamatar/tomatos/tomatoe/sungolds/brandywine/brandywines/heirlooms/amish paste/san marzanos/cherokee purple/green toms/jitomate/juliets/juliet | 11529 18 0.9 0.2 9 | piece=123 cup=170 bushel=21900
+ canned | 11531 16 0.8 0.2 | can=400 cup=240
+ dried | 11955 258 14.1 3 | cup=54 bag=85
+ pickled | 11937 12 0.5 0.3 | jar=450 cup=155
cucumber | 11205 15 0.7 0.1 3 | piece=280 cup=104
+ pickled | 11937 12 0.5 0.3 | jar=450 cup=155
+ canned | 11937 12 0.5 0.3 | jar=450 cup=155
bell peppers/peppers/green peppers/sweet peppers/green capsicum/shimla mirch/cubanelle/sweet green peppers/pepper blend/pepper strips/pepper medley | 11333 20 0.9 0.2 18 | piece=119 cup=149
+ canned | 11335 18 0.8 0.3 | cup=140 can=340 jar=340
+ pickled | 11335 18 0.8 0.3 | jar=340 cup=140
+ freezeDried | 11931 314 17.9 3 | cup=11
serrano/serrano peppers | 11977 32 1.7 0.4 3 | piece=6 cup=105
chillies/chilies/chiles/green chilies/green chiles/chili peppers/chilli peppers/hot peppers/chipotle/habanero/anaheim/banana peppers/pepperoncini/hatch chiles/chipotles adobo/chile peppers/cayenne peppers/pepper rings/chili pepper/red chillies/red chilies/green chillies/hot chilies/thai chilies/scotch bonnet/shishito/shishito peppers/banana pepper/hot pepper/wax peppers/hungarian wax/fresno/fresnos/birds eye chillies/ghost peppers/guajillo/pasilla/arbol/chile arbol/new mexico chiles/mirchi | 11979 29 0.9 0.4 8 | pack=60 piece=14 cup=90
+ canned | 11980 21 0.7 0.3 | can=113 cup=139 jar=200
+ pickled | 11632 27 0.9 0.9 | can=200 jar=200 cup=120
+ dried | 11962 324 10.6 5.8 | cup=37
lettuce/iceberg | 11252 14 0.9 0.1 5 | piece=500 head=500 cup=72
salad leaves/salad mix/spring mix/salad greens/mixed greens/watercress/salad/endive/radicchio/escarole/microgreens/mixed salad/cress/mesclun/chicory/purslane | 11253 15 1.4 0.1 | bag=140 cup=36
spinach/palak | 11457 23 2.9 0.4 28 | bag=200 cup=30
+ canned | 11459 19 2.1 0.4 | can=383 cup=234
+ frozen | 11463 29 3.6 0.6 | box=284 bag=340 pack=284 cup=156
kale/greens/cavolo nero/lacinato/nettles/lambs quarters/dandelion greens/callaloo/methi/mizuna/tatsoi/sorrel/spring greens/amaranth leaves | 11233 49 4.3 0.9 28 | bunch=150 cup=16
+ canned | 11148 20 1.9 0.1 | cup=175
+ frozen | 11235 28 2.7 0.5 | bag=340 cup=130
cabbage/coleslaw mix/slaw mix | 11109 25 1.3 0.1 20 | piece=800 head=800 cup=89
+ canned | 11110 23 1.3 0.1 | cup=150
broccoli/broccolini/broccoli rabe/broccoli raab/rapini/gai lan/chinese broccoli | 11090 34 2.8 0.4 39 | piece=300 head=300 bag=340 cup=91 bunch=600
+ frozen | 11092 26 2.8 0.3 | bag=340 cup=140
cauliflower/cauli/gobhi/gobi/romanesco | 11135 25 1.9 0.3 61 | piece=580 head=580 cup=107 bag=340
+ pickled | 11136 23 1.8 0.5 | jar=300 cup=124
brussels sprouts/sprouts | 11098 43 3.4 0.3 10 | bag=340 cup=88
green beans/cut beans/wax beans/string beans/snap beans/french beans/french style beans/french cut beans/runner beans/pole beans/italian beans/yellow wax beans/greenbeans/blue lake/blue lake beans/rattlesnake beans/half runners/half runner beans/kentucky wonder/greasy beans/dragon tongue/purple beans/yard long beans/long beans/flat beans/grn beans/gr beans/provider beans/filet beans/yellow beans/shelly beans/shellie beans | 11052 31 1.8 0.2 12 | bag=340 cup=100
+ canned | 11054 15 0.7 0.2 | can=411 cup=240
+ frozen | 11060 39 1.8 0.2 | bag=340 cup=121
+ pickled | 11054 15 0.7 0.2 | jar=450 cup=240
asparagus/samphire | 11011 20 2.2 0.1 47 | bunch=240 cup=134 piece=16 spear=16
+ canned | 11013 15 1.8 0.2 | can=411 cup=244
+ pickled | 11013 15 1.8 0.2 | jar=400 cup=244
artichokes/artichoke hearts | 11007 47 3.3 0.1 60 | piece=128 cup=168
+ canned | 11008 53 2.9 0.3 40 | can=240 jar=120 cup=168
courgettes/zucchini/summer squash/yellow squash/crookneck squash/zucchini noodles/marrow/patty pan/chayote/zukes/bitter gourd/bitter melon/karela/christophenes/choko/tromboncino/pattypan/scallop squash/zuchini/zuchinni/zucchinni/tinda/ridge gourd/lauki/dudhi/zoodles/gourd/crookneck | 11477 17 1.2 0.3 5 | piece=196 cup=124
+ cooked | 11478 15 1.1 0.4 | cup=180
aubergine/brinjal | 11209 25 1 0.2 19 | piece=380 cup=82
+ cooked | 11210 35 0.8 0.2 | cup=99
+ frozen | 11210 35 0.8 0.2 | cup=99
butternut squash/squash/butternut/squash puree/kent pumpkin/butternut pumpkin/queensland blue/waltham/honeynut/neck pumpkin/long neck squash/calabaza | 11485 45 1 0.1 16 | piece=750 cup=140
+ canned | 11644 37 0.9 0.3 | can=425 cup=205
+ cooked | 11644 37 0.9 0.3 | cup=220
+ frozen | 11485 45 1 0.1 | cup=165 bag=340
pumpkin/pie pumpkin/sugar pumpkin/pure pumpkin | 11422 26 1 0.1 30 | cup=116
+ canned | 11424 34 1.1 0.3 | can=425 cup=245
+ frozen | 11423 20 0.7 0.1 | cup=245
+ cooked | 11423 20 0.7 0.1 | cup=245
+ homemade | 11423 20 0.7 0.1 | cup=245
beets/beetroot/beet root | 11080 43 1.6 0.2 33 | piece=82 cup=136
+ canned | 11082 30 0.7 0.1 | can=425 cup=246
+ pickled | 11609 65 0.8 0.1 | can=425 jar=454 cup=227
turnips | 11564 28 0.9 0.1 19 | cup=130 piece=122
parsnips/salsify/burdock/lotus root | 11298 75 1.2 0.3 15 | piece=100 cup=133
celery/celery ribs/celery stalks/celery hearts | 11143 16 0.7 0.2 11 | pack=400 bunch=400 piece=40 cup=101 stalk=40 head=400
mushrooms/shiitake/porcini/morels/chanterelles/champignons/wood ear/cloud ear | 11260 22 3.1 0.3 3 | pack=227 cup=70 piece=18
+ canned | 11264 25 1.9 0.3 42 | can=113 cup=156 ounce=28
+ dried | 11268 296 9.6 1 | cup=30
+ cooked | 11263 26 3.6 0.3 | cup=108
okra/bhindi | 11278 33 1.9 0.2 14 | bag=340 cup=100
+ canned | 11054 15 0.7 0.2 | can=411 cup=240
+ pickled | 11937 12 0.5 0.3 | jar=300 cup=155
collards/collard greens/turnip greens/mustard greens | 11161 32 3 0.6 43 | bunch=200 cup=36
+ canned | 11570 14 1.4 0.3 | can=397 cup=234
+ frozen | 11163 33 2.7 0.4 | bag=340 cup=170
tomatillos | 11954 32 1 1 | piece=34 cup=132
kohlrabi | 11241 27 1.7 0.1 54 | cup=135
cassava/yuca/taro/yucca/dasheen/eddoes/malanga/cocoyam/manioc | 11134 160 1.4 0.3 16 | cup=206
bean sprouts/beansprouts | 11626 12 1.4 0.1 | can=227 cup=125
jackfruit | 09420 92 0.4 0.1 | can=280 cup=178
stir fry vegetables/stir fry mix/stir fry blend/stir fry/california blend/normandy blend/winter blend/broccoli cauliflower/mirepoix/peppers onions/fajita vegetables/ratatouille | 11094 29 3.1 0.3 | bag=340 cup=130
+ canned | 11579 36 1.4 0.2 | can=400 cup=245
peas carrots | 11322 53 3.4 0.5 | bag=340 cup=140
+ canned | 11318 38 2.2 0.3 | can=425 cup=255
corn cob/corn ears/corn cobs | 11167 86 3.3 1.4 64 | piece=100 ear=100 cup=165
+ frozen | 11180 98 3.3 0.8 45 | piece=110 ear=110 cup=165
creamed corn/cream corn/cream style corn | 11174 72 1.7 0.4 | can=418 cup=256
+ canned | 11174 72 1.7 0.4 | can=418 cup=256
shallots | 11677 72 2.5 0.1 12 | piece=30 cup=160
+ dried | 11640 348 12.3 0.5 | cup=40
cherry tomatoes/grape tomatoes | 11529 18 0.9 0.2 | piece=17 pack=283 cup=149
+ canned | 11531 16 0.8 0.2 | can=400 cup=240
+ dried | 11955 258 14.1 3 | bag=85 cup=54
swiss chard/chard/silverbeet/beet greens | 11147 19 1.8 0.2 8 | bunch=300 cup=36
+ canned | 11148 20 1.9 0.1 | cup=175
+ frozen | 11148 20 1.9 0.1 | cup=175
red cabbage | 11112 31 1.4 0.2 20 | piece=800 head=800 cup=89
+ canned | 11113 29 1.5 0.1 | jar=454 cup=150
bok choy/pak choi/napa cabbage/chinese cabbage/napa/wombok | 11116 13 1.5 0.2 12 | piece=840 head=840 cup=70
spaghetti squash/spagetti squash | 11492 31 0.6 0.6 29 | piece=900 cup=101
+ cooked | 11493 27 0.7 0.3 | cup=155
pumpkin puree | 11424 34 1.1 0.3 | can=425 cup=245
+ canned | 11424 34 1.1 0.3 | can=425 cup=245
+ frozen | 11423 20 0.7 0.1 | cup=245
+ homemade | 11423 20 0.7 0.1 | cup=245
swede/rutabaga | 11435 37 1.1 0.2 15 | piece=386 cup=140
radishes | 11429 16 0.7 0.1 10 | piece=5 bunch=150 cup=116
+ pickled | 11429 16 0.7 0.1 | cup=116
jicama | 11603 38 0.7 0.1 8 | piece=659 cup=120
jerusalem artichokes/sunchokes | 11226 73 2 0 31 | cup=150
alfalfa sprouts/vegetable sprouts | 11001 23 4 0.7 | pack=113 cup=33
red peppers/red bell peppers/yellow peppers/orange peppers/colored peppers/mixed peppers/mini peppers/red pepper/red bell pepper/yellow pepper/yellow bell pepper/orange pepper/orange bell pepper/jimmy nardellos/capsicum/capsicums/carmen peppers/pimento peppers/corno toro/red bells | 11821 31 1 0.3 18 | piece=119 cup=149
+ canned | 11916 18 0.8 0.3 | can=340 jar=340 cup=140
+ pickled | 11916 18 0.8 0.3 | jar=340 cup=140
+ freezeDried | 11931 314 17.9 3 | cup=11
garlic cloves/cloves garlic | 11215 149 6.4 0.5 13 | piece=3 clove=3 jar=120 cup=136
acorn squash/gem squash/sweet dumpling/carnival squash/acorn | 11482 40 0.8 0.1 24 | piece=431 cup=140
+ canned | 11644 37 0.9 0.3 | cup=205
celeriac/celery root | 11141 42 1.5 0.3 14 | piece=400 cup=156
cauliflower rice/riced cauliflower | 11137 24 2 0.3 | bag=340 cup=107
romaine/romaine lettuce/cos lettuce | 11251 17 1.2 0.3 6 | piece=570 head=570 cup=47
romaine hearts | 11251 17 1.2 0.3 | piece=200 head=200 cup=47
daikon/winter radishes/mooli | 11430 18 0.6 0.1 21 | piece=338 cup=116
fennel | 11957 31 1.2 0.2 28 | piece=234 cup=87 bulb=234
jalapenos/jalapeno peppers/jalapeno slices/jalapeno pepper | 11979 29 0.9 0.4 8 | pack=60 piece=14 cup=90
+ canned | 11632 27 0.9 0.9 | can=200 jar=200 cup=120
+ pickled | 11632 27 0.9 0.9 | can=200 jar=200 cup=120
+ dried | 11962 324 10.6 5.8 | cup=37
poblano/poblano peppers/poblano pepper | 11333 20 0.9 0.2 18 | piece=64 cup=110
+ dried | 11978 281 11.9 8.2 | piece=17
arugula/rocket | 11959 25 2.6 0.7 | bag=100 cup=20
baby spinach | 11457 23 2.9 0.4 | bag=170 cup=30
baby carrots | 11960 35 0.6 0.1 | bag=454 piece=10
roma tomatoes/romas/plum tomatoes/paste tomatoes | 11529 18 0.9 0.2 9 | piece=62 cup=170 bushel=21900
+ canned | 11531 16 0.8 0.2 | can=400 cup=240
+ dried | 11955 258 14.1 3 | cup=54 bag=85
fiddleheads | 11996 34 4.3 0.3 | cup=130
nopales/nopalitos/cactus | 11964 15 1.4 0.1 | cup=149
hubbard/blue hubbard/buttercup squash/kabocha/delicata/delicata squash/winter squash/red kuri/cushaw/candy roaster/banana squash/sweet meat squash | 11643 34 0.9 0.1 29 | piece=1000 cup=116
+ canned | 11644 37 0.9 0.3 | can=425 cup=205
+ cooked | 11644 37 0.9 0.3 | cup=220
+ frozen | 11644 37 0.9 0.3 | cup=205 bag=340
butter lettuce/bibb/boston lettuce/little gem | 11250 13 1.4 0.2 26 | piece=163 head=163 cup=55
portobello/portobello caps/portabella | 11265 22 2.1 0.3 3 | piece=84 cup=86
`;
