import type { ReceiptLanguage } from './receiptLanguage';

export const GERMAN: ReceiptLanguage = {
  receiptWords: {
    total:
      'summe gesamt gesamtbetrag gesamtsumme zuzahlen endsumme endbetrag zahlbetrag',
    subtotal: 'zwischensumme warenwert',
    totalFiller: 'euro posten artikel',
    tax: 'mwst ust steuer mehrwertsteuer',
    taxIncluded: 'inkl',
    taxExcluded: 'zzgl exkl',
    charge:
      'pfand leergut leerg einwegpfand mehrwegpfand pfandruckgabe liefergebuhr versandkosten aufrundung spende',
    discount:
      'rabatt preisvorteil sofortrabatt frischerabatt aktionsrabatt nachlass ersparnis gespart',
    nonProduct: `ruckgeld rueckgeld geg gegeben kartenzahlung kreditkarte girocard payback punkte punktestand guthaben
      kassenbon kundenbeleg beleg tse uid storno auszahlung`,
    administrative: 'bar bargeld karte ec betrag brutto netto euro eur posten',
    header: 'str strasse straße platz allee gmbh markt filiale danke dank',
    detail: 'handeingabe bon',
    unitPrice: 'einzelpreis stuckpreis',
    count: 'stk stck stuck stueck menge',
    unavailable: 'nichtlieferbar nichtverfugbar ausverkauft',
  },
  productWords: {
    headPosition: 'last',
    hasCompounds: true,
    endings: 'n e s en er es',
    spellings: 'ae=a oe=o ue=u ß=ss',
    rewrites: [[/\bh[-. ]?(voll)?(?=milch|sahne)/g, 'haltbar ']],
    falseFriends: 'dep disc',
    ignored: `und der die das aus von vom zum zur fur im art sort sortiert versch st stk stuck pck pckg packung fl btl ca je ger gem
      ja rewe edeka aldi lidl penny netto kaufland dm dmbio gut gunstig gg beste wahl feine welt milbona milsani alnatura enerbio
      naturland bioland demeter kbio regional heimat deutsch dt hausmarke kl klasse esl qs vlog`,
    translations: `
in: in | with: mit, m | no: ohne, o | free: frei | flavour: geschmack, aroma
organic: bio | fresh: frisch, fr | frozen: tk, tiefkuhl, tiefgekuhlt, gefroren | canned: dose, konserve | dried: getrocknet, trocken | pickled: eingelegt
white: weiss, hell | brown: braun | red: rot | green: grun | yellow: gelb | black: schwarz | dark: dunkel | wholemeal: vollkorn, vk
large: gross | small: klein | medium: mittel | mild: mild | spicy: scharf, pikant, wurzig | sweet: suss | fine: fein, zart | coarse: grob, kernig
natural: natur, pur, naturell | classic: klassik, klassisch, original | loose: lose | bag: netz, beutel, tute | bunch: bund | cup: becher, schale | jar: glas | bottle: flasche
sliced: scheibe, geschnitten, aufschnitt | grated: gerieben, gratin, reibe, geraspelt | ground: gemahlen | chopped: gehackt, stuckig | diced: wurfel | peeled: geschalt
smoked: gerauchert, raucher | roasted: gerostet, rost | cooked: gekocht, koch | salted: gesalzen | unsalted: ungesalzen | lean: mager | light: leicht, fettarm | lactose: laktose
mature: alt, mittelalt, gereift | mild: jung | virgin: nativ | filet: filet | farm: land, bauern, weide, hof, alpen | barn: bodenhaltung, freiland, freilandhaltung, bh
greek: griechisch | italian: italienisch | irish: irisch | vine: rispe, strauch | cooking: speise, festkochend, festk, mehligkochend, vorwiegend, vorw | creamy: cremig | seedless: kernlos
wheat: weizen, hartweizen, dinkel | rye: roggen | grain: korn, mehrkorn | baby: baby | mixed: gemischt, misch, bunt | ply: lagig | half: halb | iodized: jod
rice: reis | long grain: langkorn | pasta: nudel, teigwaren, spirelli, spiralen, spatzle, makkaroni | noodles: mie, instantnudel | oats: hafer, haferflocken | muesli: musli | cereal: cerealien
flour: mehl | cornstarch: speisestarke, starke | cornmeal: griess | barley: graupe, gerste | breadcrumbs: paniermehl, semmelbrosel | yeast: hefe | baking powder: backpulver | baking soda: natron
sugar: zucker, raffinade | cane sugar: rohrzucker | icing sugar: puderzucker | extract: vanillezucker, vanillinzucker | sweetener: sussstoff | salt: salz | sea salt: meersalz | black pepper: pfeffer
spices: gewurz | cinnamon: zimt | vanilla: vanille | herbs: krauter | basil: basilikum | parsley: petersilie | chives: schnittlauch | ginger: ingwer | powder: pulver | seasoning: edelsuss, fix, wurzmischung
oil: ol | olive: olive | canola: raps | sunflower: sonnenblume | vegetable: gemuse, pflanzen | vegetable oil: frittierol, bratol | vinegar: essig | mustard: senf | mayonnaise: remoulade | sauce: sosse, sauce, sugo | stock: bruhe, fond
tomato paste: tomatenmark | passata: passierte tomate, tomate passiert | canned tomatoes: pizzatomate, schaltomate | soup: suppe, terrine | stew: eintopf, gulaschtopf | pickles: gewurzgurke, essiggurke, cornichon
honey: honig | blossom: bluten | jam: konfiture, marmelade, fruchtaufstrich, gelee | spread: aufstrich, streich, creme | chocolate spread: nuss nougat creme | syrup: sirup | peanut butter: erdnusscreme, erdnussmus | applesauce: apfelmus, apfelmark
lentils: linse | beans: bohne | kidney: kidney | chickpeas: kichererbse | peas: erbse | corn: mais | soy: soja | green beans: brechbohne, buschbohne
milk: milch | long life: haltbar | whole milk: vollmilch | buttermilk: buttermilch | evaporated milk: kondensmilch, kaffeesahne | butter: butter, markenbutter, sussrahmbutter | cream: sahne, rahm | whipping: schlag
sour cream: schmand, saure sahne, sauerrahm | yogurt: joghurt, jogurt, jogh | curd: quark | cream cheese: frischkase | cottage cheese: huttenkase, korniger frischkase | pudding: pudding, milchreis, griessbrei
cheese: kase, butterkase, bergkase, tilsiter, maasdamer | feta: hirtenkase, schafskase | emmental: emmentaler | edam: edamer | eggs: ei, eier | ice cream: eis, eiscreme
bread: brot, toast, buttertoast | buns: brotchen, semmel, schrippe, weck | crispbread: knackebrot, zwieback | cake: kuchen, torte | tortilla: tortilla | pastry: geback, tasche, schnecke, plunder, brezel, laugenstange | dough: teig | waffles: waffel | rice cakes: reiswaffel
chicken: hahnchen, huhn, huhner, geflugel, haehn | breast: brust | thigh: schenkel, keule | turkey: pute | beef: rind | pork: schwein | lamb: lamm | mince: hack, hackfleisch, gehacktes | stewing: gulasch, fleisch
ham: schinken | bacon: speck | sausages: wurst, wurstchen, bratwurst | hot dogs: wiener, bockwurst | luncheon meat: leberwurst, teewurst, lyoner, mortadella, leberkase, fleischwurst | meatballs: frikadelle
fish: fisch, pangasius, kabeljau | salmon: lachs | pollock: seelachs | tuna: thunfisch | fish fingers: fischstabchen | shrimp: garnele | mackerel: makrele, hering | sardines: sardine
apple: apfel | banana: banane | orange: orange, apfelsine | lemon: zitrone | lime: limette | mandarin: mandarine, clementine | grape: traube, weintraube, tafeltraube | pear: birne | peach: pfirsich | nectarine: nektarine
strawberry: erdbeer | raspberry: himbeer | blueberry: heidelbeer, blaubeer | berry: beere | cherry: kirsch | plum: pflaume, zwetschge | apricot: aprikose | pineapple: ananas | avocado: avocado | melon: melone | watermelon: wassermelone | fruit: obst, frucht, multivitamin
potato: kartoffel, erdapfel, drillinge | onion: zwiebel, gemusezwiebel, zwiebel gemuse | spring onion: lauchzwiebel, fruhlingszwiebel | garlic: knoblauch | leek: lauch, porree | carrot: mohre, karotte | tomato: tomate | cucumber: gurke, salatgurke
bell pepper: paprika, spitzpaprika | chillies: peperoni | salad: salat | lettuce: lollo, kopfsalat, eisbergsalat, eisberg, romanasalat, salatherzen | greens: feldsalat | rocket: rucola | spinach: spinat | cabbage: kohl, weisskraut, rotkraut, blaukraut | sauerkraut: sauerkraut
cauliflower: blumenkohl | sprouts: rosenkohl | turnip: kohlrabi | broccoli: brokkoli | mushroom: champignon, pilz | celery: sellerie | pumpkin: kurbis, hokkaido | asparagus: spargel | radish: radieschen | beets: rote bete | aubergine: aubergine
nuts: nuss | peanut: erdnuss | almond: mandel | hazelnut: haselnuss | walnut: walnuss | raisins: rosine, sultanine | coconut: kokos | seeds: kern, samen
chocolate: schokolade, schoko, zartbitter, praline | cocoa: kakao | hot chocolate: nesquik, kaba | cookies: keks, butterkeks, spekulatius, lebkuchen | bars: riegel, schnitte | candy: bonbon, fruchtgummi, goldbaren, lakritz | gum: kaugummi | pretzels: salzstange | snacks: flips
fries: pommes | dumplings: maultasche, knodel, klosse | meal: gericht, pfanne, auflauf | pizza: flammkuchen | mashed potatoes: kartoffelpuree
coffee: kaffee, caffe | instant: loslich | tea: tee | iced tea: eistee | juice: saft, nektar, direktsaft | drink: getrank, schorle | lemonade: limonade, limo | water: wasser | mineral: mineral | sparkling water: sprudel | beer: bier, pils, radler, weissbier | wine: wein, sekt
toilet paper: toilettenpapier, klopapier, toipa | paper towels: kuchenrolle, kuchentucher, haushaltstucher | tissues: taschentuch, taschentucher, tempo, kosmetiktucher | napkins: serviette | baking paper: backpapier | coffee filters: filtertute, kaffeefilter
trash bags: mullbeutel, mullsack | freezer bags: gefrierbeutel | carrier bag: tragetasche, papiertasche, papiertute, knotenbeutel | foil: alufolie | cling film: frischhaltefolie | batteries: batterie | candles: kerze, teelicht
dish soap: spulmittel | dishwasher tablets: spulmaschinentabs, geschirr reiniger, geschirrspultabs | rinse aid: klarspuler | detergent: waschmittel, waschpulver | softener: weichspuler | cleaner: reiniger, scheuermilch | toilet: wc | glass cleaner: glasreiniger | sponges: schwamm
soap: seife | hand soap: flussigseife, handseife, cremeseife | shower gel: duschgel, dusche | conditioner: spulung | toothpaste: zahnpasta, zahncreme | toothbrush: zahnburste | floss: zahnseide | mouthwash: mundspulung
lotion: handcreme, korpermilch | sunscreen: sonnenmilch, sonnencreme | razors: rasierer | pads: binde, slipeinlage | plasters: pflaster | diapers: windel | baby wipes: feuchttucher | cat: katze | dog: hund | food: futter, nahrung | cat litter: katzenstreu | flowers: blumen, strauss
`,
  },
};
