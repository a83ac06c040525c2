package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// Claims name the user and the session of a token that this server signed. The session may have been revoked.
type Claims struct {
	UserID, SessionID uuid.UUID
}

func (s *Service) signToken(claims Claims, expiresAt time.Time) (string, error) {
	registered := jwt.RegisteredClaims{Subject: claims.UserID.String(), ID: claims.SessionID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, registered).SignedString(s.TokenKey)
}

// ParseToken refuses, without I/O, a token that is forged or expired, or that Authenticate has found revoked.
func (s *Service) ParseToken(token string) (Claims, error) {
	var registered jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &registered, func(*jwt.Token) (any, error) { return s.TokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Claims{}, errSessionInvalid
	}
	userID, userErr := uuid.Parse(registered.Subject)
	sessionID, sessionErr := uuid.Parse(registered.ID)
	if userErr != nil || sessionErr != nil || s.revokedSessions.Contains(sessionID) {
		return Claims{}, errSessionInvalid
	}
	return Claims{UserID: userID, SessionID: sessionID}, nil
}
