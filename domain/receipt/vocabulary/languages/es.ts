import type { ReceiptLanguage } from './receiptLanguage';

export const SPANISH: ReceiptLanguage = {
  receiptWords: {
    total: 'importe apagar',
    totalFiller: 'art pagar compra importe euros articulos',
    tax: 'iva igic impuestos imponible',
    taxIncluded: 'incluido incluidos',
    charge: 'envio redondeo donacion fianza parking',
    discount: 'descuento descuentos dto promocion oferta cupon ahorro',
    nonProduct: `efectivo tarjeta tarj bancaria cambio entregado devolucion devoluciones factura telefono cif nif gracias
      descripcion puntos`,
    header: 'calle avda avenida ctra carretera',
    detail: 'peso neto',
    unitPrice: 'preciounitario',
    count: 'ud uds cantidad',
    each: 'unidad',
    unavailable: 'nodisponible agotado',
  },
  productWords: {
    headPosition: 'first',
    hasCompounds: false,
    endings: 's es o a os as',
    spellings: '',
    rewrites: [
      [/\bs\//g, 'sin '],
      [/\bc\//g, 'con '],
      [/^(\W*\d* ?)q\b/g, '$1queso'],
      [/\bt\. ?cherry/g, 'tomate'],
    ],
    falseFriends: 'dep disc',
    ignored: `de del la el los las al para un und unid ud uds pz pack paq
      hacendado deliplus bosque verde carrefour dia eroski consum alcampo auchan lidl aldi milbona`,
    translations: `
in: en | with: con | no: sin | flavour: sabor
organic: eco, bio, ecologic | fresh: fresc | frozen: congelad, ultracongelad, cong | canned: lata, conserva | dried: sec, deshidratad | pickled: encurtid
white: blanc | brown: moren | red: roj, tinto | green: verde | yellow: amarill | black: negr | wholemeal: integral | whole: enter
large: grande, gordo, gruesa | small: pequen | medium: median | mild: suave, tiern | spicy: picante | sweet: dulce | fine: fin | classic: clasic, tradicional, caser
loose: granel | bag: malla, bolsa | cup: tarrina, bandeja, vaso | jar: tarro, frasco, bote | bottle: botella, garrafa, brik | bunch: manojo | family: familiar | double: doble
sliced: loncha, lonch, rodaja, laminad, cortad, rebanad | grated: rallad | ground: molid, picad | crushed: triturad | diced: trocead, taco, dado | peeled: pelad | smoked: ahumad | roasted: tostad, asad | cooked: cocid, confit
salted: salad | skimmed: desnatad, descremad | semi: semi | semi skimmed: semidesnatad | lactose: lactosa, lact | mature: curad, semicurad, viejo | virgin: virgen | filet: filete, lomo | farm: camper | greek: grieg | light: liger, claro
wheat: trigo | rye: centeno | long: largo | short: redondo | vine: rama | mixed: mezcla, mixt, variad | liquid: liquid | pitted: hueso | baking: reposteria | soft: molde | local: canario, canarias
rice: arroz | pasta: fideo, helice, espiral, tiburon, pajarita, pluma | spaghetti: espagueti | macaroni: macarron | tagliatelle: tallarin | corn flakes: copo maiz | oats: avena, copo avena | cereal: cereal | couscous: cuscus
flour: harina | cornstarch: maicena, maizena | breadcrumbs: pan rallado | yeast: levadura | baking soda: bicarbonato | sugar: azucar | sweetener: edulcorante | salt: sal | black pepper: pimienta
spices: especia | paprika: pimenton | cinnamon: canela | cumin: comino | vanilla: vainilla | parsley: perejil | basil: albahaca | ginger: jengibre | powder: polvo
oil: aceite | olive: oliva, aceituna | sunflower: girasol | vinegar: vinagre | mustard: mostaza | mayonnaise: mayonesa | sauce: salsa | pasta sauce: tomate frito | stock: caldo | pickles: pepinillo
soup: sopa, gazpacho, salmorejo, crema calabaza, crema verdura | stew: fabada, guiso | honey: miel | jam: mermelada, confitura | spread: crema, untar | peanut butter: crema cacahuete, mantequilla cacahuete | chocolate spread: crema cacao, nocilla
lentils: lenteja | beans: alubia, judia, frijol | green beans: judia verde, judia plana, judia redonda, ejote | chickpeas: garbanzo | peas: guisante | corn: maiz | soy: soja
milk: leche | condensed: condensad | evaporated: evaporad | butter: mantequilla | margarine: margarina | cream: nata | yogurt: yogur, bifidus | pudding: natilla, flan, postre, arroz con leche | shake: batido
cheese: queso, queso pizza, queso rallado pizza | cream cheese: queso untar, queso crema | cottage cheese: requeson | eggs: huevo | ice cream: helado, cono, minicono | ice: hielo
bread: pan, barra, hogaza, chapata | buns: pan hot dog, pan hamburguesa, pan burger, panecillo, bollo | breadsticks: pico, colin | crispbread: biscote | cake: tarta, bizcocho, pastel | muffins: magdalena | pastry: napolitana, ensaimada, empanada, empanadilla | dough: masa, base pizza, hojaldre | croissants: cruasan | rice cakes: tortita
chicken: pollo | breast: pechuga | thigh: muslo, contramuslo | wing: ala, alita | turkey: pavo | beef: ternera, vacuno | pork: cerdo, costilla | lamb: cordero | duck: pato | mince: carne picada | burgers: hamburguesa | meatballs: albondiga
ham: jamon, serrano, york, paleta | bacon: beicon, panceta | sausages: salchicha, longaniza | salami: salchichon, fuet | luncheon meat: mortadela, fiambre | croquettes: croqueta | meal: tortilla patata, plato | lasagne: lasana
fish: pescado | hake: merluza | cod: bacalao | sea bass: lubina, dorada | tuna: atun, bonito | sardines: sardina, sardinilla | anchovies: anchoa | mackerel: caballa | shrimp: gamba, langostino, camaron | mussels: mejillon | squid: calamar, sepia
apple: manzana, manz | banana: platano | orange: naranja | lemon: limon | lime: lima | mandarin: mandarina, clementina | grape: uva | pear: pera | peach: melocoton, paraguayo, durazno | strawberry: fresa, freson | raspberry: frambuesa | blueberry: arandano
cherry: cereza | plum: ciruela | apricot: albaricoque | pineapple: pina | watermelon: sandia | avocado: aguacate | fruit: fruta | nuts: fruto seco
potato: patata, papa | sweet potato: boniato, batata | onion: cebolla | spring onion: cebolleta | garlic: ajo | leek: puerro | carrot: zanahoria | tomato: tomate, jitomate | plum tomato: tomate pera | salad tomato: tomate ensalada | cucumber: pepino
bell pepper: pimiento | salad: ensalada, ensaladilla | lettuce: lechuga, cogollo | greens: canonigo, brote | rocket: rucula | spinach: espinaca | cabbage: col, repollo | cauliflower: coliflor | broccoli: brocoli | zucchini: calabacin | aubergine: berenjena
mushroom: champinon, seta | celery: apio | pumpkin: calabaza | asparagus: esparrago | artichoke: alcachofa | beets: remolacha | vegetable: verdura, vegetal, menestra
peanut: cacahuete | almond: almendra | hazelnut: avellana | walnut: nuez, nueces | cashew: anacardo | pistachio: pistacho | raisins: pasa | coconut: coco | seeds: semilla, pipa
chocolate: choco, bombon | cookies: galleta | bars: barrita | candy: golosina, caramelo, gominola, turron | gum: chicle | potato chips: patata churreria, patata frita, patata lisa, patata ondulada | fries: patata gajo, patata prefrita | popcorn: palomita
coffee: cafe | instant: soluble | decaf: descafeinad | capsule: capsula | tea: te | herbal tea: infusion, manzanilla | juice: zumo, jugo | drink: bebida | cola: cola | soda: refresco, gaseosa | water: agua | sparkling water: agua con gas | beer: cerveza | wine: vino, cava
toilet paper: papel higienico, higienico | paper towels: papel cocina, rollo cocina, rollo hogar | tissues: panuelo | napkins: servilleta | baking paper: papel horno, papel vegetal | foil: papel aluminio, aluminio | cling film: film
trash bags: bolsa basura, basura | freezer bags: bolsa congelacion | carrier bag: bolsa plastico, bolsa papel, bolsa rafia | batteries: pila | candles: vela | dish soap: lavavajillas | dishwasher tablets: lavavajillas pastilla, pastilla lavavajillas
detergent: detergente | softener: suavizante | bleach: lejia | stain remover: quitamanchas, disuelvemanchas | cleaner: limpiador, friegasuelos, limpiacristales | sponges: estropajo, esponja | cloths: bayeta | gloves: guante | freshener: ambientador
soap: jabon | hand soap: jabon mano | shower gel: gel bano, gel ducha | shampoo: champu | conditioner: acondicionador | toothpaste: dentifrico, pasta diente, pasta dental | toothbrush: cepillo dental, cepillo diente | mouthwash: enjuague | deodorant: desodorante
lotion: crema mano, crema facial, leche corporal, locion | pads: compresa, protegeslip | diapers: panal | wipes: toallita | baby: bebe | cat: gato | dog: perro | food: comida, pienso | litter: arena
`,
  },
};
