export interface RankedTier {
  rank: number;
  on_time_payments_required: number;
}

/** The highest of `tiers` that this many on-time payments meet, or `floor` if that is higher. */
export function promote<T extends RankedTier>(tiers: readonly T[], floor: T, onTime: number): T {
  return tiers.reduce(
    (best, tier) =>
      tier.on_time_payments_required <= onTime && tier.rank > best.rank ? tier : best,
    floor,
  );
}

/** The tier once an on-time payment is returned, leaving `onTime`: lower only if it earned this one. */
export function tierAfterReturn<T extends RankedTier>(
  tiers: readonly T[],
  current: T,
  onTime: number,
): T {
  if (onTime + 1 !== current.on_time_payments_required) return current;
  const lowest = tiers.reduce((low, tier) => (tier.rank < low.rank ? tier : low), current);
  return promote(tiers, lowest, onTime);
}

export function tierAbove<T extends RankedTier>(tiers: readonly T[], current: T): T | null {
  const higher = tiers.filter((tier) => tier.rank > current.rank);
  return higher.sort((a, b) => a.rank - b.rank)[0] ?? null;
}
