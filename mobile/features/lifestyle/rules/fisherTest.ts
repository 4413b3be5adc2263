export interface GroupCounts {
  hitCount: number;
  dayCount: number;
}

function countCombinations(total: number, chosenCount: number): number {
  let combinationCount = 1;
  for (let index = 0; index < chosenCount; index += 1) {
    combinationCount = (combinationCount * (total - index)) / (index + 1);
  }
  return combinationCount;
}

/**
 * Fisher's exact test, one-sided: the probability that `group` gets at least its number of hits
 * when all hits fall on random days.
 */
export function calculateFisherPValue(group: GroupCounts, others: GroupCounts): number {
  const totalHitCount = group.hitCount + others.hitCount;
  let outcomeCount = 0;
  for (let hitCount = group.hitCount; hitCount <= totalHitCount; hitCount += 1) {
    outcomeCount +=
      countCombinations(group.dayCount, hitCount) *
      countCombinations(others.dayCount, totalHitCount - hitCount);
  }
  return outcomeCount / countCombinations(group.dayCount + others.dayCount, totalHitCount);
}
