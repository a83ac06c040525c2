package search

import "math/bits"

// termID numbers a skill, a word of a title, a company name, a perk or a location label in the vocabulary.
type termID uint32

// termSet is a bit set of terms.
type termSet []uint64

func newTermSet(termCount int) termSet { return make(termSet, termCount/64+1) }

func (s termSet) add(terms ...termID) {
	for _, term := range terms {
		s[term/64] |= 1 << (term % 64)
	}
}

func (s termSet) contains(term termID) bool { return s[term/64]>>(term%64)&1 == 1 }

// count returns how many of terms are in the set.
func (s termSet) count(terms []termID) int {
	count := uint64(0)
	for _, term := range terms {
		count += s[term/64] >> (term % 64) & 1
	}
	return int(count)
}

// signature hashes a set of skills to one bit each. A clear bit proves that a skill is absent.
type signature uint64

const signatureBitCount = 64

func computeSignature(skills []termID) signature {
	var result signature
	for _, skill := range skills {
		result |= 1 << (skill % signatureBitCount)
	}
	return result
}

// countAbsentFrom returns a lower bound on how many skills of s are absent from other.
func (s signature) countAbsentFrom(other signature) int { return bits.OnesCount64(uint64(s &^ other)) }
