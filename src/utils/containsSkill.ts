/** Compares without regard to case. */
export function containsSkill(skills: string[], name: string): boolean {
  return skills.some(skill => skill.toLowerCase() === name.toLowerCase());
}
