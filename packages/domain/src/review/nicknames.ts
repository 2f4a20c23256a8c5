/** Each line is one name in its usual forms. Short forms that merely begin the name (Chris, Sam) need no entry. */
const families = `
abigail abby gail | albert al bert | alexander alexandra alexandre alejandro alex sasha sandy xander lexi ale
alfred alfie fred | amanda mandy | andrew andy drew | angela angie | ann anne anna annie nancy | anthony antonio antoine tony toni
arthur art artie | barbara barb babs | benjamin ben benny benji | bernard bernie | caroline carolyn carrie carol
catherine katherine kathryn katharine kathleen katharina ekaterina kate katie kathy cathy kat kay kit kitty katya cate
charles charlie chuck chas | charlotte charlie lottie | christina christine chris tina chrissy | christopher chris kit topher
cynthia cindy | daniel danielle dan danny dani | david dave davey | deborah debra debbie deb | dmitri dmitry dima
dolores lola | donald don donnie | dorothy dot dottie | edward edmund edwin eduardo ed eddie ted teddy ned lalo
eleanor helen elena ellie nell nora lena | elizabeth elisabeth liz lizzie beth betty betsy eliza libby lisa elle | enrique kike quique
eugene gene | frances francis francisco francesca fran frank frankie paco pancho | frederick fred freddie fritz
gabriel gabriela gabrielle gabe gabby | geoffrey jeffrey geoff jeff | gerald gerard gerry jerry | giuseppe beppe | guillermo memo
harold henry harry hal hank | ignacio nacho | isabel isabella isabelle izzy bella | jacob jake | jacqueline jackie
james jim jimmy jamie | jennifer jen jenny | jeremy jeremiah jerry | jessica jess jessie | john jack johnny jon
johannes johann hans | jonathan jon jonny | jose pepe | joseph joe joey sepp | josephine josie | judith judy
kenneth ken kenny | lawrence laurence larry laurie | leonard leo len lenny | louis louise lou louie | madeleine madeline madison maddie
margaret maggie meg peggy marge greta molly | maria mary masha molly polly | marcus mark marc | martin marty | matthew matt matty
michael mike mick mickey mikey | mikhail misha | mohammed muhammad mohamed mo | nathan nathaniel nate nat
nicholas nicolas nikolaus nicole nick nicky nico nikki klaus | oliver ollie | olivia liv | patricia pat patty trish tricia
patrick pat paddy | penelope penny | peter pete | philip phillip phil pip | rebecca becky becca | richard dick rick ricky rich richie
robert bob bobby rob robbie bert | roberto alberto beto | ronald ron ronnie | samantha samuel sam sammy | sandra sandy | sarah sara sally
stephen steven steve stevie | susan suzanne sue susie suzy | terence teresa theresa terry tess tessa | theodore ted teddy theo
thomas tomas tom tommy | timothy tim timmy | victoria vicky vicki tori | vincent vince vinny | virginia ginny
vladimir vova | walter walt wally | william bill billy will willy liam | zachary zach zack zak`
  .split(/[|\n]/)
  .map((family) => family.trim().split(' '));

export function isGivenName(word: string): boolean {
  return families.some((family) => family.includes(word));
}

/** Takes folded names. */
export function isFormOf(called: string, name: string): boolean {
  const [shorter, longer] = called.length < name.length ? [called, name] : [name, called];
  // Ben is short for Benjamin, but Daniel is not short for Danielle.
  const isShortForm =
    shorter.length >= 2 &&
    longer.startsWith(shorter) &&
    (shorter.length <= 4 || longer.length - shorter.length > 2);
  return (
    called === name ||
    isShortForm ||
    families.some((family) => family.includes(called) && family.includes(name))
  );
}
