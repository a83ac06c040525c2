package placename

import (
	"strings"

	"aaspaas/internal/textinput"
)

// The Unicode blocks from Devanagari to Malayalam share one layout, so one table serves them all.
const (
	firstIndicRune = 0x0900
	lastIndicRune  = 0x0D7F
	indicBlockSize = 0x80
)

var (
	consonants = map[rune]string{
		'क': "k", 'ख': "kh", 'ग': "g", 'घ': "gh", 'ङ': "n", 'च': "ch", 'छ': "ch", 'ज': "j", 'झ': "jh", 'ञ': "n",
		'ट': "t", 'ठ': "th", 'ड': "d", 'ढ': "dh", 'ण': "n", 'त': "t", 'थ': "th", 'द': "d", 'ध': "dh", 'न': "n",
		'प': "p", 'फ': "ph", 'ब': "b", 'भ': "bh", 'म': "m", 'य': "y", 'र': "r", 'ल': "l", 'ळ': "l", 'व': "v",
		'श': "sh", 'ष': "sh", 'स': "s", 'ह': "h",
	}
	// vowelSigns replace the inherent "a" of the consonant before them. The virama removes it.
	vowelSigns = map[rune]string{
		'ा': "a", 'ि': "i", 'ी': "i", 'ु': "u", 'ू': "u", 'ृ': "ri", 'ॅ': "a", 'ॆ': "e", 'े': "e", 'ै': "ai",
		'ॉ': "o", 'ॊ': "o", 'ो': "o", 'ौ': "au", '्': "",
	}
	otherLetters = map[rune]string{
		'अ': "a", 'आ': "a", 'इ': "i", 'ई': "i", 'उ': "u", 'ऊ': "u", 'ऋ': "ri", 'ऍ': "a", 'ऎ': "e", 'ए': "e",
		'ऐ': "ai", 'ऑ': "o", 'ऒ': "o", 'ओ': "o", 'औ': "au", 'ँ': "n", 'ं': "n", '।': ",",
	}
	// A nukta is a separate rune in decomposed text. It turns ड and ढ into sounds that names spell with r.
	nuktaReplacer = strings.NewReplacer("ड\u093c", "र", "ढ\u093c", "र", "\u093c", "")
)

// transliterate writes the Indian scripts in decomposed text with Latin letters and digits.
func transliterate(text string) string {
	var latin strings.Builder
	pendingVowel := ""
	for _, character := range nuktaReplacer.Replace(text) {
		character = textinput.ToLatinDigit(character)
		if character < firstIndicRune || character > lastIndicRune {
			pendingVowel = ""
			latin.WriteRune(character)
			continue
		}
		letter := firstIndicRune + character%indicBlockSize
		if sign, isSign := vowelSigns[letter]; isSign {
			latin.WriteString(sign)
			pendingVowel = ""
		} else if consonant, isConsonant := consonants[letter]; isConsonant {
			latin.WriteString(pendingVowel + consonant)
			pendingVowel = "a"
		} else {
			latin.WriteString(pendingVowel + otherLetters[letter])
			pendingVowel = ""
		}
	}
	return latin.String()
}
