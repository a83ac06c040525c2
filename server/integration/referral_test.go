package integration

import (
	"strings"
	"testing"

	"aaspaas/internal/api"
)

func (c *client) referFriend() *client {
	c.server.t.Helper()
	return c.server.createSeeker(object{"name": "Sneha More", "referrer_code": c.getProfile().ReferralCode})
}

func (c *client) listReferrals() []api.Referral {
	c.server.t.Helper()
	return decode[api.ReferralPage](c.get("/referrals"), 200).Items
}

// createQualifiedReferral returns a referrer and a referee who has applied once.
func (s *testServer) createQualifiedReferral() (referrer, referee *client) {
	s.t.Helper()
	referrer = s.createSeeker()
	referee = referrer.referFriend()
	referee.apply(s.createRecruiter().publishJob().ID)
	return referrer, referee
}

func TestCodeAtSignUpStoresAJoinedReferral(t *testing.T) {
	server := startServer(t)
	referrer := server.createSeeker()
	code := strings.ToLower(referrer.getProfile().ReferralCode)

	server.createSeeker(object{"name": "Sneha More", "referrer_code": code[:4] + " " + code[4:]})

	referral := referrer.listReferrals()[0]
	expectEqual(t, referral.Status, api.ReferralStatusJoined)
	expectEqual(t, referral.RefereeName, "Sneha")
}

func TestUnknownReferralCodeIsRefusedAndCreatesNoProfile(t *testing.T) {
	seeker := startServer(t).signUp(api.RoleSeeker)

	seeker.put("/profile", buildProfile(object{"referrer_code": "K7M4QX2P"})).expectRefusal(422, "referral_code_unknown")

	seeker.get("/profile").expectRefusal(404, "profile_missing")
}

func TestOwnReferralCodeIsRefused(t *testing.T) {
	seeker := startServer(t).createSeeker()

	seeker.post("/referral-codes/check", object{"code": seeker.getProfile().ReferralCode}).expectRefusal(422, "referral_code_own")
}

func TestReferralCodeAfterSignUpHasNoEffect(t *testing.T) {
	server := startServer(t)
	referrer, seeker := server.createSeeker(), server.createSeeker()

	seeker.put("/profile", buildProfile(object{"referrer_code": referrer.getProfile().ReferralCode})).expectStatus(200)

	expectEqual(t, len(referrer.listReferrals()), 0)
}

func TestQualifiedReferralIsPendingUntilTheSeventhDay(t *testing.T) {
	server := startServer(t)
	referrer, _ := server.createQualifiedReferral()

	server.advanceClock(7*24 - 1)

	wallet := referrer.getWallet()
	expectEqual(t, referrer.listReferrals()[0].Status, api.ReferralStatusQualified)
	expectEqual(t, []int{wallet.BalanceINR, wallet.PendingINR, wallet.WithdrawableINR}, []int{100, 100, 0})
}

func TestParallelAndRepeatedSweepsRewardOnce(t *testing.T) {
	server := startServer(t)
	referrer, _ := server.createQualifiedReferral()

	countStatusesInParallel(3, func(int) response { return referrer.post("/dev/clock/advance", object{"hours": 7 * 24}) })
	server.advanceClock(1)

	expectEqual(t, referrer.listReferrals()[0].Status, api.ReferralStatusRewarded)
	expectEqual(t, referrer.listLedgerAmounts(), []int{100})
}

func TestDeletingTheRefereeVoidsAnUnrewardedReferral(t *testing.T) {
	server := startServer(t)
	referrer, referee := server.createQualifiedReferral()

	referee.delete("/account").expectStatus(204)
	server.advanceClock(7 * 24)

	expectEqual(t, referrer.listReferrals()[0].Status, api.ReferralStatusVoid)
	expectEqual(t, referrer.getWallet().BalanceINR, 0)
}

func TestDeletingAndRejoiningEarnsNoSecondReward(t *testing.T) {
	server := startServer(t)
	referrer, referee := server.createQualifiedReferral()
	server.advanceClock(7 * 24)
	referee.delete("/account").expectStatus(204)
	rejoined := server.signIn(referee.phone)
	rejoined.put("/account/role", object{"role": "seeker"}).expectStatus(200)

	reply := rejoined.put("/profile", buildProfile(object{"referrer_code": referrer.getProfile().ReferralCode}))

	reply.expectRefusal(422, "referral_already_used")
	expectEqual(t, referrer.listLedgerAmounts(), []int{100})
}
