package integration

import (
	"testing"

	"aaspaas/internal/api"
)

func TestApprovingAPayoutStartsIt(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeekerWithBalance(300)
	payout := decode[api.Payout](seeker.requestPayout(300), 201)
	staff := server.signInStaff()

	staff.submit("/payouts/" + payout.ID.String() + "/approve").expectStatus(200)

	expectEqual(t, seeker.getPayout(payout).Status, api.PayoutStatusProcessing)
	staff.open("/audit").expectPage(200, "Payout approved", "₹300")
}

func TestRefusingAPayoutRestoresTheBalanceOnce(t *testing.T) {
	server := startServer(t)
	seeker := server.createSeekerWithBalance(300)
	path := "/payouts/" + decode[api.Payout](seeker.requestPayout(300), 201).ID.String() + "/refuse"
	staff := server.signInStaff()

	counts := countStatusesInParallel(4, func(int) response { return staff.submit(path, "reason", "Wrong name") })

	expectEqual(t, counts, map[int]int{200: 1, 409: 3})
	expectEqual(t, seeker.getWallet().WithdrawableINR, 300)
	staff.open("/payouts?tab=failed").expectPage(200, "Wrong name")
}

func TestPayoutQueueFlagsADestinationOfSeveralAccounts(t *testing.T) {
	server := startServer(t)
	staff, seeker := server.signInStaff(), server.createSeekerWithBalance(400)
	seeker.requestPayout(200).expectStatus(201)
	seeker.requestPayout(200).expectStatus(201)
	staff.open("/payouts").expectStatus(200).expectNoText("Shared by", "priya.kale@okaxis")

	server.createSeekerWithBalance(200).requestPayout(200).expectStatus(201)

	staff.open("/payouts").expectPage(200, "Shared by 2 accounts")
}

func TestVoidedReferralEarnsNoReward(t *testing.T) {
	server := startServer(t)
	referrer, _ := server.createQualifiedReferral()

	server.signInStaff().submit("/referrals/"+referrer.listReferrals()[0].ID.String()+"/void", "reason", "Same person").expectStatus(200)

	server.advanceClock(8 * 24)
	expectEqual(t, referrer.getWallet().BalanceINR, 0)
}

func TestReferralSearchTakesTheCodeOrPhoneOfTheReferrer(t *testing.T) {
	server := startServer(t)
	referrer, referee := server.createQualifiedReferral()
	_, otherReferee := server.createQualifiedReferral()
	staff := server.signInStaff()

	for _, text := range []string{referrer.getProfile().ReferralCode, referrer.phone[3:]} {
		staff.open("/referrals?tab=all&q="+text).expectPage(200, referee.phone[8:]+"<").expectNoText(otherReferee.phone[8:] + "<")
	}
}
