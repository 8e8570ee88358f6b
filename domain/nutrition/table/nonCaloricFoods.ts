// `foodTable.ts` describes the format and credits the source.

export const NON_CALORIC = `
salt/pickling salt/canning salt | 02047 0 0 0
baking soda | 18372 0 0 0
black pepper | 02030 0 0 0
spices/seasoning/taco seasoning/cloves/cream tartar/ground ginger/ginger powder/mustard powder/pepper flakes/chili flakes/coriander seeds/cumin seeds/mustard seeds/fennel seeds/celery seeds/caraway/anise/allspice berries/ancho/pumpkin pie spice/bay leaf/mace/marjoram/saffron/savory/tarragon/fenugreek/chervil/dill seed/dill weed/anise seed/poppy seeds/peppercorns/cayenne/cayenne pepper/lemon pepper/poultry seasoning/garam masala/msg/meat tenderizer/citric acid/alum/liquid smoke/food coloring/dough enhancer/nutmeg/allspice/cardamom/coriander/star anise/five spice/zaatar/sumac/italian seasoning/steak seasoning/seasoning mix/seasoned salt/old bay/rub/pickling spice/juniper berries/asafoetida/crushed red pepper/red pepper flakes/white pepper/chili seasoning/fajita seasoning/ground mustard/tajin/sazon | 02009 0 0 0
mixed herbs/herbs/oregano/bay leaves/basil/parsley/cilantro/thyme/rosemary/sage/dill/chives/mint/lemongrass/herbes provence | 02027 0 0 0
garlic powder/garlic granules | 02020 0 0 0
onion powder | 02026 0 0 0
paprika | 02028 0 0 0
chilli powder/chili powder | 02009 0 0 0
cumin | 02014 0 0 0
cinnamon | 02010 0 0 0
turmeric | 02043 0 0 0
curry powder | 02015 0 0 0
vanilla extract/vanilla/extract/flavoring/maple flavoring/almond extract/mapleine | 02050 0 0 0
coffee/coffee beans/instant coffee/coffee pods/cold brew | 14209 0 0 0
tea/herbal tea | 14355 0 0 0
water/sparkling water/seltzer/club soda | 14555 0 0 0
diet soda/diet coke/diet pepsi/coke zero/sweetener/stevia/splenda/erythritol/monk fruit/crystal light/sucralose | 14146 0 0 0
`;
