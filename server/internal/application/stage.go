package application

import (
	"slices"

	"aaspaas/internal/store"
)

// forwardStages is the hiring pipeline in order. Each stage but the last is active.
var forwardStages = []store.Stage{
	store.StageApplied, store.StageShortlisted, store.StageInterviewScheduled,
	store.StageInterviewed, store.StageOffered, store.StageHired,
}

// listAllowedStages returns the stages that role may set next. A scheduled interview may be rescheduled.
func listAllowedStages(current store.Stage, role store.UserRole) []store.Stage {
	index := slices.Index(forwardStages, current)
	switch {
	case index < 0 || current == store.StageHired:
		return nil
	case role == store.UserRoleSeeker && current == store.StageOffered:
		return nil
	case role == store.UserRoleSeeker:
		return []store.Stage{store.StageWithdrawn}
	case current == store.StageInterviewScheduled:
		return append(slices.Clone(forwardStages[index:]), store.StageRejected)
	default:
		return append(slices.Clone(forwardStages[index+1:]), store.StageRejected)
	}
}

// hasReached reports whether events include stage or a later forward stage.
func hasReached(events []store.ApplicationEvent, stage store.Stage) bool {
	laterStages := forwardStages[slices.Index(forwardStages, stage):]
	return slices.ContainsFunc(events, func(event store.ApplicationEvent) bool { return slices.Contains(laterStages, event.Stage) })
}
