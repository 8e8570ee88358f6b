import type { ReceiptLanguage } from './receiptLanguage';

export const FRENCH: ReceiptLanguage = {
  receiptWords: {
    total: 'apayer netapayer resteapayer montantdu',
    subtotal: 'soustotal',
    totalFiller: 'ttc payer montant article articles euros achats',
    tax: 'tva tps tvq',
    charge: 'consigne livraison ecoparticipation arrondi',
    discount: 'remise remises rabais reduction avantage avantages',
    nonProduct:
      'rendu especes bancaire siret fidelite cagnotte caisse telephone',
    administrative: `cb sans contact carte cheque epicerie cremerie liquides surgeles boucherie charcuterie boulangerie
      poissonnerie traiteur entretien hygiene salee sucree`,
    header: 'rue magasin bienvenue merci',
    detail: 'poids pesee',
    unitPrice: 'prixunitaire',
    count: 'qte quantite',
    each: 'unite',
    unavailable: 'indisponible manquant nonlivre',
  },
  productWords: {
    headPosition: 'first',
    hasCompounds: false,
    endings: 's e es x',
    spellings: 'œ=oe',
    rewrites: [
      [
        /\b[dl](?=olive|orange|ail|oeuf|avoine|amande|huile|eau|ananas|agneau|oignon|abricot|erable)/g,
        '',
      ],
      [/\bs\//g, 'sans '],
      [/\b1\/2 ?(?=[es])/g, 'demi '],
    ],
    falseFriends: 'crf dep the',
    ignored: `de du des la le les et au aux pour sur lot pce pces mg mr crf bte pqt cat cal origine
      carrefour auchan leclerc casino monoprix franprix intermarche lidl aldi repere paturages village simpl`,
    translations: `
in: en | with: avec | no: sans, ss | flavour: saveur, gout, aromatise
organic: bio | fresh: frais, fraiche | frozen: surgele, surg | canned: conserve, boite | dried: sec, seche | pickled: marine
white: blc, blanc, blanche | brown: roux, brun | red: rouge, rge | green: vert | yellow: jaune | black: noir | wholemeal: complet | whole: entier
large: gros, grand | small: petit | medium: moyen | mild: doux, douce | spicy: fort, epice | fine: fin | thick: epais, epaisse | natural: nature, naturel, pur | classic: classique, tradition, superieur, sup
loose: vrac | bag: sachet, filet | cup: barquette, pot, bq | jar: bocal | bottle: brk, bouteille, brique, pet | bunch: botte | piece: piece, morceau | block: plaquette, tablette
sliced: tranche, tr, emince | grated: rape | ground: moulu, hache | crushed: concasse | peeled: pele | smoked: fume | roasted: grille, roti | cooked: cuit | salted: sale, demi sel
skimmed: ecreme | semi: demi | virgin: vierge | farm: fermier, plein air, label rouge | greek: grec, grecque | french: france, francais | light: allege, leger | liquid: liquide | vine: grappe | mixed: melange
wheat: ble | rye: seigle | soft: mie, moelleux | short: rond | pasteurized: pasteurise, past, uht | stewing: saute | steam: vapeur
rice: riz | pasta: pates, coquillette, torsade, nouille | oats: avoine, flocon avoine | cereal: cereale | couscous: semoule | bulgur: boulgour
flour: farine | cornstarch: fecule, maizena | breadcrumbs: chapelure | yeast: levure | baking powder: levure chimique | sugar: sucre, sucre poudre, sucre en poudre | brown sugar: cassonade | salt: sel | black pepper: poivre
cinnamon: cannelle | vanilla: vanille | herbs: herbe | parsley: persil | basil: basilic | chives: ciboulette | mint: menthe | coriander: coriandre | ginger: gingembre | powder: poudre
oil: huile | olive: olive | sunflower: tournesol | canola: colza | vinegar: vinaigre | mustard: moutarde | sauce: sauce, sce | stock: bouillon | tomato paste: concentre tomate | passata: coulis tomate, puree tomate | canned tomatoes: pulpe tomate
soup: soupe, veloute, potage | stew: cassoulet, ratatouille, choucroute | honey: miel | jam: confiture | chocolate spread: pate tartiner | peanut butter: beurre cacahuete | syrup: sirop | applesauce: compote
lentils: lentille | beans: haricot, flageolet | kidney beans: haricot rouge | chickpeas: pois chiche | peas: petit pois, pois | corn: mais | soy: soja
milk: lait | condensed milk: lait concentre | butter: beurre | cream: creme | sour cream: creme fraiche, creme epaisse | yogurt: yaourt, yrt | curd: fromage blanc, faisselle | pudding: creme dessert, flan, riz lait, liegeois, danette
cheese: fromage, comte, reblochon, raclette, coulommiers, tomme, cantal, morbier, mimolette, chevre, buche chevre | cream cheese: fromage frais, fromage tartiner | eggs: oeuf | ice cream: glace, creme glacee
bread: pain | brioche: pain lait | pastry: pain chocolat, viennoiserie, chausson | crispbread: biscotte | cake: gateau, madeleine, quatre quart | pie: tarte, tourte | dough: pate, pate feuilletee, pate brisee, pate pizza | pancakes: crepe, galette | waffles: gaufre
chicken: poulet, plt, volaille | chicken breast: filet poulet, blanc poulet, escalope poulet | thigh: cuisse | turkey: dinde | beef: boeuf | pork: porc | lamb: agneau | veal: veau | duck: canard | ground beef: steak hache, viande hachee
ham: jambon, jbn | bacon: lardon, poitrine | sausages: saucisse, merguez | hot dogs: knack, knacki | salami: saucisson, rosette | luncheon meat: rillette, terrine, pate campagne | nuggets: cordon bleu | meal: poelee, plat, hachis | salad: taboule
fish: poisson | salmon: saumon | cod: cabillaud | hake: colin | trout: truite | tuna: thon | hummus: hoummous | mackerel: maquereau | shrimp: crevette | mussels: moule | crab: surimi | fish fingers: batonnet pane, poisson pane
apple: pomme | banana: banane | lemon: citron | lime: citron vert | mandarin: mandarine | grape: raisin | raisins: raisin sec | pear: poire | peach: peche | strawberry: fraise | raspberry: framboise | blueberry: myrtille
cherry: cerise | plum: prune | prunes: pruneau | apricot: abricot | pineapple: ananas | watermelon: pasteque | mango: mangue | avocado: avocat | grapefruit: pamplemousse, pomelo | berries: fruit rouge
potato: pomme terre, pdt, patate | sweet potato: patate douce | onion: oignon | shallot: echalote | garlic: ail | leek: poireau | carrot: carotte | tomato: tomate | cucumber: concombre | bell pepper: poivron | chillies: piment
lettuce: salade, laitue, batavia | greens: mache, endive | rocket: roquette | spinach: epinard | cabbage: chou | cauliflower: chou fleur | broccoli: brocoli | mushroom: champignon, champignon paris | celery: celeri
pumpkin: potiron, potimarron, courge | asparagus: asperge | radish: radis | beets: betterave | turnip: navet | vegetable: legume, vegetal | pickles: cornichon
peanut: cacahuete, arachide | almond: amande | hazelnut: noisette | walnut: noix | cashew: noix cajou, cajou | coconut: noix coco, coco | seeds: graine
chocolate: chocolat, choco | cookies: sable, petit beurre, gaufrette | bars: barre | candy: bonbon | fries: frite | mashed potatoes: puree
coffee: cafe | instant: soluble | coffee pods: dosette | tea: the | herbal tea: infusion, tisane | juice: jus | drink: boisson | lemonade: limonade | water: eau | spring: source | mineral: mineral | sparkling: gazeuse, petillant | beer: biere | wine: vin | cider: cidre
bubble bath: bain moussant | toilet paper: papier toilette, papier hygienique, pq | paper towels: essuie tout, sopalin | tissues: mouchoir | napkins: serviette | baking paper: papier cuisson | foil: aluminium, alu | cling film: film
trash bags: sac poubelle | freezer bags: sac congelation | carrier bag: sac, cabas | batteries: pile | candles: bougie | dish soap: liquide vaisselle, vaisselle | dishwasher tablets: lave vaisselle
detergent: lessive | softener: adoucissant, assouplissant | bleach: javel, eau javel | cleaner: nettoyant, gel wc, vinaigre menager | sponges: eponge | gloves: gant
soap: savon | shower gel: gel douche, douche | shampoo: shampooing, shampoing, shp | conditioner: apres shampooing | toothpaste: dentifrice | toothbrush: brosse dent | razors: rasoir | lotion: creme main, lait corps
pads: serviette hygienique | plasters: pansement | diapers: couche | wipes: lingette | baby: bebe | cat: chat | dog: chien | food: croquette, patee | litter: litiere
`,
  },
};
