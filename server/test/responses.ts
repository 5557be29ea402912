/** Returns the status and, for an error, its code: `201` or `409 TAG_RETIRED`. */
export function getOutcome({ status, body }) {
  return [status, body.error?.code].filter(Boolean).join(' ');
}

/** Counts `responses` by outcome. */
export function countOutcomes(responses) {
  const countByOutcome = {};
  for (const outcome of responses.map(getOutcome)) {
    countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
  }
  return countByOutcome;
}
