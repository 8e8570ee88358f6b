// `foodTable.ts` describes the format and credits the source.

export const FATS = `
vegetable oil/oil/cooking oil/salad oil/canola/canola oil/corn oil/sunflower oil/safflower oil/grapeseed oil/soybean oil/rapeseed oil/frying oil/wesson/mazola/crisco oil/veg oil/vegtable oil/aceite/groundnut oil/mustard oil/rice bran oil/cottonseed oil/fryer oil/neutral oil/soya oil/blended oil/refined oil | 04044 884 0 100 | bottle=680 cup=218
olive oil/evoo | 04053 884 0 100 | bottle=456 cup=216
coconut oil/palm oil/copha | 04047 892 0 99.1 | jar=380 cup=218
sesame oil | 04058 884 0 100 | bottle=140 cup=218
avocado oil/peanut oil/walnut oil/flax oil/flaxseed oil/almond oil/mct oil/truffle oil/chili oil | 04581 884 0 100 | bottle=456 cup=218
cooking spray | 04679 792 0.3 78.7 | can=140 cup=218
ghee/clarified butter | 01003 876 0.3 99.5 | jar=350 cup=205
shortening/crisco/vegetable shortening/palm shortening/trex/vanaspati/dalda/cookeen/kremelta/white flora/holsum/butter flavored shortening | 04031 884 0 100 | can=454 tub=454 cup=205 stick=189
+ dried | 01069 529 2.5 32.9 | cup=100
lard/tallow/dripping/beef tallow/beef dripping/bacon grease/suet/bacon fat/duck fat/goose fat/chicken fat/schmaltz/beef fat/pork fat/manteca/turkey fat/tenderflake/rendered fat/goose grease/bear fat/bear grease/leaf lard/drippings | 04002 902 0 100 | tub=454 cup=205
butter/sweet cream butter/garlic butter/herb butter/red feather/kerrygold | 01001 717 0.8 81.1 | pack=227 stick=113 box=454 can=340 cup=227 block=250
+ dried | 01069 529 2.5 32.9 | cup=100
margarine/oleo/vegan butter/plant butter/earth balance/smart balance/butter spread | 04610 717 0.2 80.7 | tub=425 stick=113 cup=227
+ dried | 01069 529 2.5 32.9 | cup=100
mayonnaise/mayo/aioli/vegenaise/best foods/kewpie/hellmans/dukes/mayonaise/mayonnais/mayonesa/veganaise | 04025 680 1 74.8 | jar=440 bottle=330 cup=220
+ lowFat | 04641 238 0.4 22.2
miracle whip/salad cream | 04018 250 0.7 21.6 | jar=440 cup=235
salad dressing/dressing/vinaigrette/italian dressing/balsamic dressing/greek dressing/wishbone/wishbone italian/zesty italian/italian salad dressing/olive garden dressing | 04114 240 0.4 21.1 | bottle=450 cup=235
+ lowFat | 04021 102 0.4 6.7 | cup=240
ranch/ranch dressing/caesar dressing/thousand island/blue cheese dressing/french dressing/honey mustard/honey mustard dressing/poppyseed dressing/coleslaw dressing/catalina/russian dressing/ranch dip/fry sauce/sesame dressing/ranch salad dressing/caesar salad dressing/blue cheese salad dressing/french salad dressing/thousand island dressing/thousand island salad dressing/green goddess/goddess dressing/caesar/hidden valley | 04639 430 1.3 44.5 | bottle=450 cup=240
+ dried | 06094 293 7.5 0.3 | pack=28 cup=120
+ lowFat | 04640 196 1.2 12.4
peanut butter/pb/peanutbutter/jif/skippy/peter pan/peanut buttter/penut butter/adams peanut butter/pnut butter/sun pat/sunpat/peanut paste | 16098 598 22.2 51.4 | jar=454 cup=258
+ dried | 16100 428 33.8 21.9 | cup=96 #10 can=907
+ lowFat | 16150 520 25.9 34
pbfit/peanut powder/peanut flour | 16100 428 33.8 21.9 | jar=184 cup=96
almond butter/nut butter/sun butter/sunbutter/sunflower butter/sunflower seed butter/cashew butter/seed butter/wow butter/pecan butter/walnut butter/coconut butter | 12195 614 21 55.5 | jar=340 cup=250
tahini | 12166 595 17 53.8 | jar=300 cup=240
chocolate spread/nutella/biscoff spread/cookie butter/hazelnut spread/chocolate hazelnut spread/speculoos | 19125 541 5.4 29.7 | jar=370 cup=296
sandwich spread | 04030 389 0.9 34 | jar=425 cup=245
tartar sauce | 27049 211 1 16.7 | jar=227 bottle=227 cup=240
almond paste/marzipan | 12071 458 9 27.7 | can=227 cup=227
jif to go/peanut butter to go/skippy singles | 16098 598 22.2 51.4 | piece=43 snack=43 cup=258
country crock/buttery spread/blue bonnet/clover spread/cant believe/imperial spread/olive spread/meadow lea/utterly butterly/parkay/nuttelex | 04614 526 0.6 59.2 | tub=425 stick=113 cup=227
`;

export const CONDIMENTS = `
pasta sauce/spaghetti sauce/marinara/marinara sauce/bolognese/bolognese sauce/meat sauce/vodka sauce/tomato basil sauce/red sauce/arrabbiata/raos/veggie sauce/spagetti sauce/spag sauce/sugo/napoletana/puttanesca/italian sauce/garden sauce/bertolli/newmans own/francesco rinaldi/leggos/loyd grossman/vegetable sauce | 06931 50 1.4 1.6 | jar=650 can=680 cup=257
pesto/pesto sauce | 06626 418 9.8 37.6 | jar=180 cup=252
ketchup/catsup/catchup/ketsup/tomato catsup/brown ketchup | 11935 101 1 0.1 | bottle=567 cup=272
mustard/dijon/mustard sauce/grey poupon/frenchs yellow/colmans/guldens/wholegrain mustard | 02046 60 3.7 3.3 | jar=200 bottle=227 cup=249
dill relish | 11937 12 0.5 0.3 | jar=280 cup=200
relish/chutney/pickle relish/sweet relish/zucchini relish/mango chutney/piccalilli/chow chow/chowchow/branston/branston pickle/sweet pickle relish/ploughmans pickle/onion relish/tomato relish/achar/mango pickle | 11945 130 0.4 0.5 | jar=280 cup=245
soy sauce/tamari/shoyu/liquid aminos/aminos/ponzu/braggs | 16123 53 8.1 0.6 | bottle=290 cup=255
teriyaki sauce/stir fry sauce/coconut aminos/teriyaki/stirfry sauce/black bean sauce/yakitori sauce/orange sauce/general tso sauce/pad thai sauce | 06112 89 5.9 0 | bottle=290 cup=288
barbecue sauce/bbq sauce/barbeque sauce/sweet baby rays | 06150 172 0.8 0.6 | bottle=500 cup=286
hot sauce/tabasco/cholula/franks red hot/buffalo sauce/wing sauce/pepper sauce/tapatio/valentina/sambal/chili garlic sauce/habanero sauce/jalapeno sauce/pepper mash/cayenne sauce/louisiana sauce/chile garlic sauce | 06168 11 0.5 0.4 | bottle=148 cup=230
sriracha/sambal sauce/chile sauce | 06631 93 1.9 0.9 | bottle=255 cup=300
worcestershire sauce/steak sauce/brown sauce/hp sauce/mint sauce/marinade/worcestershire/lea perrins | 06971 78 0 0 | bottle=280 cup=275
salsa/enchilada sauce/taco sauce/picante/picante sauce/salsa verde/green sauce/pico gallo/tomatillo sauce/green chili sauce/ranchero sauce/el pato/herdez/chile verde sauce/chili verde sauce/green pepper sauce/green chile sauce/chakalaka/sofrito/bruschetta | 06164 29 1.5 0.2 | jar=454 can=283 cup=260 bottle=227
curry paste/chili paste/harissa/garlic paste/ginger paste/tamarind paste/tom yum paste/pepper paste/vegetable paste | 11546 82 4.3 0.5 | jar=115 cup=264
curry sauce/simmer sauce/cooking sauce/tikka sauce/korma sauce/masala sauce/butter chicken sauce | 06931 50 1.4 1.6 | jar=425 cup=250
vinegar/cider vinegar/apple cider vinegar/acv/wine vinegar/rice vinegar/white vinegar/rice wine vinegar/malt vinegar | 02053 18 0 0 | bottle=473 cup=238
gravy mix/gravy granules/bisto/au jus/gravy powder/gravox/brown gravy mix/country gravy mix | 06118 367 10.7 9.6 | cup=100 pack=25
gravy/turkey gravy/beef gravy/chicken gravy/sausage gravy/brown gravy/country gravy | 06116 53 3.8 2.4 | jar=340 can=298 cup=233
+ dried | 06118 367 10.7 9.6 | cup=100 pack=25
stock cubes/bouillon/bouillon powder/bouillon granules/bullion/stock powder/oxo/oxo cubes/bouillon cubes/bullion cubes/chicken base/beef base/boullion/bouillion/boullion cubes/better than bouillon/stock pots/broth base/broth powder/broth cubes/soup cubes/vegetable base/stock base | 06076 170 17.3 4 | piece=5 jar=100 cup=150 cube=5
chicken bouillon/chicken bouillon granules/chicken bouillon powder/chicken bullion/chicken boullion/chicken stock powder | 06080 267 16.7 13.9 | piece=4 jar=100 cup=150 cube=4
chicken bouillon cubes | 06081 198 14.6 4.7 | piece=4 jar=100 cup=150 cube=4
lemon juice/lime juice/realemon/key lime juice | 09153 17 0.5 0.1 | bottle=250 cup=244
yeast extract/bovril/marmite/vegemite | 43406 185 23.9 0.9 | jar=125 cup=288
hummus/baba ganoush/guacamole/tapenade/dip/tzatziki/ajvar/vegetable spread | 16158 166 7.9 9.6 | tub=200 cup=246
jam/jelly/lemon curd/preserves/jellies/conserve/fruit spread/pepper jelly/grape jelly/fruit curd/lime curd/smuckers/monkey butter/carrot cake jam/mermelada/confiture/fruit cheese/quince paste/membrillo/guava paste/damson cheese/welchs jelly/polaner/pear honey/strawberry figs/bluebarb/peach honey | 19297 278 0.4 0.1 | jar=340 cup=320
+ homemade | 19297 278 0.4 0.1 | jar=320 cup=320 ounce=40
marmalade/golden shred/marmelade | 19303 246 0.3 0 | jar=340 cup=320
+ homemade | 19303 246 0.3 0 | jar=320 cup=320 ounce=40
apple butter/fruit butter/pumpkin butter | 19294 173 0.4 0.3 | jar=480 cup=282
honey/honey bear/billy bee/raw honey/creamed honey/comb honey/hunny | 19296 304 0.3 0 | jar=340 bottle=340 cup=339
+ dried | 19335 387 0 0 | cup=200
maple syrup | 19353 260 0 0.1 | bottle=315 cup=315 ounce=39
syrup/pancake syrup/chocolate syrup/cocoa syrup/hersheys syrup/hersheys cocoa syrup/waffle syrup/table syrup/fruit syrup/simple syrup/log cabin/mrs butterworths/grenadine/strawberry topping/maple flavored syrup/imitation maple syrup/mrs butterworth/aunt jemima syrup/torani/coffee syrup/surup/sirup | 19129 234 0 0 | bottle=680 cup=314 ounce=39
golden syrup/agave/agave nectar/agave syrup/glucose syrup | 19350 283 0 0.2 | bottle=454 can=454 cup=341
molasses/treacle/blackstrap/black treacle/molassas/molases/mollasses/grandmas molasses/brer rabbit | 19304 290 0 0.1 | jar=475 bottle=475 cup=337 ounce=42
hoisin/hoisin sauce/duck sauce/kecap manis/char siu sauce | 06175 220 3.3 3.4 | jar=240 bottle=240 cup=256
sweet sour sauce/sweet chili sauce/sweet sour | 27050 150 0.3 0 | jar=283 bottle=283 cup=280
cocktail sauce/chili sauce | 27051 124 1.4 1.1 | bottle=340 cup=240
alfredo/alfredo sauce/white sauce/queso/nacho cheese/cheese sauce/carbonara sauce/cheese dip/queso dip/salsa con queso/bechamel/dairy sauce/cream sauce | 06930 174 6.7 13.3 | jar=425 can=425 cup=252
+ dried | 06118 367 10.7 9.6 | cup=100 pack=25
horseradish | 02055 48 1.2 0.7 | jar=142 cup=240
miso/gochujang/doenjang/bean paste/miso paste | 16112 198 12.8 6 | tub=300 cup=275
sorghum syrup/cane syrup/rice syrup/malt syrup/sorghum molasses/ribbon cane/birch syrup/barley malt/malt extract/date syrup/steens syrup | 19355 290 0 0 | jar=454 bottle=454 cup=330 ounce=41
caramel sauce/caramel topping/ice cream topping/hot fudge/chocolate sauce/fudge sauce/fudge topping/butterscotch topping | 19364 216 1.2 0 | jar=340 cup=328
dulce leche | 01225 315 6.8 7.3 | can=380 cup=304
capers | 02054 23 2.4 0.9 | jar=60 cup=138
oyster sauce | 06176 51 1.4 0.2 | bottle=255 cup=288
balsamic vinegar/balsamic | 02069 88 0.5 0 | bottle=265 cup=255
peanut sauce/satay sauce/mole/mole sauce | 06618 179 2 6.3 | jar=235 cup=272
wasabi | 27064 292 2.2 10.9 | tube=43
corn syrup/karo/karo syrup | 19350 283 0 0.2 | bottle=680 ounce=43 cup=341
fish sauce | 06179 35 5.1 0 | bottle=290 cup=288
plum sauce | 06151 184 0.9 1 | jar=240 bottle=240 cup=305
+ homemade | 09283 63 0.4 0.1 | cup=252
`;
