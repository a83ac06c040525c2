package i18n

import (
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

var indianEnglish = language.MustParse("en-IN")

// FormatNumber groups digits the Indian way: 1,20,000. Digits are Latin in every language.
func FormatNumber(value int) string {
	return message.NewPrinter(indianEnglish).Sprint(value)
}

// FormatRupees formats a whole amount: ₹1,20,000.
func FormatRupees(amountINR int) string { return "₹" + FormatNumber(amountINR) }
