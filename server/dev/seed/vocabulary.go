package seed

import (
	_ "embed"
	"strings"

	"aaspaas/internal/geo"
)

// tradesJSON is model-written, as is everything in this file. The companies and people are fictional.
//
//go:embed trades.json
var tradesJSON []byte

type trade struct {
	CompanySuffixes []string `json:"company_suffixes"`
	Summary         string   `json:"summary"`
	Perks           []string `json:"perks"`
	Roles           []role   `json:"roles"`
}

type role struct {
	Titles    []string `json:"titles"`
	Skills    []string `json:"skills"`
	SalaryMin int      `json:"salary_min"`
	SalaryMax int      `json:"salary_max"`
	Duties    []string `json:"duties"`
}

type city struct {
	centre        geo.Point
	languageSkill string
	companyCount  int
	// payPct scales salaries to the cost of living.
	payPct int
}

var cities = []city{
	{geo.Point{Lat: 19.11, Lng: 72.87}, "marathi", 210, 110}, // Mumbai
	{geo.Point{Lat: 18.52, Lng: 73.85}, "marathi", 170, 100}, // Pune
	{geo.Point{Lat: 12.97, Lng: 77.61}, "kannada", 170, 110}, // Bengaluru
	{geo.Point{Lat: 28.59, Lng: 77.21}, "hindi", 170, 105},   // Delhi
	{geo.Point{Lat: 17.43, Lng: 78.44}, "telugu", 110, 100},  // Hyderabad
	{geo.Point{Lat: 13.04, Lng: 80.22}, "tamil", 100, 100},   // Chennai
	{geo.Point{Lat: 22.56, Lng: 88.38}, "bengali", 90, 90},   // Kolkata
	{geo.Point{Lat: 23.03, Lng: 72.56}, "gujarati", 80, 90},  // Ahmedabad
	{geo.Point{Lat: 26.89, Lng: 75.79}, "hindi", 60, 85},     // Jaipur
	{geo.Point{Lat: 26.85, Lng: 80.95}, "hindi", 60, 85},     // Lucknow
}

var (
	companyPrefixes = strings.Fields(`Aarambh Akshay Amrit Anand Ankur Annapurna Arunoday Ashirwad Avani Bandhan Chandan
		Chetana Deepam Dhruv Disha Ekta Gagan Gulmohar Harit Himgiri Indradhanu Jagruti Jyoti Kadamba Kalpataru Kaveri Kesari
		Kiran Lavanya Madhuban Malhar Mangalam Mayur Navrang Neelgiri Nirmal Omkar Palash Parijat Pragati Prerna Rimjhim
		Sahyadri Samarth Sangam Sanjivani Saptarang Sarathi Shubham Sparsh Sugam Suvidha Swagat Tarang Tulsi Udaan Ujjwal
		Umang Utsav Vasant Vishwas Yashoda`)
	firstNames = strings.Fields(`Aarti Amit Anjali Arjun Deepa Divya Farah Ganesh Gurpreet Imran Joseph Kavya Kiran Lakshmi
		Manoj Meera Neha Nikhil Pooja Rahul Ravi Rekha Rohit Sagar Salma Sandeep Shreya Sneha Suresh Swati Vikas Zoya`)
	lastNames = strings.Fields(`Ansari Bose Chauhan Das D'Souza Gowda Gupta Iyer Jadhav Joshi Khan Kumar Mehta More Naik Nair
		Patel Patil Pillai Rao Reddy Sayyed Shah Sharma Shinde Singh Verma Yadav`)
	commonPerks = []string{"provident_fund", "health_cover", "weekly_off", "paid_leave", "day_shift", "annual_bonus", "training"}
	// jobTypes repeats a type to make it more likely.
	jobTypes = []string{
		"full_time", "full_time", "full_time", "full_time", "full_time", "full_time", "full_time", "full_time",
		"part_time", "part_time", "contract", "internship",
	}
	hoursByJobType = map[string][]string{
		"full_time":  {"9 am to 6 pm, Monday to Saturday", "10 am to 7 pm, six days a week", "8 am to 4 pm, with one day off"},
		"part_time":  {"9 am to 1 pm, Monday to Saturday", "4 pm to 8 pm, six days a week"},
		"contract":   {"9 am to 6 pm, for six months", "10 am to 7 pm, for one year"},
		"internship": {"10 am to 5 pm, for three months", "9 am to 4 pm, for six months"},
	}
	closingLines = []string{
		"Salary is paid by the 5th of every month.", "We prefer people who live nearby.",
		"You can join within a week of the interview.", "The interview takes about 20 minutes.",
		"Pay is reviewed after six months.",
	}
)
