// Codes contain no i, l or o, so the lists omit words that need them and include the usual
// respellings. Each letter also matches its look-alikes.
const LOOK_ALIKES: Record<string, string> = {
	a: "4",
	b: "68",
	e: "3",
	g: "69",
	q: "9",
	s: "5z2",
	t: "7",
	u: "v",
	z: "2",
}

const OFFENSIVE_SUBSTRINGS = `
	420 666 69 anus arse ass bastrd bdsm bewb bj btch bum butt bytch chnk cnt crap cuck cum cunt damn
	dck dead death drug dumb dyck dyke fag fap fart fat fck fcuk feck fgt fkn freak fuc fuk fuq fux gay
	hate heeb hh88 jap jerk jew kkk kum kunt kys meth naz negr ngga nggr ngr nude nutz nyg pecker
	peen penus perv phuc phuk prck prn pube puke puss puta pwn queer rape retard scum sex shag sht shyt
	skank smeg smut sperm spaz spunk ss88 stab std stfu suck suk sux sxy tard teat thug trann turd twat
	twt vag wank weed whre wnk wtf xxx`

// Without a digit no word is issued, so these matter in spellings such as "st3v3n" and "sara9b".
const NAME_PREFIXES = `
	saad saba saber sacha saeed safa sagar sage sahar saker sam sana sancha sander sandra sandy sanja
	sanna sanne santa sanya sara sarra sascha sasha satya sauer saurav savage sawyer sayed seamus
	sean seb seema sejun senna serena serge serhat seth seward shad shah shana shane shanna shant
	shara sharma sharp shaun shawn shay shea sheba sheena sherry shreya shweta sky smart smyth sneha
	snyder spence stacey stacy stan stark steen stefan stepan steph stern steve stuart sue summer
	sung sunny suresh surya susan sutter suzy svea sven swan syed tabby tahar takeru tam tanaka tanja
	tanner tanya tara tarek tarun taryn tasha tatum teagan ted tegan tejas teresa terra terry tess
	tex thang thanh thea tracey tracy trent trever trey trudy tucker turner tye tyra tyree tyrese`

function createAlternation(wordList: string): string {
	return wordList
		.trim()
		.replace(/[a-z]/g, (letter) => `[${letter}${LOOK_ALIKES[letter] ?? ""}]`)
		.replace(/\s+/g, "|")
}

const BLOCKED_WORD_PATTERN = new RegExp(
	`${createAlternation(OFFENSIVE_SUBSTRINGS)}|^(?:${createAlternation(NAME_PREFIXES)})`,
)

export function containsBlockedWord(code: string): boolean {
	return BLOCKED_WORD_PATTERN.test(code)
}
