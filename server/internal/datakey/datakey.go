// Package datakey encrypts and fingerprints stored personal data with keys derived from DATA_KEY.
package datakey

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/hmac"
	"crypto/sha256"
)

const keyLength = 32

// Key holds the derived keys.
type Key struct {
	aead    cipher.AEAD
	hashKey []byte
}

// New derives the keys from secret.
func New(secret string) (*Key, error) {
	material, err := hkdf.Key(sha256.New, []byte(secret), nil, "aaspaas data key v1", 2*keyLength)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(material[:keyLength])
	if err != nil {
		return nil, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	return &Key{aead: aead, hashKey: material[keyLength:]}, err
}

// Encrypt seals plaintext. Decrypt needs the same owner, so a ciphertext cannot be moved to another one.
func (k *Key) Encrypt(plaintext, owner []byte) []byte { return k.aead.Seal(nil, nil, plaintext, owner) }

// Decrypt reverses Encrypt.
func (k *Key) Decrypt(ciphertext, owner []byte) ([]byte, error) {
	return k.aead.Open(nil, nil, ciphertext, owner)
}

// Hash returns a keyed hash, which shows equality and cannot be reversed by guessing without the key.
func (k *Key) Hash(value string) []byte {
	mac := hmac.New(sha256.New, k.hashKey)
	mac.Write([]byte(value))
	return mac.Sum(nil)
}
