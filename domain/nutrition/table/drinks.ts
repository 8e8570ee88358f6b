// `foodTable.ts` describes the format and credits the source.

export const DRINKS = `
hot chocolate/swiss miss/instant breakfast/cocoa mix/instant cocoa/hot cocoa mix/chocolate drink mix/nesquik/quik/nestle quik/ovaltine/hot cocoa/drinking chocolate/milo/chocolate milk mix/chocolate milk powder/hot chocolate mix/cappuccino mix/chai mix/strawberry milk mix/stephens/stephens cocoa/cocoa drink/bournvita/drinking chocolate cadburys/hot choc/hot coco/abuelita/chocolate drink/chocolate powder/instant breakfast drink/carnation breakfast | 14192 398 6.7 4 | pack=28 box=224 can=500 cup=130 #10 can=2400
drink mix/drink powder/juice mix/kool aid/koolaid/fruit flavored mix/lemonade mix/tang/gatorade powder/breakfast drink/orange drink/apple drink/peach drink/punch mix/country time/gatorade mix/electrolyte powder/electrolyte mix/lemonade powder/iced tea mix/fruit drink mix/koolade/cool aid/sports drink mix/orange drink mix/raro/flavor aid/wylers/orange powder/grape drink/berry drink mix/fruit punch mix/lemon drink/jolly juice/oral rehydration/liquid iv/tang drink | 14407 386 0 0 | can=538 cup=190 pack=0
cordial/fruit drink/drinks/capri sun/fruit punch/punch/juice drink/hawaiian punch/cranberry cocktail/juicy juice/fruit shoot/kool aid jammers/ribena | 14242 54 0 0.1 | bottle=1000 pouch=177 cup=250
+ dried | 14407 386 0 0 | can=538 cup=190
coconut water/drinking coconuts | 12119 19 0.7 0.2 | can=330 cup=240
orange juice/juice/oj/fruit juice/grapefruit juice/smoothie | 09207 47 0.7 0.1 | bottle=1000 carton=1000 can=340 box=200 cup=249
+ dried | 14407 386 0 0 | can=538 cup=190
+ frozen | 09214 148 2.4 0.2 | can=400 cup=262
juice concentrate/oj concentrate/concentrated juice/concentrated fruit juice/orange juice concentrate/apple juice concentrate/grape juice concentrate/lemonade concentrate/limeade concentrate | 09214 148 2.4 0.2 | can=400 cup=262 ounce=35
grape juice/concord juice/muscadine juice/welchs/scuppernong juice | 09135 60 0.4 0.1 | bottle=1000 can=340 cup=253
cranberry juice/pineapple juice/nectar/apple cider/pomegranate juice/cherry juice/berry juice/mango juice/peach juice/pear juice/plum juice/elderberry juice/cider/sparkling cider | 09273 53 0.4 0.1 | bottle=1000 can=340 cup=250
apple juice | 09016 46 0.1 0.1 | bottle=1000 carton=1000 can=340 box=200 cup=248
+ frozen | 09410 166 0.5 0.4 | can=400 cup=280
vegetable juice/veggie juice/clamato/bloody mary mix | 11578 22 0.9 0.3 | can=340 bottle=1000 cup=253
tomato juice | 11540 17 0.8 0.3 | can=340 bottle=1000 cup=243
soft drinks/soda/lemonade/pop/cola/coke/pepsi/sprite/ginger ale/root beer/tonic/tonic water/limeade/dr pepper/mountain dew/iced tea/sweet tea | 14148 42 0 0.2 | can=368 bottle=520 cup=246
+ dried | 14407 386 0 0 | canister=538 cup=190
sports drink/gatorade/powerade/kombucha | 14460 26 0 0 | bottle=600 cup=244
+ dried | 14407 386 0 0 | canister=520 cup=190
beer/lager/san miguel/heineken/guinness/budweiser/bud light/coors/blue moon/homebrew/home brew | 14003 43 0.5 0 | can=335 bottle=335 cup=237
wine/red wine/white wine/cooking wine/champagne/prosecco/cask wine/vino/rioja/riesling/malbec/zinfandel/moscato | 14084 83 0.1 0 | bottle=745 cup=236
energy drink | 14154 43 0.5 0 | can=250 cup=258
nutrition shake/protein shake/meal replacement shake/slimfast/eggnog/egg nog/milkshake/shake | 01057 88 4.5 4.2 | bottle=240 can=240 cup=250 ounce=30
+ dried | 14654 392 53.6 10.7 | cup=100
spirits/vodka/whiskey/whisky/rum/gin/brandy/bourbon/tequila/scotch/liquor/cognac | 14037 231 0 0 | bottle=660 cup=222
malted milk/malt powder/horlicks | 14311 428 14.3 9.5 | jar=368 cup=112
carrot juice/beet juice | 11655 40 0.9 0.1 | can=340 cup=236
sherry/port/marsala/vermouth/sake/rice wine/madeira/shaoxing/cooking sherry/mirin/marsala wine/shaoxing wine/port wine/dessert wine/sherry wine | 14057 160 0.2 0 | bottle=750 cup=236
cider mix/apple cider mix/spiced cider | 14407 386 0 0 | pack=21 cup=190
prune juice | 09294 71 0.6 0 | bottle=1000 can=170 ounce=32 cup=256
iced coffee/frappuccino/coffee drink/latte | 14183 60 1.5 1 | bottle=400 can=240 cup=265
ensure/boost/pediasure/glucerna/sustagen/complan/fortisip | 14062 105 3.8 2.5 | bottle=254 can=254 cup=254 ounce=32
+ dried | 14654 392 53.6 10.7 | cup=100
`;
