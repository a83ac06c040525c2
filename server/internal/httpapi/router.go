package httpapi

import (
	"cmp"
	"context"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-redis/redis_rate/v10"
	"github.com/gorilla/websocket"
	"github.com/sourcegraph/conc"

	"aaspaas/internal/apperr"
	"aaspaas/internal/auth"
	"aaspaas/internal/store"
)

// operationRouter puts the checks that openapi.yaml declares in front of each generated handler:
// access by x-access, the request rate, then the request schema.
type operationRouter struct {
	*http.ServeMux
	server *Server
	spec   *openapi3.T
}

// HandleFunc implements api.ServeMux.
func (o *operationRouter) HandleFunc(pattern string, handler func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := o.spec.Paths.Value(path)
	route := &routers.Route{Spec: o.spec, Path: path, PathItem: pathItem, Method: method, Operation: pathItem.GetOperation(method)}
	access, _ := route.Operation.Extensions["x-access"].(string)

	o.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		ctx, err := o.server.admitRequest(r, access)
		if err != nil {
			WriteError(w, r, err)
			return
		}
		r = r.WithContext(ctx)
		if err := validateRequest(w, r, route); err != nil {
			writeRequestError(w, r, err)
			return
		}
		handler(w, r)
	})
}

// admitRequest checks access and the request rate, and returns a context that carries the caller.
func (s *Server) admitRequest(r *http.Request, access string) (context.Context, error) {
	ctx := r.Context()
	if access == "public" {
		return ctx, s.CheckAddressRate(ctx)
	}
	caller, err := s.admitUser(ctx, readToken(r))
	switch {
	case err != nil:
		return nil, err
	case access == "seeker" && caller.Role != store.UserRoleSeeker:
		return nil, apperr.Forbidden("seekers_only")
	case access == "employer" && caller.Role != store.UserRoleEmployer:
		return nil, apperr.Forbidden("employers_only")
	}
	return context.WithValue(ctx, callerKey{}, caller), nil
}

// admitUser checks the request rate in Redis while it reads the session from PostgreSQL.
func (s *Server) admitUser(ctx context.Context, token string) (auth.Caller, error) {
	claims, err := s.Auth.ParseToken(token)
	if err != nil {
		return auth.Caller{}, err
	}
	var (
		rateCheck conc.WaitGroup
		rateErr   error
	)
	rateCheck.Go(func() {
		rateErr = s.Limiter.Check(ctx, "user:"+claims.UserID.String(), redis_rate.PerMinute(s.Config.RequestsPerUserPerMinute))
	})
	caller, err := s.Auth.Authenticate(ctx, claims)
	rateCheck.Wait()
	return caller, cmp.Or(err, rateErr)
}

// readToken also accepts the subprotocols "bearer" and the token, because a WebSocket client cannot always set a header.
func readToken(r *http.Request) string {
	if protocols := websocket.Subprotocols(r); len(protocols) == 2 && protocols[0] == bearerSubprotocol {
		return protocols[1]
	}
	return strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")
}

type callerKey struct{}

// getCaller returns the caller of an operation that is not public.
func getCaller(ctx context.Context) auth.Caller {
	return ctx.Value(callerKey{}).(auth.Caller)
}
