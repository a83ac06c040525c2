package integration

import (
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"

	"aaspaas/internal/api"
)

// requestDeletionCode asks for a code on the public page and reads it from the SMS.
func (c *client) requestDeletionCode(site *browser) string {
	c.server.t.Helper()
	site.submit("/delete-account", "phone", c.phone[3:]).expectPage(200, "code sent to")
	return c.server.fakes.SmsInbox.ListMessages(c.phone)[0].Body[:6]
}

func TestSharedJobPageHasPreviewTagsAndTheAppLink(t *testing.T) {
	hiring := startHiring(t)
	jobID, code := hiring.job.ID.String(), hiring.seeker.getProfile().ReferralCode

	reply := hiring.server.openPublicSite().open("/j/" + jobID + "?ref=" + strings.ToLower(code))

	reply.expectPage(200,
		`<meta property="og:title" content="Store Cashier · Sahyadri Mart">`,
		`<meta property="og:description" content="₹15,000 – 20,000 a month · Kothrud, Pune, Maharashtra">`,
		`href="aaspaas://jobs/`+jobID+"?ref="+code+`"`, "<strong>"+code+"</strong>",
	).expectNoText(hiring.recruiter.phone[3:], "Priya")
}

func TestSharedJobPageDropsAnUnknownCode(t *testing.T) {
	hiring := startHiring(t)

	for _, code := range []string{"AAAAAAAA", url.QueryEscape("\"><b>\x00")} {
		reply := hiring.server.openPublicSite().open("/j/" + hiring.job.ID.String() + "?ref=" + code)

		reply.expectPage(200, `href="aaspaas://jobs/`+hiring.job.ID.String()+`"`).expectNoText("New to Aaspaas", "<b>")
	}
}

func TestSharedJobPageShowsOnlyAVisibleJob(t *testing.T) {
	server := startServer(t)
	recruiter, site := server.createRecruiter(), server.openPublicSite()
	hiddenJobs := []api.Job{
		recruiter.publishJob(object{"status": "draft"}), recruiter.closeJob(recruiter.publishJob().ID),
		server.createPendingRecruiter().publishJob(), {ID: uuid.New()},
	}

	for _, job := range hiddenJobs {
		site.open("/j/"+job.ID.String()).expectPage(404, "This job is not open").expectNoText("Store Cashier")
	}
}

func TestPublicPageFollowsTheBrowserLanguageUnlessOneIsChosen(t *testing.T) {
	site := startServer(t).openPublicSite()
	site.header.Set("Accept-Language", "kn-IN")

	site.open("/delete-account").expectPage(200, `<html lang="kn">`, "ಖಾತೆ ಅಳಿಸಿ")
	site.submit("/delete-account?lang=hi", "phone", "123").expectPage(422, `<html lang="hi">`, "अंक")
}

func TestReferralPageOffersOnlyAnActiveCode(t *testing.T) {
	server := startServer(t)
	site, seeker := server.openPublicSite(), server.createSeeker()
	code := seeker.getProfile().ReferralCode
	site.open("/r/"+code).expectPage(200, `href="aaspaas://r/`+code+`"`)

	seeker.delete("/account").expectStatus(204)

	site.open("/r/"+code).expectPage(404, "does not work")
}

func TestPublicPageDeletesAnAccountAfterItsCode(t *testing.T) {
	server := startServer(t)
	site, seeker := server.openPublicSite(), server.createSeeker()

	site.submit("/delete-account", "phone", seeker.phone, "code", seeker.requestDeletionCode(site)).expectPage(200, "Your account is deleted")

	seeker.get("/account").expectStatus(401)
}

func TestPublicPageKeepsTheAccountAfterAWrongCode(t *testing.T) {
	server := startServer(t)
	site, seeker := server.openPublicSite(), server.createSeeker()

	site.submit("/delete-account", "phone", seeker.phone, "code", changeFirstDigit(seeker.requestDeletionCode(site))).expectPage(422, "not right")

	seeker.get("/account").expectStatus(200)
}

func TestPublicPageExplainsThatAPendingPayoutBlocksDeletion(t *testing.T) {
	server := startServer(t)
	site, seeker := server.openPublicSite(), server.createSeekerWithBalance(200)
	seeker.requestPayout(200).expectStatus(201)
	refusal := seeker.delete("/account").expectRefusal(409, "payout_pending")

	site.submit("/delete-account", "phone", seeker.phone, "code", seeker.requestDeletionCode(site)).expectPage(409, refusal.Message)
}

func TestPublicPageSharesTheCodeLimitOfTheAPI(t *testing.T) {
	server := startServer(t, map[string]string{"OTPS_PER_ADDRESS_PER_HOUR": "1"})
	server.requestOtp(server.allocatePhone())

	server.openPublicSite().submit("/delete-account", "phone", server.allocatePhone()).expectStatus(429)
}

func TestEmailIsConfirmedByTheButtonAndNotByTheLink(t *testing.T) {
	server := startServer(t)
	site, seeker := server.openPublicSite(), server.createSeeker()
	path := "/confirm-email?token=" + seeker.requestAddress()
	site.open(path).expectStatus(200)
	expectEqual(t, seeker.isEmailConfirmed(), false)

	site.submit(path).expectPage(200, "Your e-mail is confirmed")

	expectEqual(t, seeker.isEmailConfirmed(), true)
}

func TestAssociationFilesComeFromTheSettings(t *testing.T) {
	site := startServer(t, map[string]string{"ANDROID_CERT_FINGERPRINTS": "AA:01,BB:02", "APPLE_APP_ID": "TEAM.com.aaspaas"}).openPublicSite()

	site.open("/.well-known/assetlinks.json").expectPage(200, `"package_name":"com.aaspaas"`, `["AA:01","BB:02"]`)
	site.open("/.well-known/apple-app-site-association").expectPage(200, `["TEAM.com.aaspaas"]`, `{"/":"/j/*"}`)
}

func TestAssociationFilesAreAbsentWithoutSettings(t *testing.T) {
	site := startServer(t).openPublicSite()

	site.open("/.well-known/assetlinks.json").expectStatus(404)
	site.open("/.well-known/apple-app-site-association").expectStatus(404)
}
