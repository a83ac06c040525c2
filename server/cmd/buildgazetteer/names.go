package main

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"
)

var (
	bracketPattern = regexp.MustCompile(`\(([^)]*)\)?`)
	// officeSuffixPattern matches "S.O", "BO" and the like, with whatever follows, which is a district.
	officeSuffixPattern = regexp.MustCompile(`(?i)[ .,]+(G\.? ?P\.? ?O|[BSHP]\.? ?O|MDG|TSO|EDS?B?O)\b.*$`)
	// facilityPattern matches offices that serve no locality of their own.
	facilityPattern = regexp.MustCompile(`(?i)\b(NDC|counter|parcel|sorting|APO|BPC|RMS)\b`)
	// gluedNumberPattern matches "Sec62" and "PhaseII".
	gluedNumberPattern = regexp.MustCompile(`([a-z]{2})([0-9]+|I{1,3}|IV)\b`)
	sectorPattern      = regexp.MustCompile(`\bSect?\b[ .-]*`)
	// institutionPattern matches initials and the words of offices named for an institution.
	institutionPattern = regexp.MustCompile(`(?i)\b[a-z]{1,2}\b|[0-9.]|\b[^aeiouy ]+\b|\b(college|school|univ\w*|court|office|factory|` +
		`camp|station|rly|railway|bhawan|bhavan|project|works|mills?|hospital|institute|campus|collectorate|air|ltd|estate|bazar|road|town)\b`)
	localitySuffixPattern = regexp.MustCompile(`^\w+ (Nagar|Vihar|Peth|Bagh|Puram|Layout|Enclave|Ganj|Gaon|Pura|Wadi)$`)
	// aliasPattern keeps capitalised Latin names, Devanagari and Kannada. The source's lower-case names are machine-made.
	aliasPattern = regexp.MustCompile(`^(\p{Lu}\p{Ll}[\p{Latin} -]+|[\p{Devanagari}\p{Kannada} ]+)$`)
)

// regionNames replaces the post's spelling of a district or state with the common one.
var regionNames = map[string]string{
	"NA": "", "24 PARAGANAS NORTH": "North 24 Parganas", "24 PARAGANAS SOUTH": "South 24 Parganas",
	"SPSR NELLORE": "Nellore", "Y.S.R.": "Kadapa", "S.A.S NAGAR": "Mohali", "VISAKHAPATANAM": "Visakhapatnam",
	"KAMRUP METRO": "Kamrup", "AHMADABAD": "Ahmedabad", "KANPUR NAGAR": "Kanpur", "MUMBAI SUBURBAN": "Mumbai",
	"BENGALURU URBAN": "Bengaluru", "THE DADRA AND NAGAR HAVELI AND DAMAN AND DIU": "Dadra and Nagar Haveli and Daman and Diu",
}

var regionAliases = map[string][]string{
	"Uttar Pradesh": {"UP"}, "Madhya Pradesh": {"MP"}, "Andhra Pradesh": {"AP"}, "Himachal Pradesh": {"HP"},
	"Maharashtra": {"MH"}, "Tamil Nadu": {"TN"}, "West Bengal": {"WB", "Bengal"}, "Odisha": {"Orissa"},
	"Uttarakhand": {"Uttaranchal"}, "Delhi": {"NCR"}, "Kachchh": {"Kutch"}, "Kodagu": {"Coorg"},
}

// cleanOfficeName returns the name of the place that an office serves, and the names in its brackets.
// The name is empty for an office that serves none.
func cleanOfficeName(officeName string) (name string, bracketed []string) {
	if facilityPattern.MatchString(officeName) {
		return "", nil
	}
	for _, groups := range bracketPattern.FindAllStringSubmatch(officeName, -1) {
		if inner := officeSuffixPattern.ReplaceAllString(" "+groups[1], ""); len(inner) > 5 {
			bracketed = append(bracketed, strings.TrimSpace(inner))
		}
	}
	name = officeSuffixPattern.ReplaceAllString(bracketPattern.ReplaceAllString(officeName, " "), "")
	name = sectorPattern.ReplaceAllString(gluedNumberPattern.ReplaceAllString(name, "$1 $2"), "Sector ")
	name = strings.Trim(strings.Join(strings.Fields(name), " "), " .,-")
	if name == strings.ToUpper(name) && len(name) > 4 || name == strings.ToLower(name) {
		name = toTitleCase(name)
	}
	return name, bracketed
}

func cleanRegionName(name string) string {
	if common, isListed := regionNames[name]; isListed {
		return common
	}
	return strings.ReplaceAll(toTitleCase(name), " And ", " and ")
}

func toTitleCase(name string) string { return cases.Title(language.English).String(name) }

func removeDiacritics(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return character
	}, norm.NFD.String(name))
}

// isLocalityName is true for a single word, or a name that ends as those of residential areas do.
func isLocalityName(name string) bool {
	return !strings.Contains(name, " ") && len(name) > 5 || localitySuffixPattern.MatchString(name)
}

func isLatin(name string) bool { return unicode.Is(unicode.Latin, []rune(name)[0]) }

func selectAliases(names []string) []string {
	return slices.DeleteFunc(names, func(name string) bool { return len(name) < 4 || !aliasPattern.MatchString(name) })
}
