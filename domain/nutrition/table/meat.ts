// `foodTable.ts` describes the format and credits the source.

export const MEAT = `
chicken breast/chicken/chicken tenderloins/chicken tenders/chicken cutlets/chicken fillets/chicken strips/chicken chunks/stir fry chicken/fajita chicken/pollo/chook/white chicken/chunk chicken/chicken meat/chix/chiken/mini fillets | 05062 120 22.5 2.6 | piece=225
+ canned | 05311 185 25.3 8.1 33 | can=120 cup=190 pouch=74
+ cooked | 05064 165 31 3.6 | cup=140
chicken thighs/thigh cutlets/thighs | 05091 221 16.5 16.6 19 | piece=165
chicken drumsticks/drumsticks/drummers | 05066 161 18.1 9.2 33 | piece=105
whole chicken/roasting chicken/fryer/roaster/stewing hen/broilers/rotisserie chicken/roaster chicken/fryer chicken/broiler chicken/whole chook/meat birds/cornish cross/cockerels/capon/soup chicken/spent hens | 05006 215 18.6 15.1 32 | piece=1100
chicken nuggets/nuggets/chicken patties/breaded chicken/popcorn chicken/chicken fingers/chicken kiev | 22974 268 12 17.3 | piece=16
turkey/whole turkey/turkey legs/turkey thighs/butterball | 05165 143 21.6 5.6 29
+ canned | 05284 169 23.7 6.9 | can=140 cup=170
+ cooked | 05168 159 29.1 3.8 | cup=140
minced turkey/ground chicken/ground turkey/turkey mince/turkey burgers/chicken mince | 05305 148 19.7 7.7
+ canned | 05284 169 23.7 6.9 | cup=170
sliced turkey/deli turkey/turkey lunch meat/smoked turkey breast/turkey slices/deli chicken/turkey ham | 07081 106 14.8 3.8 | pack=200 slice=28
beef | 23567 215 18.6 15
+ canned | 07043 115 18.6 3.7 | can=340 cup=227
+ dried | 13350 153 31.1 1.9 | cup=130
minced beef/ground beef/hamburger/hamburger meat/burger meat/ground chuck/ground meat/mince/beef mince/hamburg/hamburger beef/hamberger/gr beef/grd beef/carne molida/keema/mince meat/steak mince/burger beef/chili meat | 23567 215 18.6 15 | cup=225
+ canned | 13348 250 27.1 14.9 | can=340 cup=170
+ cooked | 23568 250 25.9 15.4 | cup=130
steak/sirloin/sirloin steak/strip steak/ny strip/new york strip/skirt steak/flat iron/tri tip/rump steak | 13929 201 20.3 12.7 3 | piece=225
+ canned | 07043 115 18.6 3.7 | can=340 cup=227
burgers/hamburger patties/beef patties/burger patties/patties/beef burgers/sliders/cheeseburgers/rissoles/quarter pounders/hamburger steaks/salisbury steak | 23572 254 17.2 20 | piece=113
meatballs/meatloaf/meat loaf | 07972 286 14.4 22.2 | piece=18
+ canned | 22912 100 4.4 4.1 | can=370
pork | 10226 177 20.1 10.1 22
+ canned | 05284 169 23.7 6.9 | can=340 cup=170
ground pork/pork mince/minced pork | 10219 263 16.9 21.2
ribs/spareribs/pork ribs/baby back ribs/back ribs/spare ribs/side ribs/baby backs/st louis ribs/pork back ribs/riblets/rib tips | 10088 277 15.5 23.4 30
salt pork/fatback/salo | 10165 748 5 80.5 | pack=340
lamb/lamb chops/leg lamb/lamb shanks/lamb roast/mutton/hogget/forequarter chops/lamb knuckles/lamb neck/lamb shoulder/rack lamb/lamb cutlets/lamb ribs/lamb stew meat | 17011 230 17.9 17.1 21
venison/elk/bison/moose/deer/deer meat/backstrap/venison steak/venison roast/deer steak/deer roast/elk steak/elk roast/antelope/caribou/wild boar/venison stew meat/kangaroo/bear/wild hog/moose stew meat/kudu/springbok/ostrich/reindeer/impala/game meat/wild game/whitetail/mule deer/venison loin/muntjac/alligator | 17164 120 23 2.4
+ canned | 17165 158 30.2 3.2 | cup=170
sausages/pork sausage/breakfast sausage/sausage links/sausage patties/ground sausage/sausage meat/venison sausage/deer sausage/bangers/snags/boerewors/cumberland sausages/lincolnshire sausages/pork links/jimmy dean/country sausage/sausage crumbles/merguez/boudin/longaniza/linguica | 07063 288 15.4 24.8 | piece=55 link=55 roll=454
+ canned | 07064 325 18.5 27.2 | cup=170
hot dogs/hotdogs/franks/wieners/frankfurters/saveloys/bockwurst/weiners/frankfurts/weenies/cocktail sausages/knockwurst | 07022 315 11.7 28.1 | piece=45 pack=400
+ canned | 07083 230 10.5 19.4 | can=184
turkey bacon | 07254 226 15.9 16.9 | pack=340 slice=16
bacon/pancetta/streaky | 10123 417 12.6 39.7 | pack=340 slice=25
+ canned | 10862 468 33.9 35.1 | can=255
+ cooked | 10862 468 33.9 35.1 | pack=60 slice=8
bacon bits/bac os/bacos/imitation bacon/imitation bacon bits | 16104 309 11.7 29.5 | jar=85
ham/gammon/ham roast | 10182 162 18.3 8.4 | pack=200 slice=20 cup=140
+ canned | 10137 120 18.5 4.6 | can=340 cup=140
salami/summer sausage/saucisson/sopressata/soppressata/cervelat/mettwurst/lebanon bologna/capicola | 07072 378 21.1 31.6 | pack=100
salmon/coho/chinook/king salmon/humpies | 15238 160 21.3 7.7 | piece=150 fillet=150
+ canned | 15084 129 19.7 5 | can=170 cup=225 pouch=70
fish fillets/fish/perch/snapper/whiting/bass/mahi mahi/scallops/cod/haddock/pollock/tilapia/flounder/sole/halibut/walleye/crappie/pike/swai/basa/hake/white fish/rockfish/grouper/bluegill/plaice/carp/monkfish/mullet/roughy/orange roughy/smelt/lingcod/turbot/whitefish/sunfish/redfish/coley/hoki/pickerel/whitebait/snoek/wahoo/dorado/mahi/gurnard/tarakihi/barramundi/bream/burbot/panfish/kingklip/pangasius/cobia/sheepshead/triggerfish/saithe/pomfret/rohu/seer fish/kingfish/amberjack/croaker/flathead fillets | 15015 82 17.8 0.7 | piece=110 fillet=115
+ canned | 15121 86 19.4 1 20 | can=113
+ dried | 15018 290 62.8 2.4 | cup=40
salt cod/salt fish/saltfish/bacalao/bacalhau/stockfish | 15018 290 62.8 2.4 | pack=300
fish fingers/fish sticks/breaded fish/battered fish/fish cakes/crab cakes/breaded shrimp/scampi/cod in breadcrumbs/crumbed fish/breaded cod/battered cod/breaded haddock/fish portions/gortons | 15027 277 11 16.2 | piece=24
prawns/shrimp/crawfish/crayfish/lobster/langoustines/salad shrimp/cray tails/yabbies/spot prawns/lobster tails/crawdads/krill | 15270 85 20.1 0.5 13 | bag=340
+ canned | 15152 100 20.4 1.4 25 | can=113 ounce=28
+ cooked | 15271 99 24 0.3 | bag=340
bologna/polony/french polony/mortadella/baloney/leberkase/brawn/head cheese | 07007 299 10.9 26.1 | pack=340 slice=28
trout/arctic char/steelhead/lake trout/kokanee/bluefish | 15114 148 20.8 6.6 | piece=79
rabbit/squirrel | 17177 136 20.1 5.5
boneless thighs/boneless chicken thighs/boneless skinless chicken thighs/skinless chicken thighs/chicken thigh fillets/thigh fillets/boneless skinless thighs/skinless thighs | 05096 121 19.7 4.1 | piece=115
chicken wings/wings | 05100 191 17.5 12.8 38 | piece=55
chicken legs/leg quarters/chicken quarters/chicken leg quarters/chicken parts/chicken marylands/marylands/chicken pieces/chicken portions/braai chicken/chicken curry cut/cut up chicken/hindquarters | 05075 214 16.4 15.9 27 | piece=200
+ cooked | 05078 184 24 9 | piece=130
split chicken breasts/bone in chicken breasts | 05057 172 20.9 9.2 20 | piece=290
cornish hens/game hens | 05307 200 17.1 14 39 | piece=336
liver/chicken livers/beef liver/giblets/chicken hearts/pork liver/lamb liver/lambs liver/calf liver/venison liver/deer liver/lambs kidneys/pigs kidneys/beef kidney/pork kidney/lamb kidney/ox kidney/lambs fry/offal/organ meat/sweetbreads | 13325 135 20.4 3.6
tongue/beef tongue/oxtail | 13339 224 14.9 16.1 16
turkey breast | 05191 157 21.9 7 10
duck/magret/duck legs/confit duck | 05139 404 11.5 39.3 28 | piece=1270
goose | 05146 371 15.9 33.6 19
pheasant/quail/grouse/duck breast/goose breast/mallard/wild duck/partridge/pigeon/guinea fowl/ptarmigan/woodcock/chukar | 05154 133 23.6 3.6 24
lean ground beef/ground sirloin/lean mince/lean beef mince/lean hamburger/lean beef/lean minced beef/round mince/ground round/premium mince/extra lean mince/extra lean ground beef | 23472 152 20.9 7
stewing beef/stew meat/stew beef/beef stew meat/beef cubes/beef chunks/beef tips/stir fry beef/fajita meat/beef strips/braising steak/stewing steak/diced beef/beef shank/soup meat/chuck tender/mock tender/gravy beef/shin beef/beef shin/casserole steak/casserole beef/blade steak/beef schnitzel/kabob meat/philly steak/stew chunks/shaved beef/beef cheeks/osso buco | 23093 128 21.8 4.5
+ canned | 07043 115 18.6 3.7 | can=340 cup=227
roast beef | 07043 115 18.6 3.7 | slice=28
+ canned | 07043 115 18.6 3.7 | can=340 cup=227
round steak/cube steak/flank steak/london broil/minute steak/round roast/rump roast/eye round/top round/bottom round/sirloin tip/sirloin roast/swiss steak/silverside/topside/flank | 13891 166 22.1 7.9
pot roast/chuck roast/beef roast/roast/arm roast/chuck steak/chuck/beef joint/blade roast | 13809 244 19.2 18 10
+ canned | 07043 115 18.6 3.7 | can=340 cup=227
ribeye/rib eye/ribeye steak/rib steak/prime rib/rib roast/filet mignon/beef tenderloin/tenderloin steak/scotch fillet/delmonico/cube roll/eye fillet/fillet steak | 23201 244 18.9 18.7 4 | piece=290
tbone/bone steak/porterhouse | 23005 223 20.1 15.2 25 | piece=340
brisket/beef brisket | 13803 251 18.4 19.1 1
corned beef brisket | 13346 198 14.7 14.9 1
short ribs/beef ribs/beef short ribs | 13147 388 14.4 36.2 27
pork chops/chops/loin chops/pork steaks/pork cutlets | 10036 170 20.7 9 25 | piece=180
pork loin/pork loin roast/pork sirloin | 10224 166 21.3 8.3 16 | chop=170
pork tenderloin/tenderloin/pork fillet | 10218 120 20.6 3.5 5 | piece=500
pork shoulder/pork butt/boston butt/pork roast/picnic roast/shoulder roast/pork joint/ham hocks/pork hocks/country ribs/country style ribs/pork picnic/pork blade/pork neck/boston butts/pork leg/leg pork/pork knuckle/pork shank | 10080 186 17.4 12.4 24
pork belly/side pork/jowl/jowls/pork jowl/hog jowl/side meat/pork rashers/belly pork | 10005 518 9.3 53 7
ground lamb/lamb mince/minced lamb/mutton mince/ground mutton/lamb burgers/lamb keema | 17224 282 16.6 23.4
veal | 17088 144 19.4 6.8 31
goat/goat meat/mutton curry cut/chevon/cabrito | 17168 109 20.6 2.3
ground venison/venison burger/deer burger/ground deer/ground elk/elk burger/ground bison/ground moose/moose burger/roo mince/kangaroo mince/venison mince/elk mince/ostrich mince/bison burger/ground buffalo/ground antelope/ground caribou/moose mince/ground bear/deer hamburger | 17343 157 21.8 7.1
italian sausage/bratwurst/brats/kielbasa/polish sausage/smoked sausage/andouille/smokies/italian links/hot links/brat links | 07075 320 12 28.7 | piece=85 link=85 pack=400
chorizo | 07019 455 24.1 38.3 | link=60
canadian bacon/back bacon/peameal bacon/short cut bacon/shortcut bacon/bacon medallions/middle bacon | 10130 110 20.3 2.6 | slice=20
prosciutto/country ham/jamon/jamon serrano/serrano ham/parma ham/country ham slices/bresaola | 10141 195 27.8 8.3 | pack=85
pepperoni/peperoni | 07057 504 19.2 46.3 | pack=170
smoked salmon/lox | 15077 117 18.3 4.3 | pack=113
+ canned | 15084 129 19.7 5 | can=170 cup=225
tuna steaks/ahi/ahi tuna/swordfish/yellowfin/yellowfin loin/tuna loin/marlin/bonito | 15127 109 24.4 0.5 | piece=150
squid/calamari/octopus/seafood mix/mixed seafood | 15175 92 15.6 1.4
imitation crab/surimi/crab sticks | 15109 99 15.2 0.9 | pack=227
boneless pork chops | 10062 155 21.6 6.9 | piece=170
lunch meat/lunchmeat/lunch meet/deli meat/cold cuts/pastrami/sandwich meat/smoked meat/montreal smoked meat | 13355 147 21.8 5.8 | pack=200 slice=28
gizzards/chicken gizzards | 05023 94 17.7 2.1
heart/beef heart | 13321 112 17.7 3.9 29
deli ham/thin ham/shaved ham/ham slices/lunch ham | 07028 107 16.9 4 | pack=227 slice=20
chicken sausage/turkey sausage | 07976 183 21.4 4.5 | piece=80 link=80 pack=340
ground turkey breast/extra lean ground turkey | 05662 112 23.6 1.9
black pudding/blood sausage/white pudding/haggis/scrapple/goetta | 07005 379 14.6 34.5
ham steak/gammon steaks | 10149 122 19.6 4.2 | piece=200 pack=200
smoked haddock/smoked cod/smoked fish/finnan haddie/smoked whitefish | 15035 116 25.2 1 | fillet=150
+ canned | 15084 129 19.7 5 | can=100 cup=170
catfish/catfish nuggets | 15010 95 16.4 2.8 | fillet=159
razor clams | 15157 86 14.7 1
spiral ham/bone in ham/half ham | 10901 129 18.7 5.8 15
real bacon bits/bacon crumbles/bacon pieces | 10862 468 33.9 35.1 | jar=85 bag=85
pheasant breasts/grouse breasts/dove breasts | 05155 133 24.4 3.2
sockeye/red salmon/pink salmon/sockeye salmon/keta salmon | 15085 131 22.2 4.7 | piece=150 fillet=150
+ canned | 15084 129 19.7 5 | can=170 cup=225 pouch=70
`;
