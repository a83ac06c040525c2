{{$job := .Content.Job}}
{{template "page" buildParams "View" .
  "Title" (printf "%s · %s" $job.Title .Content.CompanyName)
  "Description" (printf "%s %s · %s" (formatSalary $job.SalaryMin $job.SalaryMax) (translate .Language "web.job.per_month") $job.LocationLabel)}}

{{define "content"}}
{{$job := .Content.Job}}{{$language := .Language}}
<section class="card stack">
  <div class="row profile">
    {{with .Content.LogoID}}<img class="avatar" src="/uploads/{{.}}" alt="">{{else}}{{template "avatar" .Content.CompanyName}}{{end}}
    <div><h1>{{$job.Title}}</h1><p class="secondary-text">{{.Content.CompanyName}}</p></div>
  </div>
  <div class="stack tight">
    <p><strong class="salary">{{formatSalary $job.SalaryMin $job.SalaryMax}}</strong> <span class="secondary-text">{{translate $language "web.job.per_month"}}</span></p>
    <p class="line">{{template "icon" "pin"}}{{$job.LocationLabel}}</p>
  </div>
  <p class="chips">
    <span class="badge success">{{template "icon" "shield"}}{{translate $language "web.job.verified"}}</span>
    <span class="badge info">{{translate $language (print "web.job_type." $job.JobType)}}</span>
    <span class="badge">{{translate $language "web.job.openings" "Count" $job.Openings}}</span>
    <span class="badge">
      {{with $job.MinExperience}}{{translate $language "web.job.experience" "Count" .}}{{else}}{{translate $language "web.job.freshers"}}{{end}}
    </span>
  </p>
  <div class="stack tight">{{template "app_buttons" .}}</div>
</section>
{{template "referral_code" .}}
<section class="card stack">
  <div class="stack tight"><h2>{{translate $language "web.job.about"}}</h2><p class="paragraphs">{{$job.Description}}</p></div>
  <div class="stack tight">
    <h2>{{translate $language "web.job.skills"}}</h2>
    <p class="chips">{{range getSkillLabels $job.Skills $language}}<span class="badge info">{{.}}</span>{{end}}</p>
  </div>
  {{with $job.Perks}}
  <div class="stack tight">
    <h2>{{translate $language "web.job.perks"}}</h2>
    <p class="chips">{{range .}}<span class="badge">{{template "icon" "check"}}{{getPerkLabel . $language}}</span>{{end}}</p>
  </div>
  {{end}}
</section>
<p class="notice info">{{template "icon" "shield"}}{{translate $language "web.job.safety"}}</p>
{{end}}
