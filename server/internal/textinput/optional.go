package textinput

// NilIfEmpty returns the stored form of optional text.
func NilIfEmpty(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}

// CleanNote is CleanParagraphs for optional text. It returns nil when the result is blank.
func CleanNote(text string) *string { return NilIfEmpty(CleanParagraphs(text)) }
