package webui

import (
	"hash/crc32"
	"regexp"
	"strings"
	"unicode"

	"aaspaas/internal/i18n"
)

const avatarHueCount = 6

var mobilePattern = regexp.MustCompile(`^\+91(\d{5})(\d{5})$`)

// formatSalary formats a range, or one amount when both ends are equal.
func formatSalary(salaryMin, salaryMax int) string {
	if salaryMin == salaryMax {
		return i18n.FormatRupees(salaryMin)
	}
	return i18n.FormatRupees(salaryMin) + " – " + i18n.FormatNumber(salaryMax)
}

// formatPhone groups an E.164 mobile number as +91 98765 43210, and returns other text unchanged.
func formatPhone(phone string) string { return mobilePattern.ReplaceAllString(phone, "+91 $1 $2") }

func getInitials(name string) string {
	var initials []rune
	for word := range strings.FieldsSeq(name) {
		if index := strings.IndexFunc(word, unicode.IsLetter); index >= 0 && len(initials) < 2 {
			initials = append(initials, unicode.ToUpper([]rune(word[index:])[0]))
		}
	}
	return string(initials)
}

func getAvatarHue(name string) uint32 { return crc32.ChecksumIEEE([]byte(name)) % avatarHueCount }
