// Package pointers reads the optional fields of the API's types.
package pointers

// GetOrZero returns the value at pointer, or the zero value if pointer is nil.
func GetOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
