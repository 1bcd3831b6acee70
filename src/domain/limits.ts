/** Limits that more than one area uses. An area's own limits are declared beside its schemas. */
export const LIMITS = {
  nameLength: 120,
  addressLength: 300,
  bioLength: 500,
  noteLength: 1_000,
  /** A comment, a chat message or a wish. */
  messageLength: 2_000,
  partySize: 50,
  guestsPerProject: 10_000,
  ceremoniesPerProject: 12,
  membersPerProject: 50,
  amountVnd: 1_000_000_000_000,
} as const;
