/**
 * `abbreviation=expansion` pairs for what spelling rules cannot resolve: short
 * forms that fit several words, and irregular ones. A plus sign joins the words
 * of an expansion.
 */
export const ABBREVIATIONS = `
org=organic orgnc=organic og=organic orig=original dlx=deluxe dbl=double nat=natural reg=regular prem=premium asst=assorted
lg=large lrg=large lge=large med=medium sm=small sml=small xl=large pk=pack pkg=package ea=each ct=count
doz=dozen dz=dozen gal=gallon qt=quart btl=bottle bnch=bunch bch=bunch fam=family
wht=white whi=white brn=brown brwn=brown grn=green blk=black ylw=yellow yel=yellow yllw=yellow drk=dark dk=dark
whl=whole ln=lean rom=romaine tov=vine+tomato eng=english brit=british ess=essential lse=loose gh=greenhouse hh=hothouse sr=sour swt=sweet shrd=shredded shrp=sharp slcd=sliced slc=sliced sli=sliced chpd=chopped dcd=diced
grnd=ground grd=ground gr=ground bnls=boneless sknls=skinless sdls=seedless smkd=smoked rstd=roasted
unsltd=unsalted unslt=unsalted sltd=salted unswt=unsweetened hvy=heavy whp=whipping whip=whipping lt=light
frz=frozen frzn=frozen fz=frozen froz=frozen frsh=fresh tin=canned tinned=canned can=canned cnd=canned
sundried=dried dehydrated=dried gran=granulated ap=all+purpose xv=extra+virgin ev=extra+virgin grk=greek ital=italian
chkn=chicken chk=chicken ckn=chicken chic=chicken chick=chicken chix=chicken chx=chicken chck=chicken brst=breast thgh=thigh
bf=beef prk=pork trky=turkey turk=turkey bcn=bacon saus=sausage ssg=sausage stk=steak flt=fillet
chs=cheese chse=cheese chz=cheese ched=cheddar chdr=cheddar mozz=mozzarella moz=mozzarella parm=parmesan cott=cottage
mlk=milk btr=butter bttr=butter butr=butter crm=cream crmr=creamer yog=yogurt ygrt=yogurt ygt=yogurt marg=margarine
pb=peanut+butter pnut=peanut pnt=peanut alm=almond choc=chocolate chc=chocolate van=vanilla cinn=cinnamon
tom=tomato tmto=tomato pots=potato ptto=potato veg=vegetable vegie=vegetable ppr=pepper hny=honey
ban=banana appl=apple apl=apple straw=strawberry strwb=strawberry bluebry=blueberry rasp=raspberry cran=cranberry
avo=avocado broc=broccoli cuc=cucumber mush=mushroom lett=lettuce spin=spinach onin=onion grlc=garlic lmn=lemon
brd=bread bgl=bagel tort=tortilla flr=flour sgr=sugar slt=salt pwdr=powder pwd=powder bkg=baking bkng=baking
sce=sauce sc=sauce sau=sauce spag=spaghetti ndl=noodle bns=beans bn=beans vin=vinegar drsg=dressing drs=dressing bbq=barbecue
crkr=cracker ckr=cracker crck=cracker ckie=cookie cky=cookie bisc=biscuit bis=biscuit crsps=crisps chp=chip crl=cereal cer=cereal sndwch=sandwich sand=sandwich swich=sandwich wul=washing+liquid fab=fabric
jce=juice jc=juice wtr=water wat=water spk=sparkling sprk=sparkling spark=sparkling cof=coffee bev=beverage drnk=drink mtn=mountain
twl=towel tiss=tissue tis=tissue tlt=toilet det=detergent lndry=laundry liq=liquid dw=dishwasher tab=tablet
shmp=shampoo sham=shampoo cond=conditioner tpaste=toothpaste vit=vitamin ibu=ibuprofen batt=battery alum=aluminum fd=food
qtr=quarters rd=red sdl=seedless sdlss=seedless sless=seedless rst=roast wg=wholegrain
grp=grape wmelon=watermelon pto=potato crt=carrot carrt=carrot nvl=navel russ=russet scal=scallions blues=blueberry
ket=ketchup bnz=beanz hnz=heinz bgr=burger brgr=burger grv=gravy dmp=dumpling dump=dumpling sld=salad psta=pasta mnce=mince
chd=cheddar chedd=cheddar mzrl=mozzarella yg=yogurt nod=noodle cad=cadbury mcv=mcvities kell=kellogg hug=huggies
drum=drumstick rotis=rotisserie pnb=peanut+butter hom=homo crmy=creamy
shp=shrimp shrmp=shrimp icm=ice+cream icecrm=ice+cream philly=philadelphia phila=philadelphia probio=probiotic qch=quiche bskt=basket
chocolat=chocolate wfr=wafer wlk=walkers wlkr=walkers warb=warburtons hummas=hummus
flav=flavour flvr=flavour flavor=flavour flavored=flavour flavoured=flavour
`;
