// Package sms sends text messages through a vendor-neutral HTTP endpoint.
package sms

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"
)

const sendTimeout = 10 * time.Second

// HTTPSender posts {"phone", "body"} as JSON with a bearer token. Any 2xx status means accepted.
type HTTPSender struct {
	URL   string `env:"SMS_URL,notEmpty"`
	Token string `env:"SMS_TOKEN,notEmpty"`
}

// SendSms implements auth.SmsSender.
func (s HTTPSender) SendSms(ctx context.Context, phone, body string) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	payload, err := json.Marshal(map[string]string{"phone": phone, "body": body})
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.URL, bytes.NewReader(payload))
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+s.Token)
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode/100 != 2 {
		return fmt.Errorf("SMS_URL answered with status %d", response.StatusCode)
	}
	return nil
}
