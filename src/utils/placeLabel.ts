/** Returns "Kothrud" for the label "Kothrud, Pune, Maharashtra". */
export function getLocality(label: string): string {
  return label.split(',')[0];
}

/** Returns "Kothrud, Pune" for the label "Kothrud, Pune, Maharashtra". */
export function getLocalityAndCity(label: string): string {
  return label.split(',').slice(0, 2).join(',');
}

/** Returns "Pune, Maharashtra" for the label "Kothrud, Pune, Maharashtra". */
export function getRegion(label: string): string {
  return label.split(',').slice(1).join(',').trim();
}
