// `foodTable.ts` describes the format and credits the source.

export const DAIRY = `
milk/long life milk/long-life milk/powdered milk | 01079 50 3.3 2 | carton=1000 bottle=1000 cup=244
+ canned | 01096 134 6.8 7.6 | can=354 cup=252
+ dried | 01092 358 35.1 0.7 | cup=90 box=725 #10 can=1361 bucket=11340
whole milk | 01077 61 3.1 3.2 | carton=1000 bottle=1000 cup=244
+ dried | 01212 496 26.3 26.7 | cup=120 can=360
nido | 01212 496 26.3 26.7 | cup=120 can=360
skim milk/nonfat milk/non fat milk/fat free milk | 01085 34 3.4 0.1 | carton=1000 bottle=1000 cup=245
+ dried | 01092 358 35.1 0.7 | cup=90 box=725 #10 can=1361 bucket=11340
instant milk/nfdm/milk alternative/morning moos/instant nonfat milk/instant non fat milk/nonfat instant milk/milk substitute/marvel | 01092 358 35.1 0.7 | cup=90 box=725
buttermilk/kefir | 01088 40 3.3 0.9 | carton=970 cup=245
+ dried | 01094 387 34.3 5.8 | can=340 cup=120
chocolate milk | 01104 62 3.5 1 | carton=240 cup=250
+ dried | 14192 398 6.7 4 | cup=130
plant milk/oat milk/soy milk/rice milk | 16222 33 2.9 1.6 | carton=970 cup=243
almond milk | 14091 15 0.6 1.1 | carton=970 cup=262
eggs/whole eggs | 01123 143 12.6 9.5 | piece=50 carton=600 dozen=600
+ dried | 01133 592 48 43.9 | cup=85 bucket=9072
egg whites | 01124 52 10.9 0.2 | carton=454 cup=243
+ dried | 01173 382 81.1 0 | cup=100
egg white powder | 01173 382 81.1 0 | cup=100
egg mix/scrambled egg mix/egg crystals/egg substitute/egg replacer/ova easy/ovaeasy | 01133 592 48 43.9 | cup=85
cheese/hard cheese/cheddar/cheese blend | 01009 404 22.9 33.3 | block=227 pack=200 bag=200 cup=113 slice=20
+ dried | 01032 420 28.4 27.8 | cup=70
mozzarella/feta/brie/halloumi | 01026 300 22.2 22.4 | pack=200 bag=200 cup=112
+ dried | 01032 420 28.4 27.8 | cup=70
parmesan | 01032 420 28.4 27.8 | can=227 jar=227 cup=100
velveeta/velvetta/cheese spread/process cheese/processed cheese/cheez whiz | 01048 290 16.4 21.2 | box=454 cup=140 jar=227
goat cheese | 01159 264 18.5 21.1
cream cheese | 01017 350 6.2 34.4 | pack=200 tub=200 cup=232
cottage cheese/ricotta | 01015 81 10.4 2.3 | tub=300 cup=226
yogurt/yogurt bites | 01117 63 5.2 1.6 | cup=150 tub=500 piece=125
+ dried | 01092 358 35.1 0.7 | cup=45
cream/table cream/media crema | 01050 191 3 19.1 | carton=240 cup=240 can=225
heavy cream | 01053 340 2.8 36.1 | carton=240 cup=238
sour cream | 01056 198 2.4 19.4 | tub=227 cup=230
+ dried | 01069 529 2.5 32.9 | cup=100
coffee creamer | 01049 123 3.1 10.4 | bottle=480 cup=242
+ dried | 01069 529 2.5 32.9 | cup=94
coffee mate/non dairy creamer/nondairy creamer/coffee whitener | 01069 529 2.5 32.9 | jar=170 cup=94
ice cream | 19095 207 3.5 11 | tub=500 cup=132
`;

export const BAKERY = `
bread | 18069 266 8.8 3.3 | loaf=600 slice=28 bag=600 piece=28
bread rolls | 18350 279 9.8 3.9 | piece=45 pack=270
baguette | 18029 272 10.8 2.4 | piece=250 loaf=250
bagels | 18001 264 10.6 1.3 | piece=90
tortillas | 18364 306 8.2 8 | piece=40 pack=320
flatbread | 18041 275 9.1 1.2 | piece=60
english muffins/crumpets | 18258 227 8.9 1.7 | piece=57
croissants | 18239 406 8.2 21 | piece=57
muffins | 18274 375 4.5 16.1 | piece=66
+ dried | 18022 418 7 12.2 | box=200 cup=120
cornbread | 18023 330 6.6 9.6 | piece=60
+ dried | 18022 418 7 12.2 | box=200 cup=120
cake | 18133 290 5.4 2.7 | piece=340
+ dried | 18097 391 4.6 8.1 | box=432 cup=120
waffles/pancakes | 18403 312 7.2 9.6 | piece=35 box=280
frozen pizza/pizza | 32012 328 8.7 10 | box=300
ready meals/lasagna/stroganoff/beef stroganoff/chili mac/chicken teriyaki/teriyaki chicken/chicken rice/rice chicken/noodles chicken/chicken noodles/pasta primavera/fettuccine alfredo/chicken alfredo/biscuits gravy/breakfast skillet/entrees/casserole | 22916 124 6.6 4.4 | box=280
+ dried | 32009 354 12.3 1.8 | cup=45 pouch=110 bucket=0
mashed potatoes | 11657 83 1.9 0.6
+ dried | 11378 354 8.3 0.4 | cup=55 box=227 pack=113 pouch=113
oven chips/tater tots | 11402 147 2.2 4.7 | bag=750
hash browns/hashbrowns | 11390 82 2.1 0.6 | bag=750 cup=210
+ dried | 11378 354 8.3 0.4 | cup=55 box=119 carton=119
`;

export const FRUIT = `
fruit/mixed fruit/fruit galaxy | 09003 52 0.3 0.2 10 | cup=125
apples/apple slices | 09003 52 0.3 0.2 10 | piece=160 cup=125
+ dried | 09011 243 0.9 0.3 | cup=40
+ dehydrated | 09009 346 1.3 0.6 | cup=35
bananas/banana slices | 09040 89 1.1 0.3 36 | piece=118 cup=225
+ dried | 09041 346 3.9 1.8 | cup=60
oranges | 09200 47 0.9 0.1 27 | piece=131 cup=180
mandarins/mandarin oranges | 09218 53 0.8 0.3 26 | piece=74 cup=195
+ canned | 09219 37 0.6 0 | can=312 cup=249
lemons | 09150 29 1.1 0.3 47 | piece=58 cup=212
limes | 09159 30 0.7 0.2 16 | piece=67
grapefruit | 09111 32 0.6 0.1 50 | piece=246 cup=230
+ canned | 09120 37 0.7 0.1 | can=425 cup=249
grapes | 09132 69 0.7 0.2 4 | cup=151
frozen berries/berries/blackberries/boysenberries/elderberries/gooseberries/mulberries/huckleberries/berry mix/berry blend | 09042 43 1.4 0.5 4 | bag=340 cup=144
strawberries | 09316 32 0.7 0.3 6 | pack=400 cup=152
blueberries | 09050 57 0.7 0.3 5 | pack=170 cup=148
+ dried | 09163 317 2.5 2.5 | bag=100 cup=60
raspberries | 09302 52 1.2 0.7 4 | pack=150 cup=123
cranberries | 09078 46 0.5 0.1 2 | bag=340 cup=110
+ dried | 09079 308 0.2 1.1 | bag=170 cup=160
cherries | 09070 63 1.1 0.2 8 | cup=138
+ dried | 09044 333 1.2 0.7 | bag=140 cup=60
pears | 09252 57 0.4 0.1 10 | piece=166 cup=140
+ canned | 09254 50 0.3 0.1 | can=425 cup=248
peaches/nectarines | 09236 39 0.9 0.2 4 | piece=150 cup=154
+ canned | 09238 44 0.6 0 | can=425 cup=250
apricots | 09021 48 1.4 0.4 7 | piece=35 cup=155
plums | 09279 46 0.7 0.3 6 | piece=66 cup=165
+ canned | 09282 58 0.5 0 | can=425 cup=252
figs | 09089 74 0.8 0.3 1 | piece=50
kiwi | 09148 61 1.1 0.5 24 | piece=69 cup=180
melon | 09181 34 0.8 0.2 49 | piece=552 cup=177
pineapple | 09266 50 0.5 0.1 49 | piece=905 cup=165
+ canned | 09268 60 0.4 0.1 | can=500 cup=249
+ dried | 09079 308 0.2 1.1 | bag=170 cup=60
mangoes | 09176 60 0.8 0.4 29 | piece=207 cup=165
+ dried | 09079 308 0.2 1.1 | bag=170 cup=160
avocados | 09037 160 2 14.7 26 | piece=136 cup=150
rhubarb | 09307 21 0.9 0.2 25 | cup=122
papaya | 09226 43 0.5 0.3 38 | piece=157 cup=145
guava/pomegranate | 09139 68 2.5 0.9 22 | cup=165
plantains | 09277 122 1.3 0.4 35 | piece=179 cup=148
`;

export const VEGETABLES = `
frozen vegetables/mixed vegetables/peas carrots/vegetables/vegetable blend/veggies/vegetable mix/soup vegetables/ratatouille/stir fry vegetables | 11583 72 3.3 0.5 | bag=340
+ canned | 11579 36 1.4 0.2 | can=425 cup=245
stew blend/vegetable stew blend | 11583 72 3.3 0.5
+ dried | 11683 341 8.1 1.5 | cup=60
frozen peas/peas | 11312 77 5.2 0.4 | bag=340 cup=134
+ canned | 11306 58 3 0.5 | can=425 cup=248
+ dried | 16085 352 23.8 1.2 | cup=197
+ dehydrated | 16085 352 23.8 1.2 | cup=80
+ freezeDried | 16085 352 23.8 1.2 | cup=36
sweetcorn/frozen sweetcorn/corn/creamed corn/cream corn/corn kernels/yellow corn/cream style corn/kernel corn/mexicorn | 11178 88 3 0.8 | piece=90 bag=340 cup=136
+ canned | 11170 61 1.9 0.8 | can=425 cup=256
+ dried | 20014 365 9.4 4.7 | cup=80
+ freezeDried | 20014 365 9.4 4.7 | cup=36
snap peas | 11300 42 2.8 0.2 6 | bag=227 cup=98
edamame | 11211 109 11.2 4.7 | bag=340 cup=118
potatoes | 11352 77 2 0.1 25 | piece=170 cup=150
+ canned | 11374 44 1.2 0.1 | can=425 cup=300
+ dried | 11378 354 8.3 0.4 | cup=55
potato dices/potato slices/potato shreds | 11352 77 2 0.1 | cup=150
+ dried | 11378 354 8.3 0.4 | cup=55
sweet potatoes/candied yams | 11507 86 1.6 0.1 28 | piece=130 cup=133
+ canned | 11645 89 1 0.2 | can=425 cup=228
onions/shallots | 11282 40 1.1 0.1 10 | piece=110 cup=160
+ canned | 11285 19 0.8 0.1 | cup=224
+ dried | 11284 349 8.9 0.5 | cup=75
pickled onions | 11285 19 0.8 0.1 | can=411 jar=400 cup=224
spring onions | 11291 32 1.8 0.2 4 | pack=100 bunch=100 piece=15 cup=100
leeks | 11246 61 1.5 0.3 56 | piece=89 cup=89
garlic | 11215 149 6.4 0.5 13 | piece=30 cup=136 jar=120
ginger | 11216 80 1.8 0.8 7 | piece=30 cup=96
carrots | 11124 41 0.9 0.2 11 | piece=61 bag=454 cup=128
+ canned | 11126 23 0.6 0.1 | can=411 cup=246
+ dried | 11683 341 8.1 1.5 | cup=74
tomatoes/peeled tomatoes/whole tomatoes/diced tomatoes/chopped tomatoes | 11529 18 0.9 0.2 9 | piece=123 cup=149
+ canned | 11531 16 0.8 0.2 | can=400 cup=240
+ dried | 11548 302 12.9 0.4 | cup=54
cucumber | 11205 15 0.7 0.1 3 | piece=280 cup=104
bell peppers | 11333 20 0.9 0.2 18 | piece=119 cup=149
+ canned | 11335 18 0.8 0.3 | cup=140
serrano/serrano peppers | 11977 32 1.7 0.4 3 | piece=6 cup=105
chillies/chilies/chiles/green chilies/green chiles/chili peppers/chilli peppers/hot peppers/jalapenos/chipotle/habanero/poblano/anaheim/banana peppers/pepperoncini | 11979 29 0.9 0.4 8 | pack=60 piece=14 cup=90
+ canned | 11980 21 0.7 0.3 | can=113 cup=139
lettuce | 11252 14 0.9 0.1 5 | piece=500 head=500 cup=72
salad leaves | 11253 15 1.4 0.1 36 | bag=140 cup=36
spinach/frozen spinach | 11457 23 2.9 0.4 28 | bag=200 cup=30
+ canned | 11459 19 2.1 0.4 | can=383 cup=234
kale/chard/greens | 11233 49 4.3 0.9 28 | bunch=150 cup=16
+ canned | 11148 20 1.9 0.1 | cup=175
cabbage | 11109 25 1.3 0.1 20 | piece=800 head=800 cup=89
+ canned | 11110 23 1.3 0.1 | cup=150
broccoli | 11090 34 2.8 0.4 39 | piece=300 head=300 bag=340 cup=91
cauliflower | 11135 25 1.9 0.3 61 | piece=580 head=580 cup=107
brussels sprouts | 11098 43 3.4 0.3 10 | bag=340 cup=88
green beans/cut beans/dilly beans/pickled beans/wax beans | 11052 31 1.8 0.2 12 | bag=340 cup=100
+ canned | 11054 15 0.7 0.2 | can=411 cup=240
asparagus | 11011 20 2.2 0.1 47 | bunch=240 cup=134
+ canned | 11013 15 1.8 0.2 | can=411 cup=244
artichokes | 11009 38 2.6 0.4 | jar=170 can=240
courgettes | 11477 17 1.2 0.3 5 | piece=196 cup=124
+ canned | 11642 20 0.9 0.3 | cup=180
aubergine | 11209 25 1 0.2 19 | piece=458 cup=82
butternut squash/squash | 11485 45 1 0.1 16 | piece=750 cup=140
pumpkin/pumpkin puree | 11422 26 1 0.1 30 | cup=116
+ canned | 11424 34 1.1 0.3 | can=425 cup=245
pickled beets | 11609 65 0.8 0.1 | can=425 jar=454 cup=227
beets | 11080 43 1.6 0.2 33 | piece=82 cup=136
+ canned | 11082 30 0.7 0.1 | can=425 cup=246
turnips/swede/radishes | 11564 28 0.9 0.1 19 | cup=130
parsnips | 11298 75 1.2 0.3 15 | piece=100 cup=133
celery | 11143 16 0.7 0.2 11 | pack=400 bunch=400 piece=40 cup=101
mushrooms | 11260 22 3.1 0.3 3 | pack=227 cup=70
+ canned | 11264 25 1.9 0.3 | can=113 cup=156
okra | 11278 33 1.9 0.2 14 | bag=340 cup=100
+ canned | 11054 15 0.7 0.2 | can=411 cup=240
collards/collard greens/turnip greens/mustard greens/beet greens | 11161 32 3 0.6 43 | bunch=200 cup=36
+ canned | 11570 14 1.4 0.3 | can=397 cup=234
tomatillos | 11954 32 1 1 | piece=34 cup=132
kohlrabi/celeriac/fennel | 11241 27 1.7 0.1 54 | cup=135
cassava/yuca/taro | 11134 160 1.4 0.3 16 | cup=206
bean sprouts/beansprouts | 11626 12 1.4 0.1 | can=227 cup=125
jackfruit | 09420 92 0.4 0.1 | can=280 cup=178
`;

export const MEAT = `
chicken breast/chicken | 05062 120 22.5 2.6 | piece=170
+ canned | 05311 185 25.3 8.1 25 | can=140 cup=170
chicken thighs | 05091 221 16.5 16.6 | piece=110
chicken drumsticks/chicken wings | 05066 161 18.1 9.2 66 | piece=90
whole chicken | 05006 215 18.6 15.1 32 | piece=920
chicken nuggets | 22974 268 12 17.3 | piece=16
turkey | 05165 143 21.6 5.6 29
+ canned | 05284 169 23.7 6.9 | can=140 cup=170
minced turkey/ground chicken | 05305 148 19.7 7.7
sliced turkey | 07081 106 14.8 3.8 | pack=200
beef | 23567 215 18.6 15
+ canned | 07043 115 18.6 3.7 | can=340 cup=227
+ dried | 13350 153 31.1 1.9 | cup=130
minced beef/ground beef/hamburger | 23567 215 18.6 15
+ canned | 13348 250 27.1 14.9 | can=340 cup=170
steak/pot roast/stewing beef/roast beef/beef dices/beef chunks | 23093 128 21.8 4.5
+ canned | 07043 115 18.6 3.7 | can=340 cup=227
burgers | 13317 295 23.1 21.8 | piece=110
meatballs | 07972 286 14.4 22.2 | piece=18
+ canned | 22912 100 4.4 4.1 | can=370
pork | 10020 198 19.7 12.6 22
+ canned | 05284 169 23.7 6.9 | can=340 cup=170
ground pork | 10219 263 16.9 21.2
ribs/spareribs/pork ribs | 10088 277 15.5 23.4 30
salt pork/fatback | 10165 748 5 80.5 | pack=340
lamb | 17011 230 17.9 17.1 21
venison/elk/bison/moose/deer/deer meat/ground venison | 17164 120 23 2.4
+ canned | 17165 158 30.2 3.2 | cup=170
sausages | 07063 288 15.4 24.8 | piece=55
hot dogs | 07022 315 11.7 28.1 | piece=45 pack=340
+ canned | 07083 230 10.5 19.4 | can=184
turkey bacon | 07254 226 15.9 16.9 | pack=340 slice=16
bacon | 10123 417 12.6 39.7 | pack=300 slice=25
+ canned | 10862 468 33.9 35.1 | can=255
+ cooked | 10862 468 33.9 35.1 | pack=60 slice=8
bacon bits | 16104 309 11.7 29.5 | jar=85
ham | 07028 107 16.9 4 | pack=200 slice=20
+ canned | 10137 120 18.5 4.6 | can=340 cup=140
salami/pepperoni/summer sausage | 07069 336 21.9 25.9 | pack=100
salmon | 15083 127 20.5 4.4 | piece=140
+ canned | 15084 129 19.7 5 | can=170 cup=200
fish fillets/fish/perch/snapper/whiting/bass/mahi mahi/scallops | 15015 82 17.8 0.7 | piece=110
+ canned | 15121 86 19.4 1 20 | can=113
+ dried | 15018 290 62.8 2.4 | cup=40
salt cod/salt fish/saltfish | 15018 290 62.8 2.4 | pack=300
fish fingers | 15027 277 11 16.2 | piece=28
prawns | 15270 85 20.1 0.5 13 | bag=340
+ canned | 15152 100 20.4 1.4 25 | can=113
bologna/liverwurst | 07007 299 10.9 26.1 | pack=340 slice=28
trout | 15114 148 20.8 6.6 | piece=79
rabbit | 17177 136 20.1 5.5
`;
