// Product table. `productTables.ts` describes the format.

export const SUPPLIES = `
toilet paper/toilet roll/toilet tissue/bath tissue/bathroom tissue/loo roll/tp | | charmin, andrex, cottonelle, quilton, angel soft, quilted northern, cashmere, sorbent
paper towels/kitchen roll/kitchen towels/kitchen paper | | plenty, bounty, spongetowels
tissues/facial tissues/facial | | kleenex, scotties
napkins/serviettes
trash bags/garbage bags/bin bags/bin liners/refuse sacks/refuse/rubbish bags/kitchen bags/tidy bags/trash liners/trash
freezer bags/storage bags/sandwich bags/zipper bags/food bags/resealable bags/snack bags | | ziploc
carrier bag/reusable bag/shopping bag/paper bag/carry bag/tote
aluminum foil/foil/aluminium foil/tin foil/alfoil | | reynolds wrap
plastic wrap/cling film/cling wrap/clingfilm/saran/glad wrap
baking paper/parchment/greaseproof/wax paper
dish soap/washing liquid/dishwashing liquid/dish liquid/dish detergent | | dawn, sunlight dish, palmolive dish, fairy liquid, hand dish, morning fresh
dishwasher tablets/dishwasher detergent/dishwasher pods/dishwasher/dishwashing tablets/dish tabs | | cascade, finish
rinse aid/dishwasher salt/dishwasher cleaner
laundry detergent/detergent/laundry/washing powder/laundry liquid/laundry powder/tide powder/laundry soap | laundry pods/laundry capsules/detergent pods | tide, persil, ariel, gain, omo, cold power, surf, purex, radiant
fabric softener/softener/fabric conditioner | | downy, lenor
dryer sheets
scent booster/beads
stain remover | | oxiclean, vanish
bleach | | domestos, javex
cleaner/cleaning spray/disinfectant/all purpose cleaner/surface spray | glass cleaner, toilet cleaner, floor cleaner | lysol, dettol, pine sol, fabuloso
glass cleaner | | windex
polish
sponges/scourers/scrubber
cloths
gloves
air freshener/freshener | | febreze, glade, air wick
soap | bar soap/soap bar/beauty bar, hand soap/hand wash/handwash/liquid soap
hand soap | | softsoap, carex
bar soap | | irish spring
body wash/shower gel/bodywash/shower cream
bubble bath
face wash/cleanser/scrub/mask
hand sanitizer/hand sanitiser/sanitizer/sanitiser
shampoo | | head shoulders
conditioner
hair spray/hairspray/hair
toothpaste/tooth paste | | colgate, crest, sensodyne, aquafresh
toothbrush/tooth brush
floss/dental floss
mouthwash/mouth wash | | listerine
deodorant/antiperspirant/deo | | rexona, speed stick, old spice, mitchum
lotion/serum/moisturiser/moisturizer/hand cream/face cream/body cream/body butter/baby oil/essential oil
lip balm/balm/lip
sunscreen/sun cream/spf
razors/blades | | gillette
shaving cream/shave/shaving
tampons | | tampax
sanitary pads/period pads/pads/sanitary towels/panty liners
cotton buds/cotton swabs
cotton wool/cotton balls/cotton pads
epsom salt/bath salts
pain reliever/pain relief/painkillers | ibuprofen, paracetamol/acetaminophen, aspirin, naproxen
ibuprofen | | advil, nurofen, motrin
paracetamol | | tylenol, panadol
naproxen | | aleve
allergy relief/antihistamine/allergy/hayfever | | claritin, zyrtec, benadryl
cough medicine/cough syrup/cough
throat lozenges/lozenges/cough drops
antacid | | tums, gaviscon
vitamins/multivitamins | | centrum
supplements/fish oil/liver oil/protein powder
bandages/plasters/band aid/bandaid | | elastoplast
ointment
batteries | | duracell, energizer
light bulbs/lightbulbs
candles/tea lights
matches/lighter
charcoal/firewood
filters
training pants
diapers/nappies | | pampers, huggies, luvs
wipes | baby wipes/waterwipes/huggies wipes/pampers wipes, cleaning wipes/disinfecting wipes/disinfectant wipes/surface wipes/lysol wipes/clorox wipes, face wipes/facial wipes
baby formula/formula/infant milk | | similac, enfamil, aptamil
baby food/teething wafers | | gerber, organix
dog food/puppy food | | dog, puppy, pedigree, beneful, cesar
cat food/kitten food | | cat, kitten, whiskas, friskies, fancy feast, meow mix, felix, sheba
pet treats/dog snacks/dog treats/cat treats/dog biscuits/dog chews | | dentastix, milk bone, temptations, dreamies
cat litter/litter | | tidy cats, catsan, fresh step, scoop away
pet food | | purina, iams
bird seed
flowers/plant/bouquet/roses/tulips/orchid
greeting card/birthday card/gift card
magazine/book/newspaper
toy
trash can/pedal bin
basket/hamper/hanger/rack/mat
leash/collar/dog spray/dog toy/cat toy/dog bowl/dog bed
plates/cutlery/mug/pan/tray/container
cooker/maker/grinder/peeler/opener/dispenser/holder/brush
clothing/shirt/socks/shorts/pants/towel
`;
