// Package patch applies partial updates, in which a nil field keeps its value.
package patch

// Assign copies *value to *target, unless value is nil.
func Assign[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}
