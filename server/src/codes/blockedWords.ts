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

// Without a digit no word is issued, so these matter in spellings such as "st3v3n" and "sarah7".
const NAME_PREFIXES = `
	sabah saber sacha saeed safaa sagar sahar saker samad samah samar sameer sameh samer sammy samra
	sanaa sanam sancha sander sandra sandy sanja sanna sanne santa sanya sarah saran sarra sascha sasha
	satya sauer saurav savage sawyer sayed seamus seana seema senna serena serge serhat seward shah
	shane shana shanna shant shara sharma sharp shaun shawn shay sheba sheena sherry shreya shweta smart
	smyth sneha snyder spence stacey stacy stark steen stefan stepan steph stern steve stuart summer
	sunny suresh surya susan sutter suzy svea sven swan tabby tahar takeru tamar tamas tamer tammy tamra
	tanaka tanja tanner tanya tarah tarek taryn tarun tasha tatum teagan teddy tegan tejas teresa terra
	terry tessa thanh thea thang tracey tracy trent trever trudy tucker turner tyree tyrese`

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
